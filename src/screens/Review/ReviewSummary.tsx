import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button/Button';
import { SummaryPermissionCard } from '../../components/SummaryPermissionCard/SummaryPermissionCard';
import { SunriseIllustration } from '../../components/Sunrise/SunriseIllustration';
import { Text } from '../../components/Text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { selectInboxCount } from '../../redux/selectors';
import { durationsMs } from '../../theme';
import { OutcomeCounts } from './OutcomeCounts';
import { useStyles } from './ReviewSummary.styles';

const FADE_IN = FadeIn.duration(durationsMs.long);

type Props = {
  /** Empty when the review was opened with an empty Inbox. */
  taskIds: readonly string[];
  onRestart: () => void;
};

export function ReviewSummary({ taskIds, onRestart }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const openTab = useOpenTab();
  const newTaskCount = useAppSelector(selectInboxCount);
  const hasReviewed = taskIds.length > 0;
  const title = hasReviewed
    ? t('review.summary.title')
    : t('review.summary.emptyTitle');

  useAnnouncement(title);

  return (
    <Animated.View entering={FADE_IN} style={styles.summary}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.message}>
          <SunriseIllustration />
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {newTaskCount > 0
              ? t('review.summary.newTasks', { count: newTaskCount })
              : t('review.summary.inboxClear')}
          </Text>
        </View>
        {hasReviewed && <OutcomeCounts taskIds={taskIds} />}
        {hasReviewed && <SummaryPermissionCard />}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        {newTaskCount > 0 && (
          <Button
            variant="secondary"
            label={t('review.summary.continue')}
            onPress={onRestart}
          />
        )}
        <Button
          label={t('common.goToToday')}
          onPress={() => openTab('Today')}
        />
      </View>
    </Animated.View>
  );
}
