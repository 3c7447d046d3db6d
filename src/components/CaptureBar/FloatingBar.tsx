import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { useStyles } from './CaptureBar.styles';

type Props = { bottomInset: number; children: ReactNode };

/** A surface that rests `bottomInset` above the bottom of the window and rides on the keyboard. */
export function FloatingBar({ bottomInset, children }: Props): ReactNode {
  const styles = useStyles();

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset - spacing.sm }}
      style={styles.positioner}
    >
      <View style={[styles.column, { paddingBottom: bottomInset }]}>
        <View style={styles.backdrop} />
        <View style={styles.bar}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
