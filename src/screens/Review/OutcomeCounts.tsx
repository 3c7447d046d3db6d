import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text/Text';
import { countReviewOutcomes } from '../../domain/reviewOutcome';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWrapDetection } from '../../hooks/useWrapDetection';
import {
  selectTasksById,
  selectToday,
  selectUserId,
} from '../../redux/selectors';
import { useStyles } from './ReviewSummary.styles';

const CHOICE_OUTCOMES = ['today', 'later', 'handedOff', 'dropped'] as const;
const ALL_OUTCOMES = [...CHOICE_OUTCOMES, 'done'] as const;

type Props = { taskIds: readonly string[] };

/** Counts where the tasks are now, so it includes those resolved in Task detail or on another device. */
export function OutcomeCounts({ taskIds }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWrapped, onItemLayout } = useWrapDetection();
  const tasksById = useAppSelector(selectTasksById);
  const userId = useAppSelector(selectUserId);
  const today = useAppSelector(selectToday);
  const tasks = taskIds.flatMap(taskId => tasksById.get(taskId) ?? []);
  const counts = countReviewOutcomes(tasks, userId, today);
  const outcomes = counts.done > 0 ? ALL_OUTCOMES : CHOICE_OUTCOMES;

  return (
    <View style={styles.counts}>
      {outcomes.map(outcome => {
        const label = t(`review.summary.outcome.${outcome}`);
        const count = counts[outcome];
        return (
          <View
            key={outcome}
            accessible
            role="img"
            aria-label={t('review.summary.outcomeCount', {
              label,
              total: count,
            })}
            onLayout={onItemLayout}
            style={[styles.count, isWrapped && styles.halfWidth]}
          >
            <Text variant="heading" color={count > 0 ? 'onSurface' : 'outline'}>
              {count}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
