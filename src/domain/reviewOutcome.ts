import type { Task } from '../services/generated';
import type { CalendarDate } from './calendarDate';
import { getResponsibleUserId, isInboxTask, isTodayTask } from './taskRules';

export type ReviewOutcome =
  'today' | 'later' | 'handedOff' | 'dropped' | 'done';

/** Returns where a task from the Inbox of `userId` went, or null if it is still there. */
export function getReviewOutcome(
  task: Task,
  userId: string | null,
  today: CalendarDate,
): ReviewOutcome | null {
  if (getResponsibleUserId(task) !== userId) {
    return 'handedOff';
  }
  if (task.status === 'done' || task.status === 'dropped') {
    return task.status;
  }
  if (isInboxTask(task)) {
    return null;
  }
  return isTodayTask(task, today) ? 'today' : 'later';
}

export function countReviewOutcomes(
  tasks: readonly Task[],
  userId: string | null,
  today: CalendarDate,
): Record<ReviewOutcome, number> {
  const counts = { today: 0, later: 0, handedOff: 0, dropped: 0, done: 0 };
  for (const task of tasks) {
    const outcome = getReviewOutcome(task, userId, today);
    if (outcome) {
      counts[outcome] += 1;
    }
  }
  return counts;
}
