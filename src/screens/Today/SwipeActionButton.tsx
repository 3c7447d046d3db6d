import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { TONES, useTheme, type Tone } from '../../theme';
import { useStyles } from './SwipeableRow.styles';

export type RowAction = {
  /** The key of its label under `review.today`. */
  name: 'reschedule' | 'remind' | 'focus' | 'moveUp' | 'moveDown';
  onPress: () => void;
};

export type SwipeAction = RowAction & { icon: LucideIcon; tone: Tone };

export function SwipeActionButton({
  name,
  icon,
  tone,
  onPress,
}: SwipeAction): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { container, content } = TONES[tone];

  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[container] }]}
    >
      <Icon icon={icon} color={content} />
      <Text
        variant="tab"
        color={content}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`review.today.${name}`)}
      </Text>
    </Touchable>
  );
}
