import type { ItemStorage } from '../../services/CoreServices';
import { Mutex } from '../../services/Mutex';

/** Runs operations in call order, which AsyncStorage does not guarantee for concurrent calls. */
export class OrderedStorage implements ItemStorage {
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(private readonly storage: ItemStorage) {}

  getItem(key: string): Promise<string | null> {
    return this.mutex.runExclusive(() => this.storage.getItem(key));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.enqueueWrite(() => this.storage.setItem(key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.enqueueWrite(() => this.storage.removeItem(key));
  }

  /** Resolves when earlier operations have finished. Later writes are discarded. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitUntilIdle();
  }

  private async enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (!this.isClosed) {
      await this.mutex.runExclusive(write);
    }
  }
}
