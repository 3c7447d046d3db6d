import { buildTask, buildUser } from '../../../test/factories';
import { SimulatedPhone } from '../../../test/notify/SimulatedPhone';
import {
  addMinutes,
  buildReminderTask,
  startPhone,
} from '../../../test/notify/startPhone';
import { FakeClock, TEST_TODAY } from '../../../test/services/FakeClock';
import { restoreTimezone, setTimezone } from '../../../test/timezone';
import { updateUser } from '../../redux/thunks';

afterEach(restoreTimezone);

async function startPhoneInBerlin(
  now: string,
  summaryTime: string,
  task = buildTask(),
): Promise<SimulatedPhone> {
  setTimezone('Europe/Berlin');
  const phone = new SimulatedPhone('ios', {
    clock: new FakeClock(new Date(now)),
  });
  await phone.signIn({ user: buildUser({ summaryTime }), tasks: [task] });
  return phone;
}

it('gives each morning its projected counts while the app is killed', async () => {
  const tasks = [
    buildTask(),
    buildTask({ scheduledDate: TEST_TODAY }),
    buildTask({ scheduledDate: '2027-01-15' }),
  ];
  const phone = await startPhone('ios', { user: buildUser(), tasks });
  phone.killApp();

  await phone.advanceTo(addMinutes(48 * 60));

  expect(phone.scheduler.alerts.map(alert => alert.body)).toEqual([
    '1 task today, 1 waiting in inbox',
    '2 tasks today, 1 waiting in inbox',
  ]);
});

it('skips the summary of a date on which both counts are 0', async () => {
  const phone = await startPhone('ios', {
    user: buildUser(),
    tasks: [buildTask({ scheduledDate: '2027-01-19' })],
  });

  expect([...phone.scheduler.scheduled.keys()]).toEqual(['summary:2027-01-19']);
});

it('cancels the summaries when they are turned off', async () => {
  const phone = await startPhone('ios', {
    user: buildUser(),
    tasks: [buildTask()],
  });

  await phone.dispatch(updateUser({ summaryEnabled: false }));

  expect(phone.scheduler.scheduled.size).toBe(0);
});

it('keeps the instant of a reminder after a timezone change', async () => {
  const reminderAt = '2027-01-13T15:00:00.000Z';
  const phone = await startPhoneInBerlin(
    '2027-01-13T14:00:00Z',
    '07:30',
    buildReminderTask({ reminderAt }),
  );

  setTimezone('America/New_York');
  await phone.launchApp();
  await phone.advanceTo('2027-01-13T23:00:00Z');

  expect(phone.getAlertTimes()).toEqual([reminderAt]);
});

it('follows local time after a timezone change, once per date', async () => {
  const phone = await startPhoneInBerlin('2027-01-13T05:00:00Z', '07:30');
  await phone.advanceTo('2027-01-13T08:00:00Z');

  setTimezone('America/New_York');
  await phone.launchApp();
  await phone.advanceTo('2027-01-14T20:00:00Z');

  expect(phone.getAlertTimes()).toEqual([
    '2027-01-13T06:30:00.000Z',
    '2027-01-14T12:30:00.000Z',
  ]);
});

it.each([
  ['skipped', '2027-03-27T20:00:00Z', '2027-03-28T01:30:00.000Z'],
  ['repeated', '2027-10-30T20:00:00Z', '2027-10-31T00:30:00.000Z'],
])(
  'sends one summary when its time is in a %s daylight-saving hour',
  async (_case, evening, expectedTime) => {
    const phone = await startPhoneInBerlin(evening, '02:30');

    for (let minute = 15; minute <= 12 * 60; minute += 15) {
      await phone.advanceTo(Date.parse(evening) + minute * 60_000);
      await phone.launchApp();
    }

    expect(phone.getAlertTimes()).toEqual([expectedTime]);
  },
);

it('keeps the local time when the summary is pushed early for another timezone', async () => {
  const phone = await startPhoneInBerlin('2027-01-13T01:30:00Z', '07:30');

  await phone.receivePayload({
    type: 'alert',
    ...phone.scheduler.scheduled.get('summary:2027-01-13'),
  });
  await phone.advanceTo('2027-01-13T12:00:00Z');

  expect(phone.getAlertTimes()).toEqual(['2027-01-13T06:30:00.000Z']);
});
