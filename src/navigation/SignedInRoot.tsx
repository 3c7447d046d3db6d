import {
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type Route,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NotificationHost } from '../components/NotificationHost/NotificationHost';
import { ToastHost } from '../components/Toast/ToastHost';
import { useIsWide } from '../hooks/useIsWide';
import { useRuntime } from '../hooks/useRuntime';
import { linking } from './linking';
import type { SignedInParamList } from './routes';
import { Sidebar } from './Sidebar/Sidebar';
import { SignedInNavigator } from './SignedInNavigator';
import { useStyles } from './SignedInRoot.styles';
import { useNavigationTheme } from './useNavigationTheme';
import { useToastOffset } from './useToastOffset';

export function SignedInRoot(): ReactNode {
  const { t } = useTranslation();
  const { links } = useRuntime();
  const styles = useStyles();
  const isWide = useIsWide();
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [currentRoute, setCurrentRoute] = useState<Route<string>>();
  const toastOffset = useToastOffset(currentRoute?.name);
  const isReady = currentRoute !== undefined;

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return links.subscribe(path => {
      const state = getStateFromPath<SignedInParamList>(path, linking.config);
      const action = state && getActionFromState(state, linking.config);
      if (action) {
        navigationRef.dispatch(action);
      }
    });
  }, [isReady, links, navigationRef]);

  const updateCurrentRoute = () =>
    setCurrentRoute(navigationRef.getCurrentRoute());

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{
        formatter: options =>
          options?.title
            ? t('common.pageTitle', { screen: options.title })
            : t('common.appName'),
      }}
      onReady={updateCurrentRoute}
      onStateChange={updateCurrentRoute}
    >
      <SafeAreaView edges={['left', 'right']} style={styles.window}>
        {isWide && <Sidebar currentRoute={currentRoute} />}
        <View role="main" style={styles.main}>
          <SignedInNavigator />
          <NotificationHost />
          <ToastHost bottomOffset={toastOffset} />
        </View>
      </SafeAreaView>
    </NavigationContainer>
  );
}
