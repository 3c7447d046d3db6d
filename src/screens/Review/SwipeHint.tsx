import Calendar from 'lucide-react-native/icons/calendar';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { TONES, useTheme } from '../../theme';
import { useStyles } from './CardStack.styles';
import { SWIPE_THRESHOLD } from './useCardSwipe';

// Each label is on the side of the card that stays on screen.
const HINTS = {
  today: {
    direction: 1,
    justifyContent: 'flex-start',
    icon: Sun,
    tone: 'primary',
    labelKey: 'common.today',
  },
  later: {
    direction: -1,
    justifyContent: 'flex-end',
    icon: Calendar,
    tone: 'info',
    labelKey: 'review.card.later',
  },
} as const;

type Props = { choice: keyof typeof HINTS; dragX: SharedValue<number> };

/** Names the choice that releasing the card would make. */
export const SwipeHint = memo(function SwipeHint({
  choice,
  dragX,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { direction, justifyContent, icon, tone, labelKey } = HINTS[choice];
  const { container, content } = TONES[tone];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp((dragX.get() * direction) / SWIPE_THRESHOLD, 0, 1),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.hint, { borderColor: colors[content] }, animatedStyle]}
    >
      <View
        style={[
          styles.hintLabel,
          { justifyContent, backgroundColor: colors[container] },
        ]}
      >
        <Icon icon={icon} color={content} />
        <Text variant="subheading" color={content}>
          {t(labelKey)}
        </Text>
      </View>
    </Animated.View>
  );
});
