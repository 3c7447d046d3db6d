import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { swipeElement } from './support/startDrag';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name });

test('acceptance check 4: a review sends tasks to Today, Someday and Dropped', async ({
  page,
  account,
}) => {
  for (const title of ['Call plumber', 'Learn to bake', 'Fix the printer']) {
    await account.createTask({ title });
  }
  await openApp(page, account);

  await getButton(page, 'Review').tap();
  await getButton(page, 'Today').tap();
  await getButton(page, 'Later').tap();
  await page.getByRole('button', { name: 'Someday' }).tap();
  await getButton(page, 'Drop').tap();

  await expect(getHeading(page, 'Review done')).toBeVisible();
  await getButton(page, 'Go to Today').tap();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Call plumber');
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await expect(getHeading(page, 'Nothing waiting')).toBeVisible();
  await page.getByRole('tab', { name: 'Board' }).tap();
  await expect(
    page.getByRole('region', { name: 'Someday' }).getByRole('button'),
  ).toHaveText(['Learn to bake']);
  await expect
    .poll(() => account.findTask('Fix the printer'))
    .toMatchObject({ status: 'dropped' });
});

test('acceptance check 5: Hand off is disabled in an unshared project', async ({
  page,
  account,
}) => {
  const projectId = await account.pushMutation('project.create', {
    name: 'Home',
  });
  await account.createTask({ title: 'Buy paint', projectId });

  await openApp(page, account, '/review');

  await expect(getButton(page, 'Hand off')).toBeDisabled();
  await expect(page.getByText('Hand off needs a shared project')).toHaveCSS(
    'opacity',
    '1',
  );
});

for (const pointerType of ['touch', 'mouse'] as const) {
  test.describe(`swiping a card by ${pointerType}`, () => {
    test.beforeEach(async ({ page, account }) => {
      await account.createTask({ title: 'Call plumber' });
      await account.createTask({ title: 'Buy paint' });
      await openApp(page, account, '/review');
    });

    test('to the right schedules it and shows the next card', async ({
      page,
      account,
    }) => {
      await swipeElement(getHeading(page, 'Call plumber'), pointerType, 160);

      await expect(getHeading(page, 'Buy paint')).toBeVisible();
      await expect
        .poll(() => account.findTask('Call plumber'))
        .toMatchObject({ status: 'scheduled' });
    });

    test('to the left asks for a date', async ({ page }) => {
      await swipeElement(getHeading(page, 'Call plumber'), pointerType, -160);

      await expect(page.getByRole('dialog', { name: 'When?' })).toBeVisible();
    });
  });
}
