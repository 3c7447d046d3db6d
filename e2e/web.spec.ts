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

test('a task captured offline in one tab appears in another', async ({
  page,
  context,
  account,
}) => {
  await openApp(page, account);
  const secondTab = await context.newPage();
  await secondTab.goto('/inbox');
  await secondTab.getByText('Nothing waiting').waitFor();
  await context.setOffline(true);

  await page.getByRole('textbox', { name: 'New task' }).fill('Buy stamps');
  await page.keyboard.press('Enter');

  await expect(
    secondTab.getByRole('button', { name: 'Buy stamps' }),
  ).toBeVisible();
});

test('the N key leads from another list to the focused capture bar', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/projects');
  await page.getByRole('button', { name: 'New project' }).waitFor();

  await page.keyboard.press('n');

  await expect(page.getByRole('textbox', { name: 'New task' })).toBeFocused();
});

test('the content security policy blocks an inline script', async ({
  page,
  account,
}) => {
  await openApp(page, account);

  const hasScriptRun = await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'window.hasScriptRun = true';
    document.head.append(script);
    return 'hasScriptRun' in window;
  });

  expect(hasScriptRun).toBe(false);
});
