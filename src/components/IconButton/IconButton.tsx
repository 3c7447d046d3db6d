import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { sizes, useTheme } from '../../theme';
import {
  getContainerStyle,
  getContentColor,
  getHoverEffect,
  type ButtonVariant,
} from '../Button/buttonVariants';
import { Icon } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './IconButton.styles';

const ICON_TO_BUTTON_RATIO = 0.4;

type Props = Omit<TouchableProps, 'children' | 'onPress'> & {
  icon: LucideIcon;
  /** The accessible name; it is not drawn. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      hoverEffect={getHoverEffect(variant)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        getContainerStyle(variant, theme),
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        color={getContentColor(variant)}
        size={Math.max(sizes.icon, size * ICON_TO_BUTTON_RATIO)}
      />
    </Touchable>
  );
}
