import { AppRegistry } from 'react-native';
import type { PushClient } from '../../notify/PushClient';
import type { Spec as PushModule } from '../specs/NativePush';

/** Started by the push service and by the periodic WorkManager refresh. */
const HEADLESS_TASK_NAME = 'SunupBackgroundTask';

/** Push on Android. Every payload reaches JavaScript, so no keys are shared. */
export function createUnifiedPushClient(push: PushModule): PushClient {
  return {
    async register({ vapidPublicKey }) {
      if (!vapidPublicKey) {
        return { status: 'unavailable' };
      }
      if (!(await push.isAvailable())) {
        return { status: 'noDistributor' };
      }
      const { webPush } = await push.registerDevice(vapidPublicKey);
      return webPush
        ? {
            status: 'ready',
            subscription: { transport: 'webPush', ...webPush },
          }
        : { status: 'unavailable' };
    },

    unregister: () => push.unregisterDevice(),
    listAlertedKeys: () => Promise.resolve([]),
    setKnownKeys: () => Promise.resolve(),

    subscribe(listener) {
      async function runHeadlessTask(data: { payload: string }): Promise<void> {
        try {
          await listener.onPayload(JSON.parse(data.payload));
        } catch {
          // A rejected task would hold its wake lock until the timeout. A JSON
          // error quotes the payload, which has task text, so it is not logged.
          console.error(
            `Discarded an invalid push payload of length ${data.payload.length}`,
          );
        }
      }

      AppRegistry.registerHeadlessTask(
        HEADLESS_TASK_NAME,
        () => runHeadlessTask,
      );
      const subscription = push.onRegistrationChanged(() =>
        listener.onRegistrationChanged(),
      );
      return () => subscription.remove();
    },
  };
}
