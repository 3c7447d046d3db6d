import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParamList } from '../navigation/routes';

/** Returns a function that closes any pushed screens and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return useCallback(
    tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
