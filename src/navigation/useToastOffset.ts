import { useScreenInsets } from '../hooks/useScreenInsets';
import { sizes, spacing } from '../theme';

const FOOTER_HEIGHT = sizes.control + spacing.md;

/** Returns the height of the tab bar, capture bar or footer button at the bottom of a screen. */
export function useToastOffset(routeName: string | undefined): number {
  const { bottom, aboveTabBar } = useScreenInsets();
  const isAboveTabBar = routeName === 'Inbox' || routeName === 'Today';

  return Math.max(
    aboveTabBar,
    (isAboveTabBar ? aboveTabBar : bottom) + FOOTER_HEIGHT,
  );
}
