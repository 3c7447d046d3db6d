import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_USER_ID } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { createServicesWithPermissions } from '../../../test/notify/createServicesWithPermissions';
import { addMinutes, buildReminderTask } from '../../../test/notify/startPhone';
import { actAndFlush, renderApp } from '../../../test/renderApp';

const path = 'settings/reminders';

it('says that reminders are ready when every check passes', async () => {
  await renderApp({ path });

  expect(screen.getByText('Reminders are ready')).toBeOnTheScreen();
});

it.each([
  ['Notifications are off', { notifications: 'denied' }, 'notifications'],
  ['Reminders are turned off', { isChannelEnabled: false }, 'channel'],
  ['Reminders are silent', { isSoundEnabled: false }, 'channel'],
  ['Reminders may be late', { areExactAlarmsAllowed: false }, 'exactAlarms'],
  [
    'Battery saving may delay reminders',
    { isBatteryUnrestricted: false },
    'battery',
  ],
] as const)(
  'says "%s" and opens the setting that fixes it',
  async (title, permissions, expectedPage) => {
    const { services } = await renderApp({
      path,
      services: createServicesWithPermissions('android', permissions),
    });

    await pressButton('Open Settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(services.notificationPermissions.openedPages).toEqual([
      expectedPage,
    ]);
  },
);

it('checks again on return from the system settings', async () => {
  const services = createServicesWithPermissions('android', {
    areExactAlarmsAllowed: false,
  });
  await renderApp({ path, services });

  services.notificationPermissions.state.areExactAlarmsAllowed = true;
  await actAndFlush(() => services.appState.setForeground(true));

  expect(screen.getByText('Reminders are ready')).toBeOnTheScreen();
});

it('points to the site settings in a browser that blocks notifications', async () => {
  await renderApp({
    path,
    services: createServicesWithPermissions('web', { notifications: 'denied' }),
  });

  expect(
    screen.getByText(/your browser’s settings for this site/),
  ).toBeOnTheScreen();
});

it('says that backup delivery is unavailable without a distributor', async () => {
  const services = createServicesWithPermissions('android');
  services.pushClient.registration = { status: 'noDistributor' };

  await renderApp({ path, services });

  expect(
    screen.getByRole('link', { name: /Unavailable without a UnifiedPush app/ }),
  ).toBeOnTheScreen();
});

it('lists the rest of a long schedule on request', async () => {
  const tasks = [1, 2, 3, 4, 5, 6].map(index =>
    buildReminderTask({
      title: `Errand ${index}`,
      reminderAt: addMinutes(index),
    }),
  );
  await renderApp({ path, tasks });

  await pressButton('Show 2 more');

  expect(
    screen.getByRole('button', { name: /Errand 6.*9:06/ }),
  ).toBeOnTheScreen();
});

it('sends a test reminder through the scheduler', async () => {
  const { services } = await renderApp({ path });

  await pressButton('Send a test reminder');
  await actAndFlush(() => services.appState.setForeground(true));
  await actAndFlush(() => services.clock.advanceBy(5000));

  expect(services.scheduler.alerts).toMatchObject([{ title: 'Test reminder' }]);
});

describe('the Reminders section of Settings', () => {
  it('counts the failed checks and opens Reminder check', async () => {
    await renderApp({
      path: 'settings',
      services: createServicesWithPermissions('android', {
        areExactAlarmsAllowed: false,
      }),
    });

    await pressButton(/Reminder check.*1 to fix/);

    expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
  });

  it('saves the summary time', async () => {
    const { server } = await renderApp({ path: 'settings' });
    await pressButton(/Morning summary.*7:30/);

    await fireEvent.changeText(screen.getByLabelText('Time'), '06:45');
    await actAndFlush();

    expect(server.database.users.get(TEST_USER_ID)?.summaryTime).toBe('06:45');
  });

  it('turns the summary off', async () => {
    const { server } = await renderApp({ path: 'settings' });
    await pressButton(/Morning summary/);

    await fireEvent(
      screen.getByLabelText('Send every morning'),
      'valueChange',
      false,
    );
    await actAndFlush();

    expect(server.database.users.get(TEST_USER_ID)?.summaryEnabled).toBe(false);
  });
});
