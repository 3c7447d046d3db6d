import type { PushClient, PushListener } from '../../src/notify/PushClient';
import type { CoreServices } from '../../src/services/CoreServices';

const RECONNECT_DELAY_MS = 2000;

// The example subscription keys of RFC 8291. The dev gateway does not encrypt.
const SUBSCRIPTION_KEYS = {
  p256dh:
    'BCVxsr7N_eNgVRqvHtD0zTZsEc6-VV-JvLexhqUzORcxaOzi6-AYWXvTBHm4bjyPjs7Vd8pZGH6SRpkNtoIAiw4',
  auth: 'BTBZMqHH6r4Tts7J_aSIgg',
};

/**
 * Receives the dev gateway's pushes over a WebSocket while the app runs.
 * Background refresh and shared keys still come from `platformClient`.
 */
export function createFakePushClient(
  platformClient: PushClient,
  { apiUrl, openSocket, clock }: CoreServices,
): PushClient {
  let currentListener: PushListener | null = null;
  /** Closes the socket, or cancels the pending reconnection. */
  let disconnect: (() => void) | null = null;

  function connectToGateway(deviceId: string): void {
    disconnect?.();
    const socket = openSocket(
      `${apiUrl.replace(/^http/, 'ws')}/dev/push/${deviceId}`,
      {
        onOpen() {},
        onMessage: data => currentListener?.onPayload(JSON.parse(data)),
        onClose() {
          disconnect = clock.setTimeout(
            () => connectToGateway(deviceId),
            RECONNECT_DELAY_MS,
          );
        },
      },
    );
    disconnect = () => socket.close();
  }

  return {
    ...platformClient,

    async register(_config, deviceId) {
      connectToGateway(deviceId);
      const endpoint = `https://push.sunup.example/${deviceId}`;
      return {
        status: 'ready',
        subscription: { transport: 'webPush', endpoint, ...SUBSCRIPTION_KEYS },
      };
    },

    async unregister() {
      disconnect?.();
      await platformClient.unregister();
    },

    subscribe(listener) {
      currentListener = listener;
      const unsubscribe = platformClient.subscribe(listener);
      return () => {
        currentListener = null;
        unsubscribe();
      };
    },
  };
}
