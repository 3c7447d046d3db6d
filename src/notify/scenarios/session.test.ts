import { buildUser } from '../../../test/factories';
import { buildReminderAlert } from '../../../test/notify/FakePushBackup';
import type { SimulatedPhone } from '../../../test/notify/SimulatedPhone';
import {
  addMinutes,
  buildReminderTask,
  startPhone,
} from '../../../test/notify/startPhone';
import { signOut, syncNow } from '../../redux/thunks';

const task = buildReminderTask();
const seed = { user: buildUser(), tasks: [task] };

const getRegistrations = (phone: SimulatedPhone) =>
  phone.services.server.requests
    .filter(request => request.method === 'PUT')
    .map(request => request.body);

/** Deleting the account on another device has the same effect: the next request gets a 401. */
function expireSession(phone: SimulatedPhone): Promise<unknown> {
  phone.services.server.revokeSessions();
  return phone.dispatch(syncNow());
}

describe.each([
  ['a sign-out', (phone: SimulatedPhone) => phone.dispatch(signOut())],
  ['a 401 or account deletion', expireSession],
])('after %s', (_case, endSession) => {
  it('fires nothing that was scheduled', async () => {
    const phone = await startPhone('android', seed);

    await endSession(phone);
    await phone.advanceTo(addMinutes(48 * 60));

    expect(phone.scheduler.alerts).toEqual([]);
  });

  it('discards a push that was in transit', async () => {
    const phone = await startPhone('android', seed);
    await endSession(phone);

    await phone.receiveAlert(buildReminderAlert(task));

    expect(phone.scheduler.alerts).toEqual([]);
  });

  it('removes delivered notifications and the push registration', async () => {
    const phone = await startPhone('android', seed);
    await phone.advanceTo(addMinutes(31));

    await endSession(phone);

    expect(phone.scheduler.displayed.size).toBe(0);
    expect(phone.services.pushClient.isRegistered).toBe(false);
  });
});

it('keeps the schedule when the keychain is unreadable in a background launch', async () => {
  const phone = await startPhone('ios', { tasks: [task] });
  phone.killApp();
  jest
    .spyOn(phone.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('The device is locked'));

  await phone.receivePayload({ type: 'sync' });

  expect([...phone.scheduler.scheduled.keys()]).toEqual([task.id]);
});

it('gives the push subscription to the server at sign-in', async () => {
  const phone = await startPhone('android');

  expect(getRegistrations(phone)).toEqual([
    {
      platform: 'android',
      push: expect.objectContaining({
        endpoint: 'https://push.sunup.example/device',
      }),
    },
  ]);
});

it('registers after reconnecting when the app started offline', async () => {
  const phone = await startPhone('android');
  phone.killApp();
  await phone.setConnected(false);
  await phone.launchApp();

  await phone.setConnected(true);

  expect(getRegistrations(phone)).toHaveLength(2);
});

it('withdraws the subscription when the distributor is gone', async () => {
  const phone = await startPhone('android');
  phone.killApp();
  phone.services.pushClient.registration = { status: 'noDistributor' };

  await phone.launchApp();

  expect(getRegistrations(phone).at(-1)).toEqual({
    platform: 'android',
    push: null,
  });
});
