import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';
import {
  getContainerStyle,
  getContentColor,
  getHoverEffect,
  type ButtonVariant,
} from './buttonVariants';

const TEXT_VARIANTS = {
  inline: 'label',
  small: 'button',
  regular: 'button',
  large: 'subheading',
} as const;

type Props = Omit<TouchableProps, 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof TEXT_VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  style,
  ...touchableProps
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const contentColor = getContentColor(variant);

  return (
    <Touchable
      aria-busy={isLoading}
      hoverEffect={size === 'inline' ? 'fade' : getHoverEffect(variant)}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[size],
        getContainerStyle(variant, theme),
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={theme.colors[contentColor]} />
      )}
      {!isLoading && icon && <Icon icon={icon} color={contentColor} />}
      <Text
        variant={TEXT_VARIANTS[size]}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
