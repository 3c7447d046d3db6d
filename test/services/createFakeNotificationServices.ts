import type {
  NotificationPermissions,
  PermissionState,
  SystemSettingsPage,
} from '../../src/notify/NotificationPermissions';
import type {
  PushClient,
  PushListener,
  PushPayload,
  PushRegistration,
} from '../../src/notify/PushClient';
import type { Clock } from '../../src/services/CoreServices';
import type { DevicePlatform } from '../../src/services/generated';
import type { NotificationServices } from '../../src/services/NotificationServices';
import { FakeScheduler } from './FakeScheduler';

class FakeNotificationPermissions implements NotificationPermissions {
  state: PermissionState;
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  readonly openedPages: SystemSettingsPage[] = [];
  readonly openSettings: NotificationPermissions['openSettings'];

  constructor(platform: DevicePlatform) {
    const androidCondition = platform === 'android' ? true : null;
    this.state = {
      notifications: 'granted',
      isChannelEnabled: androidCondition,
      isSoundEnabled: platform === 'web' ? null : true,
      areExactAlarmsAllowed: androidCondition,
      isBatteryUnrestricted: androidCondition,
    };
    this.openSettings =
      platform === 'web'
        ? null
        : async page => {
            this.openedPages.push(page);
          };
  }

  async getState(): Promise<PermissionState> {
    return { ...this.state };
  }

  async requestNotifications(): Promise<void> {
    this.promptCount += 1;
    this.state.notifications = this.promptResult;
  }
}

class FakePushClient implements PushClient {
  registration: PushRegistration = {
    status: 'ready',
    subscription: {
      transport: 'webPush',
      endpoint: 'https://push.sunup.example/device',
      p256dh: 'public-key',
      auth: 'secret',
    },
  };
  isRegistered = false;
  knownKeys: string[] = [];
  alertedKeys: string[] = [];
  private listener: PushListener | null = null;

  async register(): Promise<PushRegistration> {
    this.isRegistered = this.registration.status === 'ready';
    return this.registration;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    this.knownKeys = [];
    this.alertedKeys = [];
  }

  async listAlertedKeys(): Promise<string[]> {
    return [...this.alertedKeys];
  }

  async setKnownKeys(occurrenceKeys: string[]): Promise<void> {
    this.knownKeys = occurrenceKeys;
  }

  subscribe(listener: PushListener): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async deliverPayload(payload: PushPayload): Promise<void> {
    await this.listener?.onPayload(payload);
  }
}

export interface FakeNotificationServices extends NotificationServices {
  scheduler: FakeScheduler;
  notificationPermissions: FakeNotificationPermissions;
  pushClient: FakePushClient;
}

/** Every permission is granted by default. */
export function createFakeNotificationServices(
  clock: Clock,
  devicePlatform: DevicePlatform = 'ios',
): FakeNotificationServices {
  const notificationPermissions = new FakeNotificationPermissions(
    devicePlatform,
  );
  const isAllowed = () =>
    notificationPermissions.state.notifications === 'granted';
  return {
    devicePlatform,
    notificationPermissions,
    scheduler: new FakeScheduler(clock, isAllowed),
    pushClient: new FakePushClient(),
  };
}
