import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { ColorName } from '../../theme';
import { useStyles } from './Sidebar.styles';

type Props = {
  icon: LucideIcon;
  label: string;
  count?: number;
  color?: ColorName;
  isSelected: boolean;
  onPress: () => void;
};

export function SidebarItem({
  icon,
  label,
  count = 0,
  color = 'onSurface',
  isSelected,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimaryContainer' : color;

  return (
    <Touchable
      aria-current={isSelected ? 'page' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon icon={icon} color={contentColor} />
      <Text
        variant="item"
        color={contentColor}
        numberOfLines={1}
        style={styles.itemLabel}
      >
        {label}
      </Text>
      {count > 0 && (
        <Text variant="eyebrow" color={contentColor}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}
