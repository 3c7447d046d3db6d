import { compareNewestFirst } from '../../domain/taskOrder';
import { isOpenTask, isTodayTask } from '../../domain/taskRules';
import type { FocusSession, Task } from '../../services/generated';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';
import { selectToday } from './deviceSelectors';
import { selectFocusSessions } from './entitySelectors';
import {
  selectOpenTasks,
  selectTaskById,
  selectTodayTasks,
} from './taskSelectors';

export const selectLatestFocusSession = (
  state: RootState,
): FocusSession | undefined => selectFocusSessions(state)[0];

/** A done or dropped task keeps its link but is not returned, so Undo shows it again. */
export function selectLinkedTask(state: RootState): Task | undefined {
  const taskId = selectLatestFocusSession(state)?.taskId ?? null;
  const task = selectTaskById(state, taskId);
  return task && isOpenTask(task) ? task : undefined;
}

/** Today's tasks in their order, then the other open tasks, newest first. */
export const selectLinkableTasks = createListSelector(
  [selectTodayTasks, selectOpenTasks, selectToday],
  (todayTasks, tasks, today) => [
    ...todayTasks,
    ...tasks.filter(task => !isTodayTask(task, today)).sort(compareNewestFirst),
  ],
);
