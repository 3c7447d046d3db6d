import { getDayRange } from '../../domain/calendarDate';
import {
  compareBySortIndex,
  compareLatestClosedFirst,
  compareNewestFirst,
} from '../../domain/taskOrder';
import {
  getResponsibleUserId,
  isCarriedOver,
  isInboxTask,
  isOpenTask,
  isTodayTask,
} from '../../domain/taskRules';
import type { Task } from '../../services/generated';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';
import { selectToday } from './deviceSelectors';
import { selectTasksById } from './overlaySelectors';
import { selectUserId } from './sessionSelectors';

const getIds = (tasks: Task[]) => tasks.map(task => task.id);

export const selectTaskById = (
  state: RootState,
  taskId: string | null,
): Task | undefined =>
  taskId === null ? undefined : selectTasksById(state).get(taskId);

/** Every task that the user can read, in no particular order. */
export const selectTasks = createListSelector([selectTasksById], tasks =>
  Array.from(tasks.values()),
);

/** The tasks that the user is responsible for, of any status. */
export const selectResponsibleTasks = createListSelector(
  [selectTasks, selectUserId],
  (tasks, userId) =>
    tasks.filter(task => getResponsibleUserId(task) === userId),
);

/** The open tasks that the user is responsible for. */
export const selectOpenTasks = createListSelector(
  [selectResponsibleTasks],
  tasks => tasks.filter(isOpenTask),
);

/** Newest first. */
export const selectInboxTasks = createListSelector([selectOpenTasks], tasks =>
  tasks.filter(isInboxTask).sort(compareNewestFirst),
);

export const selectInboxTaskIds = createListSelector(
  [selectInboxTasks],
  getIds,
);

export const selectInboxCount = (state: RootState): number =>
  selectInboxTasks(state).length;

/** In the user's order, carried-over tasks included. */
export const selectTodayTasks = createListSelector(
  [selectOpenTasks, selectToday],
  (tasks, today) =>
    tasks.filter(task => isTodayTask(task, today)).sort(compareBySortIndex),
);

export const selectTodayTaskIds = createListSelector(
  [selectTodayTasks],
  getIds,
);

export const selectCarriedOverTaskIds = createListSelector(
  [selectTodayTasks, selectToday],
  (tasks, today) => getIds(tasks.filter(task => isCarriedOver(task, today))),
);

/** Most recently completed first. */
export const selectDoneTodayTaskIds = createListSelector(
  [selectResponsibleTasks, selectToday],
  (tasks, today) => {
    const [dayStart, dayEnd] = getDayRange(today);
    const doneTasks = tasks.filter(
      ({ completedAt }) =>
        completedAt !== null && completedAt >= dayStart && completedAt < dayEnd,
    );
    return getIds(doneTasks.sort(compareLatestClosedFirst));
  },
);
