import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { HostInstance } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs, spacing } from '../../theme';
import { ROW_TRANSITION } from './rowTransition';
import { COMPLETION_DELAY_MS } from './useDelayedCompletion';

const ROW_GAP = spacing.sm;

/** A CSS animation, which costs an unchecked row nothing. */
const getCollapseStyle = (height: number) =>
  ({
    animationName: {
      from: { opacity: 1, marginBottom: 0 },
      // Where there is a row transition, it closes the gap once the row is removed.
      to: { opacity: 0, marginBottom: ROW_TRANSITION ? 0 : -height - ROW_GAP },
    },
    animationDelay: COMPLETION_DELAY_MS - durationsMs.medium,
    animationDuration: durationsMs.medium,
    animationFillMode: 'forwards',
  }) as const;

type Props = { isChecked: boolean; children: ReactNode };

/** Hides a checked row during the last part of the completion delay. */
export function CollapsingRow({ isChecked, children }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<HostInstance>(null);
  const [height, setHeight] = useState(0);
  const collapses = isChecked && !isMotionReduced;

  useEffect(() => {
    if (collapses) {
      setHeight(ref.current?.offsetHeight ?? 0);
    }
  }, [collapses]);

  return (
    <Animated.View ref={ref} style={collapses && getCollapseStyle(height)}>
      {children}
    </Animated.View>
  );
}
