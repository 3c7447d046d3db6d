import type { Page } from '@playwright/test';
import { clickButton } from './support/clickButton';
import { API_URL, WEB_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForCode } from './support/mailbox';
import { requestSignInCode, signInWithCode } from './support/signInWithCode';
import { createEmailAddress } from './support/TestAccount';

const PASSWORD = 'early bird 42';

async function openPasswordSignIn(page: Page, email: string) {
  await page.goto(WEB_URL);
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Use a password');
}

test('acceptance check 1: a new account opens an empty Inbox with its address', async ({
  page,
}) => {
  await page.goto('/');

  await signInWithCode(page, createEmailAddress());

  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await expect(page.getByText(/^\w{10}@in\.sunup\.example$/)).toBeVisible();
});

test('typing after a wrong code starts a new code', async ({ page }) => {
  await page.goto('/');
  const code = await requestSignInCode(page, createEmailAddress());
  await page
    .getByLabel('6-digit code')
    .pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('Wrong code');

  await page.keyboard.type(code);

  await expect(page.getByText('Nothing waiting')).toBeVisible();
});

test("the browser's Back button returns from the code screen to the typed address", async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.goto('/today');
  await requestSignInCode(page, email);
  await page.getByLabel('6-digit code').waitFor();

  await page.goBack();

  await expect(page.getByRole('textbox')).toHaveValue(email);
  await expect(page).toHaveURL('/today');
});

test('the mailed code still signs in after a reload of the code screen', async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.goto('/');
  const code = await requestSignInCode(page, email);
  await page.reload();
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Email me a code');

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('Nothing waiting')).toBeVisible();
});

test('a password chosen at sign-up works on another device', async ({
  page,
  createDevice,
}) => {
  const email = createEmailAddress();
  await openPasswordSignIn(page, email);
  const code = await waitForCode(email, () =>
    clickButton(page, 'Create or reset a password'),
  );
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('New password').fill(PASSWORD);
  await clickButton(page, 'Save password');
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  const otherDevice = await createDevice();

  await openPasswordSignIn(otherDevice, email);
  await otherDevice.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await otherDevice.keyboard.press('Enter');

  await expect(otherDevice.getByText('Nothing waiting')).toBeVisible();
});

for (const [provider, email] of [
  ['Apple', 'robin@example.com'],
  ['Google', 'sam@example.com'],
] as const) {
  test(`signing in with ${provider} opens the requested link`, async ({
    page,
  }) => {
    await page.goto('/settings');

    await clickButton(page, `Continue with ${provider}`);

    await expect(page.getByText(email)).toBeVisible();
  });
}

test('the sign-in screen contacts no third party', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto('/');
  await requestSignInCode(page, createEmailAddress());

  expect([...origins]).toEqual([WEB_URL, API_URL]);
});
