import { observeStore } from '../redux/observeStore';
import {
  createListSelector,
  selectHasFinishedFirstPull,
  selectProjectById,
  selectResponsibleTasks,
  selectSessionStatus,
} from '../redux/selectors';
import type { RootState } from '../redux/store';
import type { Unsubscribe } from '../services/CoreServices';
import type { Task } from '../services/generated';
import type { NotifierDependencies } from './Notifier';
import type { NotifierStatusStore } from './NotifierStatusStore';
import type { NotificationContent } from './Scheduler';

const selectAssignedTasks = createListSelector(
  [selectResponsibleTasks],
  tasks => tasks.filter(task => task.assigneeId !== null),
);

/** Null until the store is complete, so that neither a launch nor the first pull looks like a hand-off. */
const selectLoadedAssignedTasks = (state: RootState) =>
  selectSessionStatus(state) === 'signedIn' && selectHasFinishedFirstPull(state)
    ? selectAssignedTasks(state)
    : null;

function buildHandOffAlerts(
  { store, i18n }: NotifierDependencies,
  task: Task,
): NotificationContent[] {
  const sender = selectProjectById(
    store.getState(),
    task.projectId,
  )?.members.find(member => member.userId === task.assignedById);
  if (task.status !== 'inbox' || !sender || sender.userId === task.assigneeId) {
    return [];
  }
  const occurrenceKey = `handOff:${task.id}:${Date.parse(task.updatedAt)}`;
  const body = i18n.t('reminders.notification.handOffBody', {
    name: sender.displayName,
  });
  return [
    {
      kind: 'handOff',
      notificationId: occurrenceKey,
      occurrenceKey,
      title: task.title,
      body,
      taskId: task.id,
    },
  ];
}

/** On a device that push cannot reach, alerts for each hand-off when a sync delivers it. */
export function startHandOffAlerts(
  dependencies: NotifierDependencies,
  status: NotifierStatusStore,
  presentAlert: (alert: NotificationContent) => void,
): Unsubscribe {
  // A sync can finish before the push registration does.
  const pendingAlerts: NotificationContent[] = [];

  function flushAlerts(): void {
    const { pushStatus } = status.getStatus();
    if (pushStatus === 'ready') {
      pendingAlerts.length = 0;
    } else if (pushStatus === 'noDistributor' || pushStatus === 'unavailable') {
      pendingAlerts.splice(0).forEach(presentAlert);
    }
  }

  function handleTasksChange(
    tasks: Task[] | null,
    previousTasks: Task[] | null,
  ): void {
    if (!tasks || !previousTasks) {
      pendingAlerts.length = 0;
      return;
    }
    const previousIds = new Set(previousTasks.map(task => task.id));
    const newTasks = tasks.filter(task => !previousIds.has(task.id));
    pendingAlerts.push(
      ...newTasks.flatMap(task => buildHandOffAlerts(dependencies, task)),
    );
    flushAlerts();
  }

  const subscriptions = [
    status.subscribe(flushAlerts),
    observeStore(
      dependencies.store,
      selectLoadedAssignedTasks,
      handleTasksChange,
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
