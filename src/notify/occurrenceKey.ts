import type { CalendarDate } from '../domain/calendarDate';

/** Occurrence keys and iOS triggers have a resolution of one second. */
export function toFireAtMs(instant: string): number {
  return Math.floor(Date.parse(instant) / 1000) * 1000;
}

export function getReminderKey(taskId: string, reminderAt: string): string {
  return `${taskId}:${toFireAtMs(reminderAt) / 1000}`;
}

export function getSummaryKey(date: CalendarDate): string {
  return `summary:${date}`;
}

/** A focus session is one phase, so it ends at most once. */
export function getFocusEndKey(sessionId: string): string {
  return `focus:${sessionId}`;
}
