import { openDB, type DBSchema } from 'idb';
import type {
  NotificationResponse,
  SchedulerLabels,
} from '../../../src/notify/Scheduler';

/** Longer than any push or late reminder can repeat a key. */
const CLAIM_RETENTION_MS = 72 * 60 * 60 * 1000;

interface Schema extends DBSchema {
  claims: {
    key: string;
    value: { occurrenceKey: string; claimedAtMs: number };
  };
  responses: { key: number; value: NotificationResponse };
  labels: { key: 'current'; value: SchedulerLabels };
}

/** The state that all tabs and the service worker share. */
export interface NotificationDatabase {
  /** Resolves to true for exactly one caller per `occurrenceKey`. */
  claimKey(occurrenceKey: string): Promise<boolean>;
  /** Also deletes expired claims. */
  listClaimedKeys(): Promise<string[]>;
  enqueueResponse(response: NotificationResponse): Promise<void>;
  /** Returns each response to exactly one caller. */
  dequeueResponses(): Promise<NotificationResponse[]>;
  setLabels(labels: SchedulerLabels): Promise<void>;
  getLabels(): Promise<SchedulerLabels | undefined>;
  clear(): Promise<void>;
}

/** IndexedDB runs `readwrite` transactions on one store serially, across tabs. */
export function openNotificationDatabase(): NotificationDatabase {
  const connection = openDB<Schema>('sunup-notifications', 1, {
    upgrade(database) {
      database.createObjectStore('claims', { keyPath: 'occurrenceKey' });
      database.createObjectStore('responses', { autoIncrement: true });
      database.createObjectStore('labels');
    },
  });

  return {
    async claimKey(occurrenceKey) {
      const { store, done } = (await connection).transaction(
        'claims',
        'readwrite',
      );
      const isNew = (await store.count(occurrenceKey)) === 0;
      await store.put({ occurrenceKey, claimedAtMs: Date.now() });
      await done;
      return isNew;
    },

    async listClaimedKeys() {
      const { store } = (await connection).transaction('claims', 'readwrite');
      for (const claim of await store.getAll()) {
        if (Date.now() - claim.claimedAtMs > CLAIM_RETENTION_MS) {
          await store.delete(claim.occurrenceKey);
        }
      }
      return store.getAllKeys();
    },

    async enqueueResponse(response) {
      await (await connection).add('responses', response);
    },

    async dequeueResponses() {
      const { store, done } = (await connection).transaction(
        'responses',
        'readwrite',
      );
      const [responses] = await Promise.all([
        store.getAll(),
        store.clear(),
        done,
      ]);
      return responses;
    },

    async setLabels(labels) {
      await (await connection).put('labels', labels, 'current');
    },

    getLabels: async () => (await connection).get('labels', 'current'),

    async clear() {
      const database = await connection;
      await Promise.all([
        database.clear('claims'),
        database.clear('responses'),
      ]);
    },
  };
}
