import type { PlannedNotification, ReminderAction } from './Scheduler';

/** A pressed button whose edit is not in the mutation queue yet. */
export interface QueuedReminderAction {
  action: ReminderAction;
  taskId: string;
  occurrenceKey: string;
  pressedAtMs: number;
}

/** What one sign-in on one device has scheduled and delivered. It survives restarts. */
export interface DeliveryLog {
  deviceId: string;
  signedInAtMs: number;
  /** What the scheduler held after the last reconciliation. */
  scheduled: PlannedNotification[];
  /** When each occurrence key was first seen as delivered. */
  deliveredAtMsByKey: Record<string, number>;
  queuedActions: QueuedReminderAction[];
}

/** Exceeds the 24 hours of a late reminder plus the largest timezone change. */
const RETENTION_MS = 72 * 60 * 60 * 1000;

export function createDeliveryLog(
  deviceId: string,
  nowMs: number,
): DeliveryLog {
  return {
    deviceId,
    signedInAtMs: nowMs,
    scheduled: [],
    deliveredAtMsByKey: {},
    queuedActions: [],
  };
}

export function isDelivered(
  log: DeliveryLog,
  notification: { occurrenceKey: string },
): boolean {
  return notification.occurrenceKey in log.deliveredAtMsByKey;
}

/** Adds the new `occurrenceKeys` last and removes expired ones. */
export function addDeliveredKeys(
  log: DeliveryLog,
  occurrenceKeys: string[],
  nowMs: number,
): DeliveryLog {
  const deliveredAtMsByKey = Object.fromEntries(
    Object.entries(log.deliveredAtMsByKey).filter(
      ([, deliveredAtMs]) => nowMs - deliveredAtMs < RETENTION_MS,
    ),
  );
  for (const key of occurrenceKeys) {
    deliveredAtMsByKey[key] ??= nowMs;
  }
  return { ...log, deliveredAtMsByKey };
}
