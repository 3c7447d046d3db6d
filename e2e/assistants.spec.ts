import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import type { Page } from '@playwright/test';
import { clickButton } from './support/clickButton';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Starts in Settings and connects the official MCP client with the configuration that the app copies. */
async function connectClient(page: Page): Promise<Client> {
  await clickButton(page, 'Connect an assistant');
  await clickButton(page, 'Allow and connect');
  await clickButton(page, 'Copy the configuration');
  const configuration = await page.evaluate(() =>
    navigator.clipboard.readText(),
  );
  await clickButton(page, 'Done');

  const { url, headers } = JSON.parse(configuration).mcpServers.sunup;
  const client = new Client({ name: 'sunup-e2e', version: '1.0.0' });
  await client.connect(
    new StreamableHTTPClientTransport(new URL(url), {
      requestInit: { headers },
    }),
  );
  return client;
}

const addTask = (client: Client, title: string) =>
  client.callTool({ name: 'add_task', arguments: { title } });

test('a task added by a connected assistant appears in the Inbox', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/settings');
  const client = await connectClient(page);
  await clickButton(page, 'Back');

  await addTask(client, 'Book the dentist');

  await expect(page.getByText('Book the dentist')).toBeVisible();
  await client.close();
});

test('acceptance check 11: a revoked assistant is refused and creates no task', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/settings');
  const client = await connectClient(page);

  await clickButton(page, 'Revoke My assistant');
  await clickButton(page, 'Revoke access');

  await expect(page.getByText('My assistant')).toHaveCount(0);
  await expect(addTask(client, 'Book the dentist')).rejects.toMatchObject({
    code: 401,
  });
  expect((await account.pullFirstPage()).tasks).toEqual([]);
  await client.close();
});
