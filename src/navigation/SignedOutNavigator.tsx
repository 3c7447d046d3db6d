import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { CodeEntryScreen } from '../screens/CodeEntry/CodeEntryScreen';
import { PasswordSignInScreen } from '../screens/PasswordSignIn/PasswordSignInScreen';
import { SetPasswordScreen } from '../screens/SetPassword/SetPasswordScreen';
import { SignInHero } from '../screens/SignIn/SignInHero';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useStyles } from './SignedOutNavigator.styles';
import type { SignedOutParamList } from './signedOutRoutes';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();

  return (
    <View style={styles.window}>
      {isWide && <SignInHero />}
      <View style={isWide ? styles.wideScreens : styles.screens}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          <Stack.Screen
            name="PasswordSignIn"
            component={PasswordSignInScreen}
          />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
        </Stack.Navigator>
      </View>
    </View>
  );
}
