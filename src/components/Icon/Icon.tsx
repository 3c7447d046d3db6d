import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { sizes, useTheme, type ColorName } from '../../theme';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
};

/** A decorative glyph: the surrounding control provides the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'onSurface',
  size = sizes.icon,
  strokeWidth = 2,
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
