import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { typography, useTheme, type TextVariant } from '../../theme';
import { getMaxFontScale } from '../Text/getMaxFontScale';
import { useStyles } from './TextInput.styles';

/** The suffix of a hexadecimal colour. Android draws the highlight as given; iOS makes it translucent. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;
export type TextInputProps = NativeTextInputProps & {
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
};

/** A borderless input in the theme's font and colours. */
export function TextInput({
  variant = 'body',
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // iOS draws single-line text off centre when it has a line height.
  const { lineHeight, ...font } = typography[variant];

  return (
    <NativeTextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionColor={colors.accent + SELECTION_ALPHA}
      selectionHandleColor={colors.primary}
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight },
        style,
      ]}
      {...inputProps}
    />
  );
}
