import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { typography, useTheme, type TextVariant } from '../../theme';
import { useStyles } from './TextInput.styles';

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
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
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
