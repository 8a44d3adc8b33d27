import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useAppSelector } from '../redux/hooks';
import { DeactivatedScreen } from '../screens/Deactivated/DeactivatedScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import type { RootStackParamList } from '../types/navigation';
import { TABS_BY_ROLE } from './RoleTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const { role } = useCurrentUser();
  const isDeactivated = useAppSelector(state => state.auth.isDeactivated);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isDeactivated ? (
        <Stack.Screen name="Deactivated" component={DeactivatedScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TABS_BY_ROLE[role]} />
      )}
      <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Navigator>
  );
}
