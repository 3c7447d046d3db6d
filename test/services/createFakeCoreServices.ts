import { InMemoryServer } from '../../dev/InMemoryServer';
import type {
  CoreServices,
  DeviceLocale,
  ForegroundState,
  TabCoordinator,
} from '../../src/services/CoreServices';
import { createSingleTabCoordinator } from '../../src/services/createSingleTabCoordinator';
import { Emitter } from '../../src/services/Emitter';
import { createTestId } from '../createTestId';
import { TEST_TIMEZONE } from '../factories';
import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { InMemoryStorage } from './InMemoryStorage';

class FakeForegroundState implements ForegroundState {
  private foreground = true;
  private readonly changes = new Emitter<boolean>();

  readonly subscribe = this.changes.subscribe;
  readonly isForeground = (): boolean => this.foreground;

  setForeground(isForeground: boolean): void {
    this.foreground = isForeground;
    this.changes.emit(isForeground);
  }
}

class FakeDeviceLocale implements DeviceLocale {
  languageTags = ['en-US'];
  timezone = TEST_TIMEZONE;
  has24HourClock = false;

  readonly getLanguageTags = (): string[] => this.languageTags;
  readonly getTimezone = (): string => this.timezone;
  readonly uses24HourClock = (): boolean => this.has24HourClock;
}

export interface FakeCoreServices extends CoreServices {
  server: InMemoryServer;
  clock: FakeClock;
  storage: InMemoryStorage;
  secureStorage: InMemoryStorage;
  network: FakeNetwork;
  appState: FakeForegroundState;
  deviceLocale: FakeDeviceLocale;
  loggedErrors: { message: string; error: unknown }[];
}

/** Parts to share: the server for a second device, the storages too for a restart. */
export interface FakeCoreOptions {
  server?: InMemoryServer;
  clock?: FakeClock;
  storage?: InMemoryStorage;
  secureStorage?: InMemoryStorage;
  tabs?: TabCoordinator;
}

export function createFakeCoreServices({
  clock = new FakeClock(),
  server = new InMemoryServer(clock, createTestId),
  storage = new InMemoryStorage(),
  secureStorage = new InMemoryStorage(),
  tabs = createSingleTabCoordinator(),
}: FakeCoreOptions = {}): FakeCoreServices {
  const network = new FakeNetwork(server);
  const loggedErrors: FakeCoreServices['loggedErrors'] = [];
  return {
    apiUrl: 'https://api.sunup.example',
    httpAdapter: network.httpAdapter,
    openSocket: network.openSocket,
    createId: createTestId,
    appState: new FakeForegroundState(),
    deviceLocale: new FakeDeviceLocale(),
    logError: (message, error) => loggedErrors.push({ message, error }),
    clock,
    loggedErrors,
    network,
    secureStorage,
    server,
    storage,
    tabs,
  };
}
