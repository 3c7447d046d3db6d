import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories';
import { createServicesWithPermissions } from '../../../test/notify/createServicesWithPermissions';
import { actAndFlush, renderComponent } from '../../../test/renderApp';
import { SummaryPermissionCard } from './SummaryPermissionCard';

const createServices = () =>
  createServicesWithPermissions('ios', { notifications: 'undetermined' });

it('shows the system prompt and then disappears', async () => {
  const { services } = await renderComponent(<SummaryPermissionCard />, {
    services: createServices(),
  });

  await fireEvent.press(
    screen.getByRole('button', { name: 'Allow notifications' }),
  );
  await actAndFlush();

  expect(services.notificationPermissions.promptCount).toBe(1);
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('is hidden while the summary is off', async () => {
  await renderComponent(<SummaryPermissionCard />, {
    services: createServices(),
    user: buildUser({ summaryEnabled: false }),
  });

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
