import { AppRegistry } from 'react-native';
import { flushPromises } from '../../../test/flushPromises';
import type { PushRegistration } from '../specs/NativePush';
import { createApnsClient } from './createApnsClient';
import { createUnifiedPushClient } from './createUnifiedPushClient';

const config = { vapidPublicKey: 'vapid-key', apnsAvailable: true };
const createListener = () => ({
  onPayload: jest.fn(),
  onRegistrationChanged: jest.fn(),
});
const createPushModule = (registration: PushRegistration = {}) => ({
  isAvailable: async () => Object.keys(registration).length > 0,
  registerDevice: jest.fn(async () => registration),
  unregisterDevice: jest.fn(),
  onRegistrationChanged: jest.fn(),
});

afterEach(() => jest.restoreAllMocks());

describe('createApnsClient', () => {
  const apns = { token: 'ab12', sandbox: true, encryptionKey: 'a2V5' };
  const occurrenceKeys = { setKnownKeys: jest.fn(), getPushedKeys: jest.fn() };
  const backgroundSync = {
    getPendingRequestIds: async () => ['request-1'],
    completeRequest: jest.fn(),
    onSyncRequested: jest.fn(),
  };
  const createClient = () =>
    createApnsClient(
      createPushModule({ apns }),
      occurrenceKeys,
      backgroundSync,
    );

  it('returns the token and the encryption key', async () => {
    expect(await createClient().register(config, 'device-1')).toEqual({
      status: 'ready',
      subscription: { transport: 'apns', ...apns },
    });
  });

  it('is unavailable when the server has no APNs key', async () => {
    expect(
      await createClient().register(
        { ...config, apnsAvailable: false },
        'device-1',
      ),
    ).toEqual({ status: 'unavailable' });
  });

  it('syncs for a request that launched the app, and completes it', async () => {
    const listener = createListener();

    createClient().subscribe(listener);
    await flushPromises();

    expect(listener.onPayload.mock.calls).toEqual([[{ type: 'sync' }]]);
    expect(backgroundSync.completeRequest.mock.calls).toEqual([
      ['request-1', true],
    ]);
  });
});

describe('createUnifiedPushClient', () => {
  async function runHeadlessTask(payload: string) {
    const registerTask = jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation();
    const listener = createListener();
    createUnifiedPushClient(createPushModule()).subscribe(listener);
    await registerTask.mock.lastCall?.[1]()({ payload });
    return listener;
  }

  it('reports a missing distributor', async () => {
    expect(
      await createUnifiedPushClient(createPushModule()).register(
        config,
        'device-1',
      ),
    ).toEqual({ status: 'noDistributor' });
  });

  it('passes the payload of the headless task to the listener', async () => {
    const listener = await runHeadlessTask('{"type":"sync"}');

    expect(listener.onPayload.mock.calls).toEqual([[{ type: 'sync' }]]);
  });

  it('finishes the task for an invalid payload without logging its text', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();

    await runHeadlessTask('Call plumber');

    expect(logError.mock.calls).toEqual([
      ['Discarded an invalid push payload of length 12'],
    ]);
  });
});
