import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import type { FocusTimer } from '../../domain/focusTimer';
import { BlockSegments } from './BlockSegments';
import { RING_STROKE_WIDTH, useStyles } from './Countdown.styles';
import { CountdownText } from './CountdownText';
import { useDialSize } from './useDialSize';
import { useFocusTimer } from './useFocusTimer';

const GAP_TO_DIAL_RATIO = 0.08;

function getRingColors({ status, phase }: FocusTimer) {
  if (status === 'paused') {
    return { color: 'outline', trackColor: 'outlineVariant' } as const;
  }
  return phase === 'focus'
    ? ({ color: 'accent', trackColor: 'primaryContainer' } as const)
    : ({ color: 'sun', trackColor: 'warningContainer' } as const);
}

/** The only component that renders each second, and only while its screen is visible. */
export function Countdown(): ReactNode {
  const styles = useStyles();
  const dialSize = useDialSize();
  const timer = useFocusTimer(useIsFocused() ? 'eachSecond' : 'phaseEnd');

  return (
    <View style={[styles.countdown, { gap: dialSize * GAP_TO_DIAL_RATIO }]}>
      <ProgressRing
        progress={timer.remainingSec / timer.durationSec}
        size={dialSize}
        strokeWidth={RING_STROKE_WIDTH}
        {...getRingColors(timer)}
      >
        <CountdownText timer={timer} dialSize={dialSize} />
      </ProgressRing>
      <BlockSegments timer={timer} />
    </View>
  );
}
