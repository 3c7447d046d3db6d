import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useHover } from '../../hooks/useHover';
import { useStyles } from './Touchable.styles';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** `tint` shades the whole shape; `fade` suits a control that has no padded shape of its own. */
  hoverEffect?: 'tint' | 'fade' | 'none';
};

/** A `Pressable` with the button role and the app's hovered, pressed and disabled appearance. */
export function Touchable({
  style,
  hoverEffect = 'tint',
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const { isHovered, hoverProps } = useHover();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        isHovered && hoverEffect !== 'none' && styles[hoverEffect],
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...hoverProps}
      {...pressableProps}
    />
  );
}
