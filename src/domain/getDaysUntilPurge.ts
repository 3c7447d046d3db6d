const RETENTION_DAYS = 30;
const MS_PER_DAY = 86_400_000;

/** The server purges periodically, so a task that is overdue for it still shows one day. */
export function getDaysUntilPurge(droppedAt: string, nowMs: number): number {
  const elapsedDays = Math.floor(
    Math.max(0, nowMs - Date.parse(droppedAt)) / MS_PER_DAY,
  );
  return Math.max(1, RETENTION_DAYS - elapsedDays);
}
