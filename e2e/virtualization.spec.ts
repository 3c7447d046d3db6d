import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { waitForStablePage } from './support/waitForStablePage';

const TASK_COUNT = 300;
const CAPTURE_COUNT = 12;
/** The list's window holds about 30 rows. */
const MAX_MOUNTED_ROW_COUNT = 50;

const getRows = (page: Page) =>
  page.getByRole('button', { name: 'Stored task' });

test.beforeEach(async ({ page, account }) => {
  await account.pushMutations(
    Array.from({ length: TASK_COUNT }, (_, index) => ({
      type: 'task.create',
      fields: {
        title: `Stored task ${index} ${'with a longer title '.repeat(index % 4)}`,
      },
      updatedAt: new Date(Date.now() - index * 60_000).toISOString(),
    })),
  );
  await openApp(page, account);
  await getRows(page).first().waitFor();
});

// Covers patches/react-native-web.
test('a long list mounts only the rows near the viewport after inserts', async ({
  page,
}) => {
  const rowCounts = [];

  for (let index = 0; index < CAPTURE_COUNT; index += 1) {
    await page.getByRole('textbox', { name: 'New task' }).fill('Buy paint');
    await page.keyboard.press('Enter');
    await waitForStablePage(page);
    rowCounts.push(await getRows(page).count());
  }

  expect(Math.max(...rowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a list keeps its scroll position while another tab is selected', async ({
  page,
}) => {
  const row = page.getByRole('button', { name: 'Stored task 16 ' });
  await row.scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Today' }).tap();
  await waitForStablePage(page);
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await waitForStablePage(page);

  await expect(row).toBeInViewport();
});
