import type { Task } from '../services/generated';
import type { CalendarDate } from './calendarDate';
import { getHorizon, type Horizon, type HorizonBoundaries } from './horizon';
import { listScheduleOptions } from './scheduleOptions';
import { compareByScheduledDate, compareBySortIndex } from './taskOrder';

export const COLUMN_IDS = ['today', 'tomorrow', 'nextWeek', 'someday'] as const;
const HEADING_IDS = ['laterThisWeek', 'nextWeek', 'dated'] as const;

export type ColumnId = (typeof COLUMN_IDS)[number];
export type HeadingId = (typeof HEADING_IDS)[number];

export function isHeadingId(rowKey: string): rowKey is HeadingId {
  return HEADING_IDS.some(headingId => headingId === rowKey);
}

/** Returns null for a task that is not scheduled. Next week holds every date after tomorrow. */
export function getColumnId(
  task: Task,
  boundaries: HorizonBoundaries,
): ColumnId | null {
  if (task.status !== 'scheduled') {
    return null;
  }
  const horizon = getHorizon(task.scheduledDate, boundaries);
  return isHeadingId(horizon) ? 'nextWeek' : horizon;
}

/** Returns the date that a move to the column sets. Null means Someday. */
export function getColumnDate(
  columnId: ColumnId,
  today: CalendarDate,
): CalendarDate | null {
  const options = listScheduleOptions(today, null);
  return options.find(option => option.id === columnId)?.date ?? null;
}

/** Returns the ids of `columnTasks` in display order, with a `HeadingId` before each section of Next week. */
export function listRowKeys(
  columnId: ColumnId,
  columnTasks: readonly Task[],
  boundaries: HorizonBoundaries,
): string[] {
  if (columnId !== 'nextWeek') {
    return [...columnTasks].sort(compareBySortIndex).map(task => task.id);
  }
  const rowKeys: string[] = [];
  let previousHorizon: Horizon | null = null;
  for (const task of [...columnTasks].sort(compareByScheduledDate)) {
    const horizon = getHorizon(task.scheduledDate, boundaries);
    if (horizon !== previousHorizon) {
      rowKeys.push(horizon);
    }
    rowKeys.push(task.id);
    previousHorizon = horizon;
  }
  return rowKeys;
}
