import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

const MAX_FONT_SCALE = 2;
/** Titles stop growing at this size, so that a long word still fits a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 42;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / font.fontSize,
      )}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
