import type { TFunction } from 'i18next';
import { getResponsibleUserId, isOpenTask } from '../domain/taskRules';
import {
  selectCurrentUser,
  selectDeviceId,
  selectIsOffline,
  selectOpenTasks,
  selectPendingMutations,
  selectProjectById,
  selectTaskById,
} from '../redux/selectors';
import { selectLatestFocusSession } from '../redux/selectors/focusSelectors';
import type { RootState } from '../redux/store';
import type { FocusSession, Project, Task, User } from '../services/generated';
import { selectReminders, type Reminder } from './reminderSelectors';

interface Environment {
  t: TFunction;
  isForeground: boolean;
  /** The store has every change that the server made before this time. */
  lastSyncedAtMs: number;
}

/** The input of the planning and deduplication functions. */
export interface NotificationState extends Environment {
  user: User;
  deviceId: string;
  isOffline: boolean;
  /** The open tasks that the user is responsible for: only these alert. */
  openTasks: readonly Task[];
  /** The reminders of `openTasks`, earliest first. */
  reminders: readonly Reminder[];
  focusSession: FocusSession | undefined;
  getOpenTask(taskId: string | null): Task | undefined;
  getProject(projectId: string | null): Project | undefined;
  hasUnsentEdit(entityId: string): boolean;
}

/** Returns null unless a user is signed in. */
export function getNotificationState(
  state: RootState,
  environment: Environment,
): NotificationState | null {
  const user = selectCurrentUser(state);
  const deviceId = selectDeviceId(state);
  if (!user || !deviceId) {
    return null;
  }
  return {
    ...environment,
    user,
    deviceId,
    isOffline: selectIsOffline(state),
    openTasks: selectOpenTasks(state),
    reminders: selectReminders(state),
    focusSession: selectLatestFocusSession(state),
    getOpenTask(taskId) {
      const task = selectTaskById(state, taskId);
      return task && isOpenTask(task) && getResponsibleUserId(task) === user.id
        ? task
        : undefined;
    },
    getProject: projectId => selectProjectById(state, projectId),
    hasUnsentEdit: entityId =>
      selectPendingMutations(state).some(
        mutation => mutation.targetId === entityId,
      ),
  };
}
