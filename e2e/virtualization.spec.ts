import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { waitForStablePage } from './support/waitForStablePage';

const TASK_COUNT = 300;
/** The list's window holds about 30 rows. */
const MAX_MOUNTED_ROW_COUNT = 50;

const getRows = (page: Page) =>
  page.getByRole('button', { name: 'Stored task' });

/** A list mounts a batch of up to 10 rows whenever the browser is idle. */
async function waitForRenderBatches(page: Page) {
  for (let batch = 0; batch < MAX_MOUNTED_ROW_COUNT / 10; batch += 1) {
    await waitForStablePage(page);
    await page.evaluate(
      () => new Promise(resolve => requestIdleCallback(resolve)),
    );
  }
}

test.beforeEach(async ({ page, account }) => {
  await account.pushMutations(
    Array.from({ length: TASK_COUNT }, (_, index) => ({
      type: 'task.create',
      fields: { title: `Stored task ${index}` },
      updatedAt: new Date(Date.now() - index * 60_000).toISOString(),
    })),
  );
  await openApp(page, account);
  await getRows(page).first().waitFor();
  await waitForRenderBatches(page);
});

// Covers patches/react-native-web. Tall rows leave a gap between estimated and measured frames.
test('a list does not mount every row after an insert', async ({
  page,
  account,
}) => {
  const fields = { title: 'Tall row '.repeat(20) };
  await account.pushMutations(Array(10).fill({ type: 'task.create', fields }));
  await page.getByRole('button', { name: 'Tall row' }).first().waitFor();
  await waitForRenderBatches(page);

  // This moves the end of the list's window into the gap.
  await page.setViewportSize({
    ...PHONE_VIEWPORT,
    height: PHONE_VIEWPORT.height + 36,
  });
  await waitForRenderBatches(page);

  expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a list keeps its scroll position while another tab is selected', async ({
  page,
}) => {
  const row = page.getByText('Stored task 16', { exact: true });
  await row.scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Today' }).tap();
  await waitForStablePage(page);
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await waitForStablePage(page);

  await expect(row).toBeInViewport();
});
