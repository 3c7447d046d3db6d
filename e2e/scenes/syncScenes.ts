import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { PendingMutation } from '../../src/domain/mutation';
import { openApp } from '../support/openApp';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

/** Queues `mutation` as an earlier launch would have, in storage format v1. */
function storeMutation(page: Page, userId: string, mutation: PendingMutation) {
  return page.evaluate(
    async ({ key, value }) => {
      const request = indexedDB.open('sunup');
      await new Promise(resolve =>
        request.addEventListener('success', resolve),
      );
      const transaction = request.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put(value, key);
      await new Promise(resolve =>
        transaction.addEventListener('complete', resolve),
      );
    },
    {
      key: `v1:user:${userId}:mutations:${mutation.id}`,
      value: JSON.stringify(mutation),
    },
  );
}

async function showRejectedEdit({ page, robin }: SceneContext, title: string) {
  await openApp(page, robin, '/today');
  await storeMutation(page, robin.user.id, {
    id: randomUUID(),
    sequence: 1,
    type: 'task.update',
    targetId: randomUUID(),
    updatedAt: new Date().toISOString(),
    fields: { title },
  });
  await page.reload();
  await page.getByRole('dialog').getByText(title).waitFor();
}

export const syncScenes: Scenes = {
  'sync-rejected-edit': context =>
    showRejectedEdit(context, 'Buy two litres of matte white paint'),

  'sync-rejected-edit-long-title': context =>
    showRejectedEdit(context, LONG_TITLE),

  'sync-storage-failure': async ({ page, robin, t }) => {
    await openApp(page, robin, '/today');
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Quota exceeded', 'QuotaExceededError');
      };
    });
    await robin.createTask({ title: 'Book the boiler service' });
    await page.getByText(t('errors.storageFailed')).waitFor();
  },
};
