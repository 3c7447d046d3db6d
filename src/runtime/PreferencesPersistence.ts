import {
  type Preferences,
  preferencesChanged,
} from '../redux/slices/preferencesSlice';
import type { AppStore } from '../redux/store';
import type { CoreServices, ItemStorage } from '../services/CoreServices';
import { Mutex } from '../services/Mutex';
import { getDeviceNamespace } from '../sync/storage/namespaces';

const PREFERENCES_KEY = 'preferences';

/** Moves the device preferences between the store and storage. */
export class PreferencesPersistence {
  private readonly mutex = new Mutex();
  private readonly storage: ItemStorage;
  private storedJson: string | null = null;

  constructor(
    private readonly services: CoreServices,
    private readonly store: AppStore,
  ) {
    this.storage = getDeviceNamespace(services.storage);
  }

  loadPreferences(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const json = await this.storage.getItem(PREFERENCES_KEY);
      if (json !== null && json !== this.storedJson) {
        this.storedJson = json;
        this.store.dispatch(preferencesChanged(JSON.parse(json)));
      }
    });
  }

  savePreferences(preferences: Preferences): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const json = JSON.stringify(preferences);
      if (json !== this.storedJson) {
        await this.storage.setItem(PREFERENCES_KEY, json);
        this.storedJson = json;
        this.services.tabs.broadcastStorageChange();
      }
    });
  }
}
