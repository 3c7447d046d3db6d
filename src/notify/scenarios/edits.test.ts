import {
  buildOtherUser,
  buildSharedProject,
  buildUser,
  OTHER_USER_ID,
} from '../../../test/factories';
import { flushPromises } from '../../../test/flushPromises';
import {
  addMinutes,
  buildReminderTask,
  startPhone,
} from '../../../test/notify/startPhone';
import type { MutationInput } from '../../domain/mutation';
import { setTaskReminder, updateTask } from '../../redux/thunks';

const project = buildSharedProject(buildUser(), [buildOtherUser()], {
  name: 'Home',
});
const task = buildReminderTask({ projectId: project.id });
const seed = { users: [buildOtherUser()], projects: [project], tasks: [task] };

it('alerts for a second reminder on a task whose first has fired', async () => {
  const phone = await startPhone('ios', seed);
  await phone.advanceTo(addMinutes(35));

  await phone.dispatch(setTaskReminder(task.id, addMinutes(60)));
  await phone.advanceTo(addMinutes(90));

  expect(phone.getAlertTimes()).toEqual([addMinutes(30), addMinutes(60)]);
});

it('alerts once, at the original time, for a reminder that was moved and moved back', async () => {
  const phone = await startPhone('ios', seed);

  await phone.dispatch(setTaskReminder(task.id, addMinutes(60)));
  await phone.dispatch(setTaskReminder(task.id, addMinutes(30)));
  await phone.advanceTo(addMinutes(90));

  expect(phone.getAlertTimes()).toEqual([addMinutes(30)]);
});

describe.each<[string, MutationInput]>([
  [
    'completed',
    { type: 'task.update', targetId: task.id, fields: { status: 'done' } },
  ],
  [
    'dropped',
    { type: 'task.update', targetId: task.id, fields: { status: 'dropped' } },
  ],
  ['deleted', { type: 'task.delete', targetId: task.id, fields: {} }],
  [
    'handed off',
    {
      type: 'task.update',
      targetId: task.id,
      fields: { assigneeId: OTHER_USER_ID },
    },
  ],
])('a task that is %s on another device', (_change, mutation) => {
  it('has its pending reminder cancelled', async () => {
    const phone = await startPhone('ios', seed);

    phone.services.server.applyRemoteMutation(buildUser(), mutation);
    await flushPromises();

    expect(phone.scheduler.calls).toEqual([
      `schedule ${task.id}`,
      `cancelScheduled ${task.id}`,
    ]);
  });

  it('has its delivered reminder removed', async () => {
    const phone = await startPhone('ios', seed);
    await phone.advanceTo(addMinutes(35));

    phone.services.server.applyRemoteMutation(buildUser(), mutation);
    await flushPromises();

    expect(phone.scheduler.calls).toEqual([
      `schedule ${task.id}`,
      `removeDisplayed ${task.id}`,
    ]);
  });
});

it('changes the pending text when the title is edited', async () => {
  const phone = await startPhone('ios', seed);

  await phone.dispatch(updateTask(task.id, { title: 'Call electrician' }));
  await phone.advanceTo(addMinutes(35));

  expect(phone.scheduler.alerts).toMatchObject([
    { title: 'Call electrician', body: 'Home' },
  ]);
});

it('does not alert again when the title is edited after the reminder fired', async () => {
  const phone = await startPhone('ios', seed);
  await phone.advanceTo(addMinutes(35));

  await phone.dispatch(updateTask(task.id, { title: 'Call electrician' }));

  expect(phone.getAlertTitles()).toEqual(['Call plumber']);
});

it('makes no scheduler call for an edit that changes no notification', async () => {
  const phone = await startPhone('ios', seed);

  await phone.dispatch(updateTask(task.id, { notes: 'The tap drips.' }));

  expect(phone.scheduler.calls).toEqual([`schedule ${task.id}`]);
});

it('alerts for each of several reminders in the same minute', async () => {
  const titles = ['Call plumber', 'Buy paint', 'Book train'];
  const phone = await startPhone('ios', {
    tasks: titles.map(title => buildReminderTask({ title })),
  });

  await phone.advanceTo(addMinutes(31));

  expect(phone.getAlertTitles()).toEqual(titles);
});

it('does not fire a reminder early that is ten years ahead', async () => {
  const reminderAt = '2037-01-13T09:00:00.000Z';
  const phone = await startPhone('ios', {
    tasks: [buildReminderTask({ reminderAt })],
  });

  await phone.advanceTo('2036-01-01T00:00:00.000Z');
  await phone.advanceTo('2037-02-01T00:00:00.000Z');

  expect(phone.getAlertTimes()).toEqual([reminderAt]);
});

it('schedules the other reminders when the scheduler rejects one', async () => {
  const phone = await startPhone('ios');
  const tasks = [
    buildReminderTask(),
    buildReminderTask({ title: 'Buy paint', reminderAt: addMinutes(40) }),
  ];
  jest
    .spyOn(phone.scheduler, 'schedule')
    .mockRejectedValueOnce(new Error('timestamp is in the past'));

  phone.services.server.seedEntities({ tasks });
  await flushPromises();

  expect(phone.scheduler.calls[0]).toBe(`schedule ${tasks[1]?.id}`);
});
