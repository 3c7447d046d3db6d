import type { Task, TaskFields } from '../../src/services/generated';
import { buildTask, buildUser } from '../factories';
import { flushPromises } from '../flushPromises';
import { TEST_NOW } from '../services/FakeClock';
import type { Seed } from '../startCoreRuntime';
import { SimulatedPhone, type PhonePlatform } from './SimulatedPhone';

export const PHONE_PLATFORMS: PhonePlatform[] = ['ios', 'android'];

/** Returns the ISO 8601 instant that is `minuteCount` minutes after TEST_NOW. */
export function addMinutes(minuteCount: number): string {
  return new Date(TEST_NOW.getTime() + minuteCount * 60_000).toISOString();
}

/** A task named "Call plumber" with a reminder 30 minutes after TEST_NOW. */
export function buildReminderTask(overrides: Partial<Task> = {}): Task {
  return buildTask({
    title: 'Call plumber',
    reminderAt: addMinutes(30),
    ...overrides,
  });
}

/** Starts a signed-in phone. The morning summary is off unless `seed.user` turns it on. */
export async function startPhone(
  platform: PhonePlatform,
  seed: Seed = {},
): Promise<SimulatedPhone> {
  const phone = new SimulatedPhone(platform);
  await phone.signIn({ user: buildUser({ summaryEnabled: false }), ...seed });
  return phone;
}

export async function editTaskRemotely(
  phone: SimulatedPhone,
  task: Task,
  fields: TaskFields,
): Promise<void> {
  phone.services.server.applyRemoteMutation(buildUser(), {
    type: 'task.update',
    targetId: task.id,
    fields,
  });
  await flushPromises();
}
