import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** Whether the window has room for the sidebar and the task detail pane. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
