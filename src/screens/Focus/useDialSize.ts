import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInsets } from '../../hooks/useScreenInsets';

const MIN_DIAL_SIZE = 196;
const MAX_DIAL_SIZE = 280;
const MAX_WIDE_DIAL_SIZE = 340;
/** The header, block segments, linked task and controls, at the default text size. */
const OTHER_CONTENT_HEIGHT = 336;

/** Returns the ring's diameter, which shrinks so that the controls fit on a short screen. */
export function useDialSize(): number {
  const { height } = useWindowDimensions();
  const { top, aboveTabBar } = useScreenInsets();
  const maxSize = useIsWide() ? MAX_WIDE_DIAL_SIZE : MAX_DIAL_SIZE;
  const availableHeight = height - top - aboveTabBar - OTHER_CONTENT_HEIGHT;
  return Math.min(Math.max(MIN_DIAL_SIZE, availableHeight), maxSize);
}
