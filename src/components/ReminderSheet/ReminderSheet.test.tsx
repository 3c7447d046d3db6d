import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { buildTask } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { createServicesWithPermissions } from '../../../test/notify/createServicesWithPermissions';
import { addMinutes } from '../../../test/notify/startPhone';
import { renderComponent } from '../../../test/renderApp';
import { selectTaskById } from '../../redux/selectors';
import { Button } from '../Button/Button';
import { NotificationHost } from '../NotificationHost/NotificationHost';
import { ReminderSheet } from './ReminderSheet';

const task = buildTask({ title: 'Call plumber' });

function SheetOwner() {
  const [taskId, setTaskId] = useState<string | null>(task.id);
  return (
    <>
      <Button label="Reopen" onPress={() => setTaskId(task.id)} />
      <ReminderSheet taskId={taskId} onClose={() => setTaskId(null)} />
      <NotificationHost />
    </>
  );
}

async function renderSheet(
  services = createServicesWithPermissions('ios'),
  reminderAt: string | null = null,
) {
  const { getState } = await renderComponent(<SheetOwner />, {
    services,
    tasks: [{ ...task, reminderAt }],
  });
  return {
    services,
    getReminderAt: () => selectTaskById(getState(), task.id)?.reminderAt,
  };
}

it('sets the reminder to the chosen preset', async () => {
  const { getReminderAt } = await renderSheet();

  await fireEvent.press(screen.getByRole('radio', { name: /This evening/ }));
  await pressButton(/Set for 6:00/);

  expect(getReminderAt()).toBe(addMinutes(9 * 60));
});

it('sets the reminder to the picked day and time', async () => {
  const { getReminderAt } = await renderSheet();

  await fireEvent.changeText(screen.getByLabelText('Day'), '2027-02-01');
  await fireEvent.changeText(screen.getByLabelText('Time'), '08:15');
  await pressButton(/Set for 8:15/);

  expect(getReminderAt()).toBe(new Date(2027, 1, 1, 8, 15).toISOString());
});

it('refuses a time in the past', async () => {
  await renderSheet();

  await fireEvent.changeText(screen.getByLabelText('Time'), '08:15');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That time has passed. Pick a later one.',
  );
  expect(screen.getByRole('button', { name: /Set for/ })).toBeDisabled();
});

it('refuses a time that passed while the sheet was open', async () => {
  const { services, getReminderAt } = await renderSheet();
  services.clock.setTime(new Date(addMinutes(61)));

  await pressButton(/Set for 10:00/);

  expect(screen.getByRole('alert')).toHaveTextContent(/That time has passed/);
  expect(getReminderAt()).toBeNull();
});

it('removes the reminder, with undo', async () => {
  const { getReminderAt } = await renderSheet(undefined, addMinutes(30));

  await pressButton('Remove');
  expect(getReminderAt()).toBeNull();
  await pressButton('Undo');

  expect(getReminderAt()).toBe(addMinutes(30));
});

it('offers Open Settings when notifications are denied', async () => {
  const { services } = await renderSheet(
    createServicesWithPermissions('ios', { notifications: 'denied' }),
  );

  await pressButton('Open Settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(services.notificationPermissions.openedPages).toEqual([
    'notifications',
  ]);
});

describe('before the first permission prompt', () => {
  const renderUndetermined = () =>
    renderSheet(
      createServicesWithPermissions('android', {
        notifications: 'undetermined',
        areExactAlarmsAllowed: false,
      }),
    );

  it('explains before showing the system prompt', async () => {
    const { services } = await renderUndetermined();

    await pressButton(/Set for/);

    expect(screen.getByText('Get reminded on time')).toBeOnTheScreen();
    expect(services.notificationPermissions.promptCount).toBe(0);
  });

  it('asks for exact alarms once notifications are allowed', async () => {
    const { services } = await renderUndetermined();
    await pressButton(/Set for/);

    await pressButton('Allow notifications');
    await pressButton('Open Settings');

    expect(services.notificationPermissions.openedPages).toEqual([
      'exactAlarms',
    ]);
  });

  it('does not explain again after Not now', async () => {
    await renderUndetermined();
    await pressButton(/Set for/);
    await pressButton('Not now');

    await pressButton('Reopen');
    await pressButton(/Set for/);

    expect(screen.queryByText('Get reminded on time')).not.toBeOnTheScreen();
  });
});
