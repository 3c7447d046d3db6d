import type { CalendarDate } from '../../domain/calendarDate';
import { getTypedText, type MutationInput } from '../../domain/mutation';
import { normalizeTaskText } from '../../domain/normalizeText';
import {
  getHandOffFields,
  getProjectChangeFields,
  getReopenFields,
  getScheduleFields,
} from '../../domain/taskActions';
import { getReorderedSortIndexes } from '../../domain/taskOrder';
import {
  validateTaskText,
  type ValidationResult,
} from '../../domain/validation';
import type { Task, TaskFields } from '../../services/generated';
import { selectTaskById } from '../selectors';
import type { AppThunk, RootState } from '../store';
import { enqueueMutation, enqueueMutations, type Undo } from './mutationThunks';
import { reportUnsavedText } from './reportUnsavedText';

function findTasks(state: RootState, taskIds: readonly string[]): Task[] {
  return taskIds.flatMap(taskId => selectTaskById(state, taskId) ?? []);
}

function getCurrentValues(task: Task, fields: TaskFields): TaskFields {
  const values = Object.fromEntries(
    Object.entries(task).filter(([name]) => name in fields),
  );
  const closedAt = task.completedAt ?? task.droppedAt;
  return 'status' in fields && closedAt ? { ...values, closedAt } : values;
}

function buildUpdate(task: Task, fields: TaskFields): MutationInput {
  return { type: 'task.update', targetId: task.id, fields };
}

/** Sets the fields that `getFields` returns on each task that still exists. */
export function editTasks(
  taskIds: readonly string[],
  getFields: (task: Task, nowMs: number) => TaskFields,
): AppThunk<Undo> {
  return (dispatch, getState, { services }) => {
    const updates: MutationInput[] = [];
    const undo: Undo = [];
    for (const task of findTasks(getState(), taskIds)) {
      const fields = getFields(task, services.clock.now());
      updates.push(buildUpdate(task, fields));
      undo.push(buildUpdate(task, getCurrentValues(task, fields)));
    }
    dispatch(enqueueMutations(updates));
    return undo;
  };
}

export function updateTask(
  taskId: string,
  input: Pick<TaskFields, 'title' | 'notes' | 'tagIds'>,
): AppThunk<ValidationResult> {
  return (dispatch, getState) => {
    const fields = normalizeTaskText(input);
    const errorCode = validateTaskText(fields);
    if (errorCode) {
      return { ok: false, errorCode };
    }
    const update: MutationInput = {
      type: 'task.update',
      targetId: taskId,
      fields,
    };
    if (selectTaskById(getState(), taskId)) {
      dispatch(enqueueMutation(update));
    } else {
      dispatch(reportUnsavedText(getTypedText(update), 'notFound'));
    }
    return { ok: true };
  };
}

/** A null `date` means Someday. */
export function scheduleTasks(
  taskIds: readonly string[],
  date: CalendarDate | null,
): AppThunk<Undo> {
  return editTasks(taskIds, (task, nowMs) =>
    getScheduleFields(task, date, nowMs),
  );
}

export function scheduleTask(
  taskId: string,
  date: CalendarDate | null,
): AppThunk<Undo> {
  return scheduleTasks([taskId], date);
}

export function completeTask(taskId: string): AppThunk<Undo> {
  return editTasks([taskId], () => ({ status: 'done' }));
}

export function dropTask(taskId: string): AppThunk<Undo> {
  return editTasks([taskId], () => ({ status: 'dropped' }));
}

/** Reopens a done task or restores a dropped one. */
export function reopenTask(taskId: string): AppThunk<Undo> {
  return editTasks([taskId], getReopenFields);
}

export function handOffTask(
  taskId: string,
  assigneeId: string,
): AppThunk<Undo> {
  return editTasks([taskId], () => getHandOffFields(assigneeId));
}

export function setTaskProject(
  taskId: string,
  projectId: string | null,
): AppThunk<Undo> {
  return editTasks([taskId], task => getProjectChangeFields(task, projectId));
}

/** The input that produces `reminderAt` validates that it is in the future. */
export function setTaskReminder(
  taskId: string,
  reminderAt: string | null,
): AppThunk<Undo> {
  return editTasks([taskId], () => ({ reminderAt }));
}

/** `orderedTaskIds` is the list with `taskId` at its new index. */
export function reorderTask(
  taskId: string,
  orderedTaskIds: readonly string[],
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const tasks = findTasks(getState(), orderedTaskIds);
    const sortIndexes = getReorderedSortIndexes(tasks, taskId);
    return dispatch(
      editTasks(Array.from(sortIndexes.keys()), task => ({
        sortIndex: sortIndexes.get(task.id),
      })),
    );
  };
}

/** Deletes the task permanently. */
export function deleteTask(taskId: string): AppThunk {
  return enqueueMutation({ type: 'task.delete', targetId: taskId, fields: {} });
}
