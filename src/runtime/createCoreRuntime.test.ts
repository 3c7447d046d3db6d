import { buildErrorResponse } from '../../dev/InMemoryServer';
import { buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import { loseMessage } from '../../test/services/FakeNetwork';
import {
  restartCoreRuntime,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import { listServerTitles, listVisibleTitles } from '../../test/syncQueries';
import {
  selectAppearance,
  selectIsOffline,
  selectToday,
} from '../redux/selectors';
import { createTask, setAppearance } from '../redux/thunks';
import { createCoreRuntime } from './createCoreRuntime';

it("shows another device's change without a request from the user", async () => {
  const device = await startCoreRuntime();

  device.server.seedEntities({ tasks: [buildTask({ title: 'Remote' })] });
  await flushPromises();

  expect(listVisibleTitles(device)).toEqual(['Remote']);
});

it('sends offline edits when the network reconnects', async () => {
  const { dispatch, server, services } = await startCoreRuntime();
  services.network.setConnected(false);
  dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  services.network.setConnected(true);
  await flushPromises();

  expect(listServerTitles(server)).toEqual(['Buy paint']);
});

it('syncs when asked to before storage has loaded', async () => {
  const { runtime, services } = await startCoreRuntime();
  runtime.stop();

  expect(
    await createCoreRuntime(createFakeCoreServices(services)).syncNow(),
  ).toBe(true);
});

describe('the offline status', () => {
  it('is set as soon as the network disconnects', async () => {
    const { getState, services } = await startCoreRuntime();

    services.network.setConnected(false);

    expect(selectIsOffline(getState())).toBe(true);
  });

  it('is set when the server fails', async () => {
    const { getState, runtime, server } = await startCoreRuntime();
    server.addRoute('GET', '/sync', () =>
      buildErrorResponse(503, 'serviceUnavailable'),
    );

    await runtime.syncNow();

    expect(selectIsOffline(getState())).toBe(true);
  });

  it('is cleared by a successful retry', async () => {
    const { getState, runtime, services } = await startCoreRuntime();
    services.network.beforeRequest = loseMessage;
    await runtime.syncNow();
    services.network.beforeRequest = null;

    services.clock.advanceBy(1_000);
    await flushPromises();

    expect(selectIsOffline(getState())).toBe(false);
  });
});

describe('the date', () => {
  it.each([
    [new Date(2027, 0, 13, 23, 59, 59), '2027-01-13'],
    [new Date(2027, 0, 14), '2027-01-14'],
    [new Date(2027, 0, 15), '2027-01-15'],
  ])('at %s is %s', async (time, expected) => {
    const { getState, services } = await startCoreRuntime();

    services.clock.advanceTo(time);

    expect(selectToday(getState())).toBe(expected);
  });

  it('is updated on foreground after a suspension', async () => {
    const { getState, services } = await startCoreRuntime();
    services.clock.setTime(new Date(2027, 0, 20, 8));

    services.appState.setForeground(true);

    expect(selectToday(getState())).toBe('2027-01-20');
  });
});

describe('a restart', () => {
  it('keeps the appearance', async () => {
    const device = await startCoreRuntime();
    device.dispatch(setAppearance('dark'));
    await flushPromises();

    const { getState } = await restartCoreRuntime(device);

    expect(selectAppearance(getState())).toBe('dark');
  });

  it.each(['Buy pa', ''])('keeps the last text of a draft, %j', async text => {
    const device = await startCoreRuntime();
    device.runtime.drafts.setText('inbox', 'Buy');
    device.runtime.drafts.setText('inbox', text);
    await flushPromises();

    const { runtime } = await restartCoreRuntime(device);

    expect(runtime.drafts.getText('inbox')).toBe(text);
  });
});

it('notifies no store subscriber of a keystroke in a draft', async () => {
  const { runtime } = await startCoreRuntime();
  const listener = jest.fn();
  runtime.store.subscribe(listener);

  runtime.drafts.setText('inbox', 'B');
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
