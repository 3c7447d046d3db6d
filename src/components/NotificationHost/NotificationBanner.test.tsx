import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import { addMinutes, buildReminderTask } from '../../../test/notify/startPhone';
import { actAndFlush, renderComponent } from '../../../test/renderApp';
import { completeTask } from '../../redux/thunks';
import { NotificationHost } from './NotificationHost';

const task = buildReminderTask();

async function fireReminders({ tasks = [task], isForeground = true } = {}) {
  const app = await renderComponent(<NotificationHost />, { tasks });
  await actAndFlush(() => app.services.appState.setForeground(isForeground));
  await actAndFlush(() =>
    app.services.clock.advanceTo(new Date(addMinutes(30))),
  );
  return app;
}

it('shows a reminder that fires in the foreground', async () => {
  await fireReminders();

  expect(
    screen.getByRole('button', { name: /Call plumber/ }),
  ).toBeOnTheScreen();
});

it('leaves a reminder that fires in the background to the system', async () => {
  await fireReminders({ isForeground: false });

  expect(screen.queryByText('Call plumber')).not.toBeOnTheScreen();
});

it.each([
  ['Done', { status: 'done' }],
  ['In 10 min', { reminderAt: addMinutes(40) }],
  ['Tomorrow', { reminderAt: addMinutes(30 + 24 * 60) }],
])('applies %s to the task', async (name, expectedFields) => {
  const { server } = await fireReminders();

  await pressButton(name);

  expect(server.database.tasks.get(task.id)).toMatchObject(expectedFields);
});

it('disappears when the task is completed on another screen', async () => {
  const { dispatch } = await fireReminders();

  await actAndFlush(() => dispatch(completeTask(task.id)));

  expect(screen.queryByText('Call plumber')).not.toBeOnTheScreen();
});

it('shows the next of two reminders when the first is dismissed', async () => {
  await fireReminders({
    tasks: [task, buildReminderTask({ title: 'Buy paint' })],
  });
  expect(screen.getByText('1 more waiting')).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(
    screen.getByRole('button', { name: /Call plumber/ }),
  ).toBeOnTheScreen();
});
