import { selectDeviceId } from '../redux/selectors';
import { ApiError } from '../services/api/ApiError';
import { putActivityToken } from '../services/api/focusApi';
import type { CoreServices } from '../services/CoreServices';
import type { LockScreenTimer } from '../services/FocusServices';
import { Mutex } from '../services/Mutex';
import type { CoreRuntime } from './CoreRuntime';

/** Gives the server the Live Activity's push token, and withdraws it when the activity has ended. */
export class ActivityTokenRegistrar {
  private readonly mutex = new Mutex();
  private registeredToken: string | null = null;

  constructor(
    private readonly runtime: CoreRuntime,
    private readonly lockScreenTimer: LockScreenTimer,
    private readonly logError: CoreServices['logError'],
  ) {}

  /** Never rejects. The next call repeats a request that failed. */
  async registerToken(): Promise<void> {
    try {
      await this.mutex.runExclusive(() => this.sendChangedToken());
    } catch (error) {
      if (!(error instanceof ApiError)) {
        this.logError('Reading the activity push token failed', error);
      }
    }
  }

  private async sendChangedToken(): Promise<void> {
    const { store, apiClient } = this.runtime;
    const activityPushToken = await this.lockScreenTimer.getPushToken();
    const deviceId = selectDeviceId(store.getState());
    if (deviceId && activityPushToken !== this.registeredToken) {
      await putActivityToken(apiClient, deviceId, { activityPushToken });
      this.registeredToken = activityPushToken;
    }
  }
}
