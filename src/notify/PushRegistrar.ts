import { selectDeviceId } from '../redux/selectors';
import { ApiError } from '../services/api/ApiError';
import { fetchPushConfig, putDevice } from '../services/api/pushApi';
import type { NotifierDependencies } from './Notifier';
import type { NotifierStatusStore, PushStatus } from './NotifierStatusStore';

/** Registers with the platform's push service and gives the subscription to the server. */
export class PushRegistrar {
  /** The push service can leave an attempt pending for good, so the latest attempt wins. */
  private latestAttemptId = 0;

  constructor(
    private readonly dependencies: NotifierDependencies,
    private readonly status: NotifierStatusStore,
  ) {}

  /** Never rejects. While signed out it only invalidates the attempt in progress. */
  async registerDevice(): Promise<void> {
    const { services, store, apiClient } = this.dependencies;
    const deviceId = selectDeviceId(store.getState());
    const attemptId = ++this.latestAttemptId;
    const isLatest = () => attemptId === this.latestAttemptId;
    if (!deviceId) {
      return;
    }

    let pushStatus: PushStatus = 'failed';
    try {
      const config = await fetchPushConfig(apiClient);
      const registration =
        isLatest() && (await services.pushClient.register(config, deviceId));
      if (registration && isLatest()) {
        const push =
          registration.status === 'ready' ? registration.subscription : null;
        await putDevice(apiClient, deviceId, {
          platform: services.devicePlatform,
          push,
        });
        pushStatus = registration.status;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        services.logError('Registering with the push service failed', error);
      } else if (error.errorCode === 'pushUnsupported') {
        pushStatus = 'unavailable';
      }
    }
    if (isLatest()) {
      this.status.updateStatus({ pushStatus });
    }
  }

  /** The connection may have returned, or the user may have installed a distributor. */
  async retryUnlessReady(): Promise<void> {
    if (this.status.getStatus().pushStatus !== 'ready') {
      await this.registerDevice();
    }
  }
}
