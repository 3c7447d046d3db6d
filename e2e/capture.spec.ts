import type { Page } from '@playwright/test';
import { createTransport } from 'nodemailer';
import { INBOUND_SMTP_PORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const getInput = (page: Page) =>
  page.getByRole('textbox', { name: 'New task' });
const getRow = (page: Page, title: string) =>
  page.getByRole('button', { name: title });

async function captureText(page: Page, text: string) {
  await getInput(page).pressSequentially(text);
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ page, account }) => {
  await openApp(page, account);
  await page.getByText('Nothing waiting').waitFor();
});

test('acceptance check 2: tokens become a project and a tag', async ({
  page,
  account,
}) => {
  await captureText(page, 'Buy paint #Home @errand');

  await expect(getRow(page, 'Buy paint')).toHaveAccessibleName(
    'Buy paint Just now Home @errand',
  );
  await expect
    .poll(() => account.pullFirstPage())
    .toMatchObject({
      tasks: [{ title: 'Buy paint', status: 'inbox' }],
      projects: [{ name: 'Home' }],
      tags: [{ name: 'errand' }],
    });
});

test('acceptance check 3: mail to the inbox address appears within 2 s', async ({
  page,
  account,
}) => {
  const transport = createTransport({
    host: '127.0.0.1',
    port: INBOUND_SMTP_PORT,
  });

  await transport.sendMail({
    from: 'neighbour@example.com',
    to: account.user.inboxAddress,
    subject: 'Call plumber',
    text: 'The tap drips again.',
  });

  await expect(getRow(page, 'Call plumber')).toBeVisible({ timeout: 2_000 });
  expect(await account.findTask('Call plumber')).toMatchObject({
    source: 'email',
  });
});

test('acceptance check 10: offline captures reach another device', async ({
  page,
  account,
  createDevice,
}) => {
  const otherPage = await createDevice();
  await openApp(otherPage, account);
  await page.context().setOffline(true);
  await captureText(page, 'Charge the torch');
  await captureText(page, 'Find the tent pegs');
  await expect(page.getByText('Offline')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getRow(otherPage, 'Charge the torch')).toBeVisible();
  await expect(getRow(otherPage, 'Find the tent pegs')).toBeVisible();
  await expect(page.getByText('Offline')).toBeHidden();
});

test('the input keeps focus after a save', async ({ page }) => {
  await captureText(page, 'Charge the torch');

  await expect(getRow(page, 'Charge the torch')).toBeVisible();
  await expect(getInput(page)).toBeFocused();
});

test('Return during IME composition does not save', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await getInput(page).focus();
  await devTools.send('Input.imeSetComposition', {
    text: 'かいもの',
    selectionStart: 4,
    selectionEnd: 4,
  });

  await devTools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });

  await expect(getInput(page)).toHaveValue('かいもの');
});

test('the capture link focuses the input', async ({ page }) => {
  await page.goto('/inbox?capture=1');

  await expect(getInput(page)).toBeFocused();
});

test('editing a voice transcript focuses the input', async ({ page }) => {
  await page.getByRole('button', { name: 'Add by voice' }).click();
  await page.getByRole('dialog').getByText('Pick up the parcel').waitFor();

  await page.getByRole('button', { name: 'Edit as text' }).click();

  await expect(getInput(page)).toHaveValue(/^Pick up the parcel/);
  await expect(getInput(page)).toBeFocused();
});
