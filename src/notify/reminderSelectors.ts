import { createListSelector, selectOpenTasks } from '../redux/selectors';
import type { Task } from '../services/generated';
import { toFireAtMs } from './occurrenceKey';

export interface Reminder {
  task: Task;
  reminderAt: string;
  fireAtMs: number;
}

function getReminders(task: Task): Reminder[] {
  const { reminderAt } = task;
  return reminderAt === null
    ? []
    : [{ task, reminderAt, fireAtMs: toFireAtMs(reminderAt) }];
}

/** Keeps its identity when a task without a reminder is edited, so such an edit parses no dates. */
const selectTasksWithReminder = createListSelector([selectOpenTasks], tasks =>
  tasks.filter(task => task.reminderAt !== null),
);

/** Earliest first. */
export const selectReminders = createListSelector(
  [selectTasksWithReminder],
  tasks =>
    tasks
      .flatMap(getReminders)
      .sort((left, right) => left.fireAtMs - right.fireAtMs),
);
