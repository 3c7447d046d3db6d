import { expect } from '@playwright/test';
import { MAILBOX_URL } from './environment';

type Message = { to: string; subject: string; text: string };

/** Returns the mail sent to `email`, newest first. */
export async function listMessages(email: string): Promise<Message[]> {
  const response = await fetch(
    `${MAILBOX_URL}/messages?to=${encodeURIComponent(email)}`,
  );
  return response.json();
}

/** Runs `action` and returns the message that it causes. */
export async function waitForMessage(
  email: string,
  action: () => Promise<unknown>,
): Promise<Message> {
  const previousCount = (await listMessages(email)).length;
  await action();
  await expect
    .poll(() => listMessages(email), { intervals: [50] })
    .toHaveLength(previousCount + 1);
  return (await listMessages(email))[0]!;
}

export async function waitForCode(
  email: string,
  action: () => Promise<unknown>,
): Promise<string> {
  const { text } = await waitForMessage(email, action);
  return text.match(/^\s*(\d{6})\s*$/m)![1]!;
}
