import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { waitForStablePage } from './support/waitForStablePage';

const TASK_COUNT = 300;
const CAPTURE_COUNT = 12;
/** The list's window holds about 30 rows. */
const MAX_MOUNTED_ROW_COUNT = 50;

// Covers patches/react-native-web.
test('a long list mounts only the rows near the viewport after inserts', async ({
  page,
  account,
}) => {
  await account.pushMutations(
    Array.from({ length: TASK_COUNT }, (_, index) => ({
      type: 'task.create',
      fields: {
        title: `Stored task ${'with a longer title '.repeat(index % 4)}`,
      },
    })),
  );
  await openApp(page, account);
  const rows = page.getByRole('button', { name: 'Stored task' });
  await rows.first().waitFor();

  for (let index = 0; index < CAPTURE_COUNT; index += 1) {
    await page.getByRole('textbox', { name: 'New task' }).fill('Buy paint');
    await page.keyboard.press('Enter');
    await waitForStablePage(page);
  }

  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
