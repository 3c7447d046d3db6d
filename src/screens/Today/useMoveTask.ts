import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { selectTodayTaskIds } from '../../redux/selectors';
import { reorderTask } from '../../redux/thunks';

type MoveTask = (
  taskId: string,
  getNewIndex: (index: number) => number,
) => void;

/** Returns a stable function that moves a task within Today and announces its new position. */
export function useMoveTask(): MoveTask {
  const { t } = useTranslation();
  const { store } = useRuntime();

  return useCallback(
    (taskId, getNewIndex) => {
      const taskIds = selectTodayTaskIds(store.getState());
      const newIndex = getNewIndex(taskIds.indexOf(taskId));
      const orderedIds = taskIds.filter(id => id !== taskId);
      orderedIds.splice(newIndex, 0, taskId);
      store.dispatch(reorderTask(taskId, orderedIds));
      AccessibilityInfo.announceForAccessibility(
        t('review.today.moved', {
          position: newIndex + 1,
          total: orderedIds.length,
        }),
      );
    },
    [store, t],
  );
}
