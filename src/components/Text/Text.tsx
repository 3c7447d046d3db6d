import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps } from 'react-native';
import {
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { getMaxFontScale } from './getMaxFontScale';
import { useStyles } from './Text.styles';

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
  const styles = useStyles();
  const { lineHeight, ...font } = typography[variant];
  // iOS shrinks the text to 4 pt when pixel rounding makes its frame shorter than a fixed line height.
  const omitsLineHeight =
    Platform.OS === 'ios' && textProps.adjustsFontSizeToFit;

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        omitsLineHeight ? font : styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
