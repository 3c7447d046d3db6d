import { useWindowDimensions } from 'react-native';

/** At font scale 1. */
const MIN_REGULAR_WIDTH = 360;

/** Whether a small screen or large text leaves a row no room for text beside its title. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * fontScale;
}
