// Each function returns the fields that one user action sets, and no others: the server
// merges per field, so an extra field would overwrite an edit from another device.

import type { Task, TaskFields } from '../services/generated';
import { type CalendarDate, toCalendarDate, toLocalDate } from './calendarDate';
import { toClockTime } from './reminderTimes';
import { isCarriedOver } from './taskRules';

/** Returns the reminder at the same wall-clock time on `date`, or null if it does not move. */
function moveReminder(
  task: Task,
  date: CalendarDate | null,
  nowMs: number,
): string | null {
  if (task.reminderAt === null || date === null) {
    return null;
  }
  const today = toCalendarDate(nowMs);
  const reminderDate = toCalendarDate(task.reminderAt);
  const isOnPreviousDate =
    reminderDate === task.scheduledDate ||
    (reminderDate === today && isCarriedOver(task, today));
  if (!isOnPreviousDate || reminderDate === date) {
    return null;
  }
  const moved = toLocalDate(date, toClockTime(task.reminderAt));
  return moved.getTime() > nowMs ? moved.toISOString() : null;
}

/** A null `date` means Someday. */
export function getScheduleFields(
  task: Task,
  date: CalendarDate | null,
  nowMs: number,
): TaskFields {
  const reminderAt = moveReminder(task, date, nowMs);
  return {
    scheduledDate: date,
    ...(task.status !== 'scheduled' && { status: 'scheduled' }),
    ...(reminderAt !== null && { reminderAt }),
  };
}

/** A done or dropped task returns to its date, or to the Inbox if it has none. */
export function getReopenFields(task: Task): TaskFields {
  return { status: task.scheduledDate === null ? 'inbox' : 'scheduled' };
}

export function getHandOffFields(assigneeId: string): TaskFields {
  return { assigneeId, status: 'inbox', scheduledDate: null };
}

export function getProjectChangeFields(
  task: Task,
  projectId: string | null,
): TaskFields {
  const leavesProject = task.projectId !== null && task.projectId !== projectId;
  return leavesProject ? { projectId, assigneeId: null } : { projectId };
}
