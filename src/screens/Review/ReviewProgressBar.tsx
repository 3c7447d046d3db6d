import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { useStyles } from './ReviewScreen.styles';

type Props = { reviewedCount: number; totalCount: number };

export function ReviewProgressBar({
  reviewedCount,
  totalCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = `${(100 * reviewedCount) / totalCount}%` as const;
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durationsMs.long }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('review.card.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={reviewedCount}
      style={styles.track}
    >
      <Animated.View style={[styles.progress, animatedStyle]} />
    </View>
  );
}
