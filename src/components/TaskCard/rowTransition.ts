import { Platform } from 'react-native';
import { LinearTransition } from 'react-native-reanimated';
import { durationsMs } from '../../theme';

/**
 * Slides rows to their new positions. Absent in a browser, where Reanimated forces a style
 * recalculation for each row: about 150 ms for one inserted task.
 */
export const ROW_TRANSITION =
  Platform.OS === 'web'
    ? undefined
    : LinearTransition.duration(durationsMs.medium);
