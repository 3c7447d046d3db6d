import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import type { CalendarDate } from '../domain/calendarDate';
import { selectUserId } from '../redux/selectors';
import * as thunks from '../redux/thunks';
import type { ProjectMember } from '../services/generated';
import type { HapticType } from '../services/UiServices';
import { useDateFormat } from './useDateFormat';
import { useRuntime } from './useRuntime';
import type { AppThunk } from '../redux/store';

type TaskActions = {
  /** Pass `hasHaptic: false` when the tap that led here has already played one. */
  completeTask: (taskId: string, options?: { hasHaptic: boolean }) => void;
  reopenTask: (taskId: string) => void;
  dropTask: (taskId: string) => void;
  restoreTask: (taskId: string) => void;
  /** A null `date` means Someday. */
  scheduleTasks: (
    taskIds: readonly string[],
    date: CalendarDate | null,
  ) => void;
  handOffTask: (taskId: string, assignee: ProjectMember) => void;
};

/** Each action saves at once, plays a haptic and shows a toast with Undo. */
export function useTaskActions(): TaskActions {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const { formatDay } = useDateFormat();

  return useMemo<TaskActions>(() => {
    const applyEdit = (
      edit: AppThunk<thunks.Undo>,
      message: string,
      haptic: HapticType | null = 'impact',
    ) => {
      const undo = store.dispatch(edit);
      if (haptic) {
        services.playHaptic(haptic);
      }
      showToast({
        message,
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(thunks.applyUndo(undo)),
        },
      });
    };

    return {
      completeTask: (taskId, { hasHaptic } = { hasHaptic: true }) =>
        applyEdit(
          thunks.completeTask(taskId),
          t('review.toast.completed'),
          hasHaptic ? 'success' : null,
        ),
      reopenTask: taskId =>
        applyEdit(thunks.reopenTask(taskId), t('review.toast.reopened')),
      dropTask: taskId =>
        applyEdit(thunks.dropTask(taskId), t('review.toast.dropped')),
      restoreTask: taskId =>
        applyEdit(thunks.reopenTask(taskId), t('review.toast.restored')),
      scheduleTasks: (taskIds, date) => {
        const day = date === null ? t('common.someday') : formatDay(date);
        applyEdit(
          thunks.scheduleTasks(taskIds, date),
          taskIds.length === 1
            ? t('review.toast.scheduled', { day })
            : t('review.toast.scheduledMany', { day, count: taskIds.length }),
        );
      },
      handOffTask: (taskId, { userId, displayName }) =>
        applyEdit(
          thunks.handOffTask(taskId, userId),
          userId === selectUserId(store.getState())
            ? t('review.toast.takenOver')
            : t('review.toast.handedOff', { name: displayName }),
        ),
    };
  }, [formatDay, services, store, t]);
}
