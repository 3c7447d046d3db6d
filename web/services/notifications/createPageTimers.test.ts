import type { PlannedNotification } from '../../../src/notify/Scheduler';
import { createPageTimers } from './createPageTimers';

const DAY_MS = 24 * 60 * 60 * 1000;

async function scheduleIn(delayMs: number) {
  const onDue = jest.fn();
  const timers = createPageTimers(onDue);
  const notification: PlannedNotification = {
    kind: 'reminder',
    notificationId: 'task-1',
    occurrenceKey: 'task-1:1',
    title: 'Call plumber',
    body: '',
    taskId: 'task-1',
    fireAtMs: Date.now() + delayMs,
  };
  await timers.schedule(notification);
  return { timers, onDue, notification };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fires on time beyond the 24.8 days that setTimeout supports', async () => {
  const { onDue, notification } = await scheduleIn(30 * DAY_MS);

  jest.advanceTimersByTime(30 * DAY_MS - 1);
  expect(onDue).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(onDue.mock.calls).toEqual([[notification]]);
});

it('replaces the timer that has the same notification id', async () => {
  const { timers, onDue, notification } = await scheduleIn(1000);
  const replacement = { ...notification, title: 'Call electrician' };

  await timers.schedule(replacement);
  jest.advanceTimersByTime(1000);

  expect(onDue.mock.calls).toEqual([[replacement]]);
});

it('drops a timer that system sleep delayed', async () => {
  const { onDue } = await scheduleIn(1000);

  jest.setSystemTime(Date.now() + DAY_MS);
  jest.advanceTimersByTime(1000);

  expect(onDue).not.toHaveBeenCalled();
});
