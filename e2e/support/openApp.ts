import type { Page } from '@playwright/test';
import { WEB_URL } from './environment';
import type { TestAccount } from './TestAccount';

/** Writes the session as a sign-in would, in storage format v1. The sign-in screens have their own tests. */
async function storeSession(page: Page, account: TestAccount): Promise<void> {
  // Any document of the app's origin has access to its storage.
  await page.goto(`${WEB_URL}/icon-192.png`);
  await page.evaluate(async ({ token, user }) => {
    localStorage.setItem('sessionToken', token);
    const request = indexedDB.open('sunup', 1);
    request.addEventListener('upgradeneeded', () =>
      request.result
        .createObjectStore('entries')
        .put(
          JSON.stringify({ deviceId: crypto.randomUUID(), user }),
          'v1:device:session',
        ),
    );
    await new Promise(resolve => request.addEventListener('success', resolve));
    request.result.close();
  }, account.session);
}

/** Opens `path` signed in as `account`. `page` must belong to a new browser context. */
export async function openApp(
  page: Page,
  account: TestAccount,
  path = '/inbox',
): Promise<void> {
  await storeSession(page, account);
  await page.goto(WEB_URL + path);
  await page.getByRole('main').waitFor();
}
