import type { Draft, DraftStore } from '../redux/DraftStore';
import type { KeyValueStorage } from '../services/CoreServices';
import { Mutex } from '../services/Mutex';
import type { SyncPersistence } from '../sync/SyncPersistence';

export class DraftPersistence {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly syncPersistence: SyncPersistence,
  ) {}

  async loadDrafts(drafts: DraftStore): Promise<void> {
    const keys = await this.storage.getAllKeys();
    drafts.replaceAll(await this.storage.getMany(keys));
  }

  saveDraft({ key, text }: Draft): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (text !== '') {
        await this.storage.setItem(key, text);
      } else if (await this.syncPersistence.saveQueue()) {
        // A submitted draft is removed only after the task made from it is stored.
        await this.storage.removeItem(key);
      }
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitUntilIdle();
  }
}
