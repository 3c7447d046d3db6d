import type { KeyValueStorage } from '../../services/CoreServices';
import { splitIntoBatches } from '../splitIntoBatches';

/** Part of every key. A new format gets a new version and must carry over the mutations. */
const FORMAT_VERSION = 'v1';

/** SQLite before 3.32, which older Android versions ship, allows 999 variables in a query. */
const MAX_KEYS_PER_QUERY = 500;

/** Held while reading or writing keys that must be consistent, and never during a request. */
export const STORAGE_LOCK_NAME = 'storage';

export type UserNamespaces = Record<
  'confirmed' | 'mutations' | 'rejections' | 'drafts' | 'observers',
  KeyValueStorage
>;

/** Returns a view of the keys in `storage` that start with `prefix`. */
function createNamespace(
  storage: KeyValueStorage,
  prefix: string,
): KeyValueStorage {
  const addPrefix = (key: string) => prefix + key;
  const getKeyBatches = (keys: string[]) =>
    splitIntoBatches(keys.map(addPrefix), MAX_KEYS_PER_QUERY);
  return {
    getItem: key => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: key => storage.removeItem(addPrefix(key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of getKeyBatches(keys)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return Object.fromEntries(
        keys.map(key => [key, values[addPrefix(key)] ?? null]),
      );
    },
    setMany: entries =>
      storage.setMany(
        Object.fromEntries(
          Object.entries(entries).map(([key, value]) => [
            addPrefix(key),
            value,
          ]),
        ),
      ),
    async removeMany(keys) {
      for (const batch of getKeyBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}

export function getDeviceNamespace(storage: KeyValueStorage): KeyValueStorage {
  return createNamespace(storage, `${FORMAT_VERSION}:device:`);
}

export function getUserNamespaces(
  storage: KeyValueStorage,
  userId: string,
): UserNamespaces {
  const getNamespace = (name: keyof UserNamespaces) =>
    createNamespace(storage, `${FORMAT_VERSION}:user:${userId}:${name}:`);
  return {
    confirmed: getNamespace('confirmed'),
    mutations: getNamespace('mutations'),
    rejections: getNamespace('rejections'),
    drafts: getNamespace('drafts'),
    observers: getNamespace('observers'),
  };
}

export async function clearNamespace(
  namespace: KeyValueStorage,
): Promise<void> {
  await namespace.removeMany(await namespace.getAllKeys());
}
