import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { sizes, type ColorName } from '../../theme';
import { useStyles } from './ReviewChoices.styles';
import { ShortcutHint } from './ShortcutHint';

type Props = {
  icon: LucideIcon;
  label: string;
  shortcutKey: string;
  color?: ColorName;
  /** Undefined disables the tile. */
  onPress: (() => void) | undefined;
};

export function ChoiceTile({
  icon,
  label,
  shortcutKey,
  color,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();

  return (
    <Touchable disabled={!onPress} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color={color} size={sizes.iconLarge} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <ShortcutHint keyName={shortcutKey} />
    </Touchable>
  );
}
