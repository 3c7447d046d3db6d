import { getSnoozeFields, getTomorrowFields } from '../domain/reminderTimes';
import type { AppThunk } from '../redux/store';
import { completeTask, editTasks } from '../redux/thunks';
import type { QueuedReminderAction } from './DeliveryLog';
import type { NotificationState } from './NotificationState';
import { getOccurrenceKey } from './occurrenceKey';

function getEdit({
  action,
  taskId,
  pressedAtMs,
}: QueuedReminderAction): AppThunk<unknown> {
  switch (action) {
    case 'done':
      return completeTask(taskId);
    case 'snooze':
      return editTasks([taskId], () => getSnoozeFields(pressedAtMs));
    case 'tomorrow':
      return editTasks([taskId], task => getTomorrowFields(task, pressedAtMs));
  }
}

/** A push can alert for a task, or a version of it, that this device has not pulled. */
function requiresSync(
  { action, taskId, occurrenceKey, pressedAtMs }: QueuedReminderAction,
  state: NotificationState,
): boolean {
  if (state.lastSyncedAtMs >= pressedAtMs) {
    return false;
  }
  const task = state.getOpenTask(taskId);
  const storedKey =
    task?.reminderAt && getOccurrenceKey(taskId, task.reminderAt);
  // Only Tomorrow reads the task's date and reminder time.
  return !task || (action === 'tomorrow' && storedKey !== occurrenceKey);
}

/** Applies the actions whose task is open. Returns those that must wait for a sync. */
export function applyReminderActions(
  actions: QueuedReminderAction[],
  state: NotificationState,
): AppThunk<QueuedReminderAction[]> {
  return dispatch => {
    const remainingActions = [];
    for (const action of actions) {
      if (requiresSync(action, state)) {
        remainingActions.push(action);
      } else if (state.getOpenTask(action.taskId)) {
        dispatch(getEdit(action));
      }
    }
    return remainingActions;
  };
}
