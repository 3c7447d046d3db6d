import { getSnoozeFields, getTomorrowFields } from '../domain/reminderTimes';
import type { AppThunk } from '../redux/store';
import { completeTask, editTasks } from '../redux/thunks';
import type { QueuedAction } from './DeliveryLog';
import type { NotificationState } from './NotificationState';

function getEdit({
  action,
  taskId,
  pressedAtMs,
}: QueuedAction): AppThunk<unknown> {
  switch (action) {
    case 'done':
      return completeTask(taskId);
    case 'snooze':
      return editTasks([taskId], () => getSnoozeFields(pressedAtMs));
    case 'tomorrow':
      return editTasks([taskId], task => getTomorrowFields(task, pressedAtMs));
  }
}

/**
 * Applies the actions whose task is open. Returns those that must wait for a
 * sync: a push can alert for a task that this device has not pulled.
 */
export function applyQueuedActions(
  actions: QueuedAction[],
  state: NotificationState,
): AppThunk<QueuedAction[]> {
  return dispatch => {
    const remainingActions = [];
    for (const action of actions) {
      if (state.getOpenTask(action.taskId)) {
        dispatch(getEdit(action));
      } else if (state.lastSyncedAtMs < action.pressedAtMs) {
        remainingActions.push(action);
      }
    }
    return remainingActions;
  };
}
