import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** Whether the window is so short, for the text size, that decoration would push controls out of view. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < sizes.shortBreakpoint * fontScale;
}
