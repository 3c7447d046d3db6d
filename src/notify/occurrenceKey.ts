import type { CalendarDate } from '../domain/calendarDate';

/** Occurrence keys and iOS triggers have a resolution of one second. */
export function toFireAtMs(instant: string): number {
  return Math.floor(Date.parse(instant) / 1000) * 1000;
}

/** The id alone would suppress a second reminder on the same task. */
export function getOccurrenceKey(
  notificationId: string,
  instant: string,
): string {
  return `${notificationId}:${toFireAtMs(instant) / 1000}`;
}

export function getSummaryKey(date: CalendarDate): string {
  return `summary:${date}`;
}

export function getFocusEndId(sessionId: string): string {
  return `focus:${sessionId}`;
}
