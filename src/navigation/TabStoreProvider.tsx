import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useRuntime } from '../hooks/useRuntime';
import type { AppStore } from '../redux/store';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { Unsubscribe } from '../services/CoreServices';

export const COVERED_TAB_DELAY_MS = 100;

type Props = { children: ReactNode };

/**
 * Keeps an edit from running the selectors of hidden tabs and rendering them. They are notified
 * when they get the focus. The selected tab under another screen is only delayed, because a
 * back swipe reveals it before it has the focus.
 */
export function TabStoreProvider({ children }: Props): ReactNode {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  const tabStore = useMemo<AppStore>(() => {
    function isTabSelected(): boolean {
      const state = navigation.getState();
      return state?.routes[state.index]?.key === routeKey;
    }

    function subscribe(listener: () => void): Unsubscribe {
      let cancelTimeout: (() => void) | undefined;
      const subscriptions = [
        store.subscribe(() => {
          cancelTimeout?.();
          if (navigation.isFocused()) {
            listener();
          } else if (isTabSelected()) {
            cancelTimeout = services.clock.setTimeout(
              listener,
              COVERED_TAB_DELAY_MS,
            );
          }
        }),
        navigation.addListener('focus', listener),
        () => cancelTimeout?.(),
      ];
      return combineSubscriptions(subscriptions);
    }

    return { ...store, subscribe };
  }, [store, services, navigation, routeKey]);

  return <StoreProvider store={tabStore}>{children}</StoreProvider>;
}
