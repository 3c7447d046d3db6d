import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useStyles } from './TabBar.styles';

const MAX_BADGE_COUNT = 99;

type Props = {
  icon: LucideIcon;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
};

/** The bar has a fixed height, so the label does not scale; iOS shows it enlarged on a long press. */
export function TabButton({
  icon,
  label,
  badgeCount,
  isSelected,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const badgeText =
    badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label} ${badgeText}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tab" color="onPrimary" allowFontScaling={false}>
            {badgeText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
