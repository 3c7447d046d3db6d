import { buildUser } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import {
  restartCoreRuntime,
  startCoreRuntime,
} from '../../test/startCoreRuntime';

it('writes the locale of a newly signed-in device', async () => {
  const { server, user } = await startCoreRuntime({
    user: buildUser({ locale: 'de' }),
  });

  expect(server.database.users.get(user.id)?.locale).toBe('en-US');
});

it('writes a timezone that changed in the background', async () => {
  const { server, services, user } = await startCoreRuntime();
  services.deviceLocale.timezone = 'Asia/Thimphu';

  services.appState.setForeground(true);
  await flushPromises();

  expect(server.database.users.get(user.id)?.timezone).toBe('Asia/Thimphu');
});

it('leaves a timezone that another device wrote', async () => {
  const device = await startCoreRuntime();
  const { server, user } = device;
  server.applyRemoteMutation(user, {
    type: 'user.update',
    targetId: user.id,
    fields: { timezone: 'Asia/Thimphu' },
  });
  await flushPromises();

  await restartCoreRuntime(device);

  expect(server.database.users.get(user.id)?.timezone).toBe('Asia/Thimphu');
});
