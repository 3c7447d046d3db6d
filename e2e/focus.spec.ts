import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

test.use({ permissions: ['notifications'] });

test('a block survives a reload and announces its end, and the break waits', async ({
  page,
  account,
}) => {
  await page.clock.install();
  await openApp(page, account, '/focus');
  await getButton(page, 'Start').tap();
  await expect
    .poll(async () => (await account.pullFirstPage()).focusSessions)
    .toMatchObject([{ state: 'running' }]);

  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^14:/);
  await page.clock.fastForward('15:00');

  await expect(page.getByText('Focus block done')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('05:00');
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('a pause on one device pauses the other', async ({
  page,
  account,
  createDevice,
}) => {
  const secondPage = await createDevice();
  await openApp(page, account, '/focus');
  await openApp(secondPage, account, '/focus');
  await getButton(page, 'Start').tap();

  await getButton(secondPage, 'Pause').click();

  await expect(getButton(page, 'Resume')).toBeVisible();
});
