import type { KeyValueStorage } from '../../services/CoreServices';
import { Mutex } from '../../services/Mutex';

/** The list in the Redux store. */
interface ListState<Item> {
  getItems(): readonly Item[];
  addItems(items: Item[]): void;
  removeItems(ids: string[]): void;
}

/**
 * Mirrors a list of immutable items in storage. Each item has its own key, so several
 * tabs can add and remove items without a lock.
 */
export class PersistedList<Item extends { id: string }> {
  private readonly mutex = new Mutex();
  private storedIds = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly state: ListState<Item>,
  ) {}

  getUnsavedItems(): Item[] {
    return this.state.getItems().filter(({ id }) => !this.storedIds.has(id));
  }

  /** Applies the state's additions and removals to storage. Resolves with whether there were any. */
  saveChanges(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const unsavedItems = this.getUnsavedItems();
      const removedIds = this.getStoredIdsExcept(this.getItemIds());
      if (unsavedItems.length > 0) {
        await this.storage.setMany(
          Object.fromEntries(
            unsavedItems.map(item => [item.id, JSON.stringify(item)]),
          ),
        );
        unsavedItems.forEach(({ id }) => this.storedIds.add(id));
      }
      if (removedIds.length > 0) {
        await this.storage.removeMany(removedIds);
        removedIds.forEach(id => this.storedIds.delete(id));
      }
      return unsavedItems.length > 0 || removedIds.length > 0;
    });
  }

  /** Applies to the state what another tab or an earlier run added to or removed from storage. */
  loadChanges(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const ids = await this.storage.getAllKeys();
      const itemIds = this.getItemIds();
      const removedIds = this.getStoredIdsExcept(new Set(ids));
      const addedIds = ids.filter(
        id => !this.storedIds.has(id) && !itemIds.has(id),
      );
      if (addedIds.length > 0) {
        const values = Object.values(await this.storage.getMany(addedIds));
        this.state.addItems(
          values.flatMap(json => (json === null ? [] : [JSON.parse(json)])),
        );
      }
      if (removedIds.length > 0) {
        this.state.removeItems(removedIds);
      }
      this.storedIds = new Set(ids);
    });
  }

  private getItemIds(): Set<string> {
    return new Set(this.state.getItems().map(({ id }) => id));
  }

  private getStoredIdsExcept(excludedIds: Set<string>): string[] {
    return [...this.storedIds].filter(id => !excludedIds.has(id));
  }
}
