import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { sizes, spacing } from '../../theme';
import type { ToastContent } from './showToast';
import { useStyles } from './Toast.styles';
import { ToastView } from './ToastView';

/** The capture bar or a screen's footer, which rests on the keyboard. */
const KEYBOARD_BAR_HEIGHT = sizes.control + spacing.xl;

type Props = {
  /** The height of the floating controls that the toast must clear. */
  bottomOffset: number;
};

export function ToastHost({ bottomOffset }: Props): ReactNode {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(state => state.height);
  const marginBottom = Math.max(
    bottomOffset,
    keyboardHeight > 0 ? keyboardHeight + KEYBOARD_BAR_HEIGHT : 0,
  );

  // The live region stays mounted: browsers announce only changes inside an existing one.
  const renderToast = ({
    isVisible,
    props,
  }: ToastConfigParams<ToastContent>) => (
    <View role="status" style={[styles.region, { marginBottom }]}>
      {isVisible && <ToastView {...props} />}
    </View>
  );

  return (
    <Toast
      type="pill"
      config={{ pill: renderToast }}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
    />
  );
}
