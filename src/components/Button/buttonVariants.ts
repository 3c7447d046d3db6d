import type { ViewStyle } from 'react-native';
import type { ColorName, Theme } from '../../theme';

const VARIANTS = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surface', content: 'onSurface' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  destructive: { container: 'error', content: 'onError' },
  destructiveTonal: { container: 'errorContainer', content: 'error' },
  text: { container: null, content: 'primary' },
  destructiveText: { container: null, content: 'error' },
  plain: { container: null, content: 'onSurfaceVariant' },
} satisfies Record<string, { container: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export function getContentColor(variant: ButtonVariant): ColorName {
  return VARIANTS[variant].content;
}

/** A tint is invisible on a saturated container. */
export function getHoverEffect(variant: ButtonVariant): 'tint' | 'fade' {
  return variant === 'primary' || variant === 'destructive' ? 'fade' : 'tint';
}

export function getContainerStyle(
  variant: ButtonVariant,
  theme: Theme,
): ViewStyle | null {
  const { container } = VARIANTS[variant];
  if (container === 'surface') {
    return theme.surfaces.card;
  }
  return container && { backgroundColor: theme.colors[container] };
}
