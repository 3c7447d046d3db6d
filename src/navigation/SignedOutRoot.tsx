import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastHost } from '../components/Toast/ToastHost';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { createSignedOutLinking } from './createSignedOutLinking';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedOutRoot(): ReactNode {
  const { t } = useTranslation();
  const navigationTheme = useNavigationTheme();
  const insets = useScreenInsets();
  const [linking] = useState(createSignedOutLinking);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <SignedOutNavigator />
      <ToastHost bottomOffset={insets.bottom} />
    </NavigationContainer>
  );
}
