import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes, TONES, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Chip.styles';

const FILLED_COLORS = { container: 'primary', content: 'onPrimary' } as const;
const METRICS = {
  small: {
    height: sizes.chipSmall,
    iconSize: sizes.iconSmall,
    textVariant: 'captionBold',
  },
  regular: {
    height: sizes.chip,
    iconSize: sizes.iconMedium,
    textVariant: 'label',
  },
} as const;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  tone?: Tone;
  /** Uses the primary colour instead of `tone`. */
  isFilled?: boolean;
  size?: keyof typeof METRICS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
};

/** A label in a pill; a button when it has `onPress`. */
export function Chip({
  label,
  tone = 'neutral',
  isFilled = false,
  size = 'regular',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { container, content } = isFilled ? FILLED_COLORS : TONES[tone];
  const { height, iconSize, textVariant } = METRICS[size];
  const chipStyle = [
    styles.chip,
    styles[size],
    { minHeight: height, backgroundColor: colors[container] },
    style,
  ];

  const children = (
    <>
      {icon && <Icon icon={icon} color={content} size={iconSize} />}
      <Text
        variant={textVariant}
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={content} size={iconSize} />
      )}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable
      hitSlop={(sizes.touchTarget - height) / 2}
      style={chipStyle}
      {...touchableProps}
    >
      {children}
    </Touchable>
  ) : (
    <View style={chipStyle}>{children}</View>
  );
}
