import type { KeyValueStorage } from '../../src/services/CoreServices';

export class InMemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  failsReads = false;
  failsWrites = false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getAllKeys(): Promise<string[]> {
    this.checkFailure(this.failsReads);
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.checkFailure(this.failsReads);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.checkFailure(this.failsWrites);
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    this.checkFailure(this.failsWrites);
    keys.forEach(key => this.values.delete(key));
  }

  private checkFailure(isFailing: boolean): void {
    if (isFailing) {
      throw new Error('Simulated storage failure');
    }
  }
}
