import type { NotificationContent } from './Scheduler';

/** Returns the link path that a tap on `notification` opens. */
export function getNotificationPath(
  { kind, taskId }: NotificationContent,
  inboxCount: number,
): string {
  switch (kind) {
    case 'reminder':
    case 'handOff':
      return `tasks/${taskId}`;
    case 'summary':
      return inboxCount > 0 ? 'review' : 'today';
    case 'focusEnd':
      return 'focus';
    case 'projectDeleted':
      return 'projects';
    case 'test':
      return 'settings/reminders';
  }
}
