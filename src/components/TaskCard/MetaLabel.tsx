import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './TaskCard.styles';

type Props = {
  text: string;
  icon?: LucideIcon;
  /** For screen readers, when `text` is unclear without the icon. */
  spokenText?: string;
};

export function MetaLabel({ text, icon, spokenText }: Props): ReactNode {
  const styles = useStyles();

  return (
    <View
      // A flattened view would lose its label.
      collapsable={!spokenText}
      role={spokenText ? 'img' : undefined}
      aria-label={spokenText}
      style={styles.metaLabel}
    >
      {icon && (
        <Icon icon={icon} color="onSurfaceVariant" size={sizes.iconSmall} />
      )}
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={2}
        style={styles.metaText}
      >
        {text}
      </Text>
    </View>
  );
}
