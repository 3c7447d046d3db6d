import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CodeEntryScreen } from '../screens/CodeEntry/CodeEntryScreen';
import { PasswordSignInScreen } from '../screens/PasswordSignIn/PasswordSignInScreen';
import { SetPasswordScreen } from '../screens/SetPassword/SetPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import type { SignedOutParamList } from './signedOutRoutes';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    </Stack.Navigator>
  );
}
