import { expect, type Page } from '@playwright/test';

function listStorageKeys(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('sunup'));
    const store = database.transaction('entries').objectStore('entries');
    const keys = await getResult(store.getAllKeys());
    database.close();
    return keys;
  });
}

/** A reload aborts an unfinished IndexedDB write, and a test reloads within milliseconds of typing. */
export function waitForStoredDraft(page: Page): Promise<void> {
  return expect
    .poll(() => listStorageKeys(page))
    .toContainEqual(expect.stringContaining(':drafts:'));
}
