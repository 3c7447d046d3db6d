import { API_URL, WEB_URL, WIDE_VIEWPORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test.use({ viewport: WIDE_VIEWPORT, hasTouch: false });

test('the browser back button returns to the previous list', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/today');
  await page
    .getByRole('navigation')
    .getByRole('button', { name: 'Board' })
    .click();
  await expect(page).toHaveURL('/board');

  await page.goBack();

  await expect(
    page.getByRole('heading', { level: 1, name: 'Today' }),
  ).toBeVisible();
});

test('a reload works offline', async ({ page, context, account }) => {
  await openApp(page, account, '/today');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  await page.reload();

  await expect(
    page.getByRole('heading', { level: 1, name: 'Today' }),
  ).toBeVisible();
});

test('the app requests only its own origin and the API', async ({
  page,
  context,
  account,
}) => {
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));

  await openApp(page, account, '/settings');
  await page.waitForLoadState('networkidle');

  expect(origins).toEqual(new Set([WEB_URL, API_URL]));
});
