import type { Page } from '@playwright/test';
import { clickButton } from './clickButton';
import { waitForCode } from './mailbox';

/** Starts on the sign-in screen and returns the mailed code without entering it. */
export async function requestSignInCode(
  page: Page,
  email: string,
): Promise<string> {
  await page.getByLabel('Email address').fill(email);
  return waitForCode(email, () => clickButton(page, 'Email me a code'));
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  const code = await requestSignInCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
}
