import { isDelivered } from './DeliveryLog';
import { isApplicable, isSuperseded } from './isApplicable';
import {
  listDueNotifications,
  requiresSync,
  shouldPresentNow,
} from './listDueNotifications';
import type { NotificationState } from './NotificationState';
import { planNotifications } from './planNotifications';
import type { SystemState } from './readSystemState';
import type { NotificationContent, PlannedNotification } from './Scheduler';

export interface ScheduleDiff {
  planned: PlannedNotification[];
  toCancel: PlannedNotification[];
  toRemove: NotificationContent[];
  toSchedule: PlannedNotification[];
  toPresent: PlannedNotification[];
  /** Already scheduled, or due and waiting for the scheduler, a sync or the foreground. */
  toKeep: PlannedNotification[];
  /** True if a removal or a late notification is waiting for a sync. */
  needsSync: boolean;
}

function isSameNotification(
  first: PlannedNotification,
  second: PlannedNotification | undefined,
): boolean {
  return (
    first.fireAtMs === second?.fireAtMs &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** @param shouldRecreate Schedules every future notification again, even an unchanged one. */
export function diffSchedule(
  state: NotificationState,
  system: SystemState,
  shouldRecreate: boolean,
): ScheduleDiff {
  const { log, scheduledByKey, displayed, nowMs } = system;
  const planned = planNotifications(state, nowMs).filter(
    entry => !isDelivered(log, entry),
  );
  const isUnchanged = (entry: PlannedNotification) =>
    !shouldRecreate &&
    isSameNotification(entry, scheduledByKey.get(entry.occurrenceKey));

  // A summary that moved to a later time keeps its key, and is no longer due.
  const plannedKeys = new Set(planned.map(entry => entry.occurrenceKey));
  const due = listDueNotifications(state, system).filter(
    entry => !plannedKeys.has(entry.occurrenceKey),
  );
  const loggedKeys = new Set(log.scheduled.map(entry => entry.occurrenceKey));
  const waiting = due.filter(
    entry =>
      loggedKeys.has(entry.occurrenceKey) &&
      !shouldPresentNow(entry, state, system),
  );
  const expectedKeys = new Set([
    ...plannedKeys,
    ...waiting.map(entry => entry.occurrenceKey),
  ]);
  const mismatched = displayed.filter(
    entry => !isApplicable(entry, state, nowMs),
  );
  const toRemove = mismatched.filter(entry =>
    isSuperseded(entry, state, system),
  );

  return {
    planned,
    toCancel: [...scheduledByKey.values()].filter(
      entry => entry.kind !== 'test' && !expectedKeys.has(entry.occurrenceKey),
    ),
    toRemove,
    toSchedule: planned.filter(entry => !isUnchanged(entry)),
    toPresent: due.filter(entry => shouldPresentNow(entry, state, system)),
    toKeep: [...waiting, ...planned.filter(isUnchanged)],
    needsSync:
      toRemove.length < mismatched.length ||
      due.some(entry => requiresSync(entry, state, nowMs)),
  };
}
