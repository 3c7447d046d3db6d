import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useRuntime } from '../hooks/useRuntime';
import type { AppStore } from '../redux/store';

/**
 * Withholds store notifications from a tab until it is selected, so an edit neither runs the
 * selectors of the other tabs nor renders them. The selected tab stays current under another
 * screen, because a back swipe reveals it before it has the focus.
 */
export function TabStoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  const tabStore = useMemo<AppStore>(() => {
    const isTabSelected = () => {
      const state = navigation.getState();
      return state?.routes[state.index]?.key === routeKey;
    };
    const subscribe = (listener: () => void) => {
      const subscriptions = [
        store.subscribe(() => isTabSelected() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    };
    return { ...store, subscribe };
  }, [store, navigation, routeKey]);

  return <StoreProvider store={tabStore}>{children}</StoreProvider>;
}
