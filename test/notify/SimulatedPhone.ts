import { createI18n } from '../../src/i18n/createI18n';
import { createNotifier } from '../../src/notify/createNotifier';
import type { Notifier } from '../../src/notify/Notifier';
import type { PushPayload } from '../../src/notify/PushClient';
import type { NotificationContent } from '../../src/notify/Scheduler';
import type { AppThunk } from '../../src/redux/store';
import {
  createCoreRuntime,
  type CoreRuntime,
} from '../../src/runtime/createCoreRuntime';
import type { DeviceReport, PushRequest } from '../../src/services/generated';
import { flushPromises } from '../flushPromises';
import {
  createFakeCoreServices,
  type FakeCoreOptions,
} from '../services/createFakeCoreServices';
import { createFakeNotificationServices } from '../services/createFakeNotificationServices';
import { signInWithSeed, type Seed } from '../startCoreRuntime';

export type PhonePlatform = 'ios' | 'android';

/** The real store, sync and notifier on a fake operating system that outlives the app's process. */
export class SimulatedPhone {
  readonly services;
  readonly scheduler;
  readonly openedPaths: string[] = [];
  /** The latest report that reached the server. */
  report: DeviceReport | null = null;
  private process: { runtime: CoreRuntime; notifier: Notifier } | null = null;

  constructor(
    readonly platform: PhonePlatform,
    options?: FakeCoreOptions,
  ) {
    const coreServices = createFakeCoreServices(options);
    this.services = {
      ...coreServices,
      ...createFakeNotificationServices(coreServices.clock, platform),
    };
    this.scheduler = this.services.scheduler;
    coreServices.network.beforeResponse = ({ body }) => {
      this.report =
        (body as PushRequest | undefined)?.deviceReport ?? this.report;
    };
  }

  isRunning(): boolean {
    return this.process !== null;
  }

  getProcess() {
    if (!this.process) {
      throw new Error('The app is not running');
    }
    return this.process;
  }

  async launchApp({ isForeground = true } = {}): Promise<void> {
    const { services } = this;
    services.appState.setForeground(isForeground);
    if (!this.process) {
      const runtime = createCoreRuntime(services);
      const i18n = createI18n(services.deviceLocale);
      const links = { openPath: (path: string) => this.openedPaths.push(path) };
      this.process = {
        runtime,
        notifier: createNotifier({ ...runtime, services, i18n, links }),
      };
    }
    await flushPromises();
  }

  killApp(): void {
    this.process?.notifier.stop();
    this.process?.runtime.stop();
    this.process = null;
  }

  async signIn(seed: Seed): Promise<void> {
    await this.launchApp();
    await signInWithSeed(this.getProcess().runtime, this.services.server, seed);
  }

  async dispatch<Result>(thunk: AppThunk<Result>): Promise<Result> {
    const result = await this.getProcess().runtime.store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.services.network.setConnected(isConnected);
    await flushPromises();
  }

  async advanceTo(time: string | number): Promise<void> {
    this.services.clock.advanceTo(new Date(time));
    await flushPromises();
  }

  /** On iOS this does what the Notification Service Extension does, without running the app. */
  async receiveAlert(alert: NotificationContent): Promise<void> {
    if (this.platform === 'android') {
      await this.receivePayload({ type: 'alert', ...alert });
      return;
    }
    const { knownKeys, alertedKeys } = this.services.pushClient;
    const isAudible = ![...knownKeys, ...alertedKeys].includes(
      alert.occurrenceKey,
    );
    this.scheduler.showEntry(alert, isAudible);
    if (isAudible) {
      alertedKeys.push(alert.occurrenceKey);
    }
  }

  /** A killed app runs in the background only until the handler's promise settles. */
  async receivePayload(payload: PushPayload): Promise<void> {
    if (this.isRunning()) {
      await this.services.pushClient.deliverPayload(payload);
    } else {
      void this.launchApp({ isForeground: false });
      await this.services.pushClient.deliverPayload(payload);
      this.killApp();
    }
    await flushPromises();
  }

  getAlertTitles(): string[] {
    return this.scheduler.alerts.map(alert => alert.title);
  }

  getAlertTimes(): string[] {
    return this.scheduler.alerts.map(alert =>
      new Date(alert.alertedAtMs).toISOString(),
    );
  }
}
