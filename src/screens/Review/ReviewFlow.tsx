import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CloseButton } from '../../components/CloseButton/CloseButton';
import { IconButton } from '../../components/IconButton/IconButton';
import { OfflinePill } from '../../components/OfflinePill/OfflinePill';
import { StackHeader } from '../../components/StackHeader/StackHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { ReviewProgressBar } from './ReviewProgressBar';
import { useStyles } from './ReviewScreen.styles';
import { ReviewStep } from './ReviewStep';
import { ReviewSummary } from './ReviewSummary';
import { useReviewSession } from './useReviewSession';

/** Phones use `useAnnouncement`; with a live region too, TalkBack would read the progress twice. */
const LIVE_REGION = Platform.OS === 'web' ? 'polite' : 'off';

type Props = { onRestart: () => void; onClose: () => void };

/** One pass over the tasks that are in the Inbox at its start. */
export function ReviewFlow({ onRestart, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useReviewSession();
  const { taskIds, currentTask, canUndo, undoChoice } = session;
  const total = taskIds.length;
  const reviewedCount = total - session.remainingCount;
  const progress = { position: Math.min(reviewedCount + 1, total), total };
  // The summary waits until the last card has left.
  const visibleTask = currentTask ?? session.exitingChoice?.task;

  useKeyboardShortcuts({ u: undoChoice });
  useAnnouncement(
    currentTask
      ? t('review.card.announcement', { ...progress, title: currentTask.title })
      : null,
  );

  return (
    <>
      <View aria-live={LIVE_REGION} style={styles.header}>
        <StackHeader
          title={
            visibleTask
              ? t('review.card.progress', progress)
              : t('review.card.title')
          }
          leading={<CloseButton onPress={onClose} />}
          trailing={
            total > 0 && (
              <IconButton
                icon={Undo2}
                label={t('common.undo')}
                disabled={!canUndo}
                onPress={undoChoice}
              />
            )
          }
        />
        {total > 0 && (
          <ReviewProgressBar reviewedCount={reviewedCount} totalCount={total} />
        )}
      </View>
      <OfflinePill />
      {visibleTask ? (
        <ReviewStep task={visibleTask} session={session} />
      ) : (
        <ReviewSummary taskIds={taskIds} onRestart={onRestart} />
      )}
    </>
  );
}
