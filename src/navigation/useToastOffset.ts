import { useScreenInsets } from '../hooks/useScreenInsets';
import { sizes, spacing } from '../theme';

const FOOTER_HEIGHT = sizes.control + spacing.md;
const REVIEW_CHOICES_HEIGHT = 2 * sizes.controlLarge + spacing.xxxl;

/** Returns the height of the controls at the bottom of the screen `routeName`. */
export function useToastOffset(routeName: string | undefined): number {
  const { bottom, aboveTabBar } = useScreenInsets();

  switch (routeName) {
    case 'Inbox':
    case 'Today':
      return aboveTabBar + FOOTER_HEIGHT;
    case 'Review':
      return bottom + REVIEW_CHOICES_HEIGHT;
    default:
      return Math.max(aboveTabBar, bottom + FOOTER_HEIGHT);
  }
}
