import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BLOCKS_PER_CYCLE, type FocusTimer } from '../../domain/focusTimer';
import { SEGMENT_WIDTH, useStyles } from './Countdown.styles';

function getBlockProgress(timer: FocusTimer, blockIndex: number): number {
  if (blockIndex === timer.completedFocusCount && timer.phase === 'focus') {
    return 1 - timer.remainingSec / timer.durationSec;
  }
  return blockIndex < timer.completedFocusCount ? 1 : 0;
}

/** One bar for each block of the cycle. */
export function BlockSegments({ timer }: { timer: FocusTimer }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: BLOCKS_PER_CYCLE }, (_, blockIndex) => (
        <View key={blockIndex} style={styles.segment}>
          <View
            style={[
              styles.segmentFill,
              { width: SEGMENT_WIDTH * getBlockProgress(timer, blockIndex) },
            ]}
          />
        </View>
      ))}
    </View>
  );
}
