import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastHost } from '../components/Toast/ToastHost';
import { useAppSelector } from '../hooks/useAppSelector';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { selectSessionStatus, selectUserId } from '../redux/selectors';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const navigationTheme = useNavigationTheme();
  const insets = useScreenInsets();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(selectUserId);

  switch (sessionStatus) {
    case 'loading':
      return <LaunchScreen />;
    case 'signedIn':
      return <SignedInRoot key={userId} />;
    case 'signedOut':
      // Without `linking` the address bar keeps the requested URL, which opens after sign-in.
      return (
        <NavigationContainer
          theme={navigationTheme}
          documentTitle={{ formatter: () => t('common.appName') }}
        >
          <SignedOutNavigator />
          <ToastHost bottomOffset={insets.bottom} />
        </NavigationContainer>
      );
  }
}
