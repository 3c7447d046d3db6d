import type { PushClient } from '../../notify/PushClient';
import type { Spec as BackgroundSyncModule } from '../specs/NativeBackgroundSync';
import type { Spec as OccurrenceKeysModule } from '../specs/NativeOccurrenceKeys';
import type { Spec as PushModule } from '../specs/NativePush';

/**
 * Push on iOS. The Notification Service Extension presents alerts, so only
 * sync requests reach JavaScript.
 */
export function createApnsClient(
  push: PushModule,
  occurrenceKeys: OccurrenceKeysModule,
  backgroundSync: BackgroundSyncModule,
): PushClient {
  return {
    async register(config) {
      const { apns } = config.apnsAvailable
        ? await push.registerDevice(null)
        : {};
      return apns
        ? { status: 'ready', subscription: { transport: 'apns', ...apns } }
        : { status: 'unavailable' };
    },

    unregister: () => push.unregisterDevice(),
    listAlertedKeys: () => occurrenceKeys.getPushedKeys(),
    setKnownKeys: keys => occurrenceKeys.setKnownKeys(keys),

    subscribe(listener) {
      async function handleRequest(requestId: string): Promise<void> {
        await listener.onPayload({ type: 'sync' });
        backgroundSync.completeRequest(requestId, true);
      }

      const subscriptions = [
        push.onRegistrationChanged(() => listener.onRegistrationChanged()),
        backgroundSync.onSyncRequested(handleRequest),
      ];
      backgroundSync
        .getPendingRequestIds()
        .then(requestIds => Promise.all(requestIds.map(handleRequest)))
        .catch(console.error);
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
