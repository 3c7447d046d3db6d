import {
  test as baseTest,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { TestAccount } from './TestAccount';

type Fixtures = {
  /** A new, empty account. */
  account: TestAccount;
  /** Opens a page in a browser profile of its own, as on another device. */
  createDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  account: async ({ locale }, provide) =>
    provide(await TestAccount.create({ locale })),

  createDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async options => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },
});

export { expect };
