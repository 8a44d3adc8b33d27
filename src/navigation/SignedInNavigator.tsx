import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useSystemNotifications } from '../hooks/useSystemNotifications';
import { useCurrentUserUpdates } from '../services/currentUserQueries';
import type { RootStackParamList } from '../types/navigation';
import { navigationTheme } from './navigationTheme';
import { RootStack } from './RootStack';

/** Also runs the hooks that are active on every screen of a signed-in user. */
export function SignedInNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useCurrentUserUpdates();
  useLiveUpdates();
  useSystemNotifications(navigationRef);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <RootStack />
    </NavigationContainer>
  );
}
