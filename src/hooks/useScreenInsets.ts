import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { useIsWide } from './useIsWide';

type ScreenInsets = {
  /** Distance from the top edge to the first control. */
  top: number;
  /** Distance from the bottom edge to the last control, on a screen without the tab bar. */
  bottom: number;
  /** The same distance on a tab screen: it clears the floating tab bar. */
  aboveTabBar: number;
};

export function useScreenInsets(): ScreenInsets {
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWide();
  const minimum = isWide ? spacing.xxl : spacing.lg;
  const bottom = Math.max(safeArea.bottom, minimum);

  return {
    top: Math.max(safeArea.top + spacing.sm, minimum),
    bottom,
    aboveTabBar: isWide ? bottom : bottom + sizes.tabBar + spacing.sm,
  };
}
