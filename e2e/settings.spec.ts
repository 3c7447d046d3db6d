import { clickButton } from './support/clickButton';
import { expect, test } from './support/fixtures';
import { waitForCode } from './support/mailbox';
import { openApp } from './support/openApp';
import { signInWithCode } from './support/signInWithCode';
import { TestAccount } from './support/TestAccount';

test('acceptance check 12: a deleted account is signed out and starts empty at the next sign-in', async ({
  page,
  account,
}) => {
  await account.createTask({ title: 'Buy paint' });
  await openApp(page, account, '/settings');
  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');

  await clickButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await signInWithCode(page, account.user.email);
  await expect(page.getByText('Nothing waiting')).toBeVisible();
});

test('saving a password signs out the other device only', async ({
  page,
  account,
  createDevice,
}) => {
  const { email } = account.user;
  const otherDevice = await createDevice();
  await openApp(otherDevice, await TestAccount.create({ email }));
  await openApp(page, account, '/settings');
  await clickButton(page, 'Create a password');
  const code = await waitForCode(email, () =>
    clickButton(page, 'Email me a code'),
  );
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('New password').fill('early bird 42');

  await clickButton(page, 'Save password');

  await expect(otherDevice.getByLabel('Email address')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Change password' }),
  ).toBeVisible();
});

test('Settings shows the regenerated inbox address', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/settings');
  await clickButton(page, 'Get a new address');

  await clickButton(page, 'Replace address');

  await expect(page.getByText(account.user.inboxAddress)).toHaveCount(0);
  const { user } = await account.pullFirstPage();
  await expect(
    page.getByRole('button', { name: `Copy ${user?.inboxAddress}` }),
  ).toBeVisible();
});

test('signing out revokes the session', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await clickButton(page, 'Sign out');

  await clickButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect
    .poll(
      async () =>
        (await account.api.get('/sync', { validateStatus: null })).status,
    )
    .toBe(401);
});
