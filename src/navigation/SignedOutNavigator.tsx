import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import type { AuthStackParamList } from '../types/navigation';
import { navigationTheme } from './navigationTheme';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
