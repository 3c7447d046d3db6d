import type { BrowserContext, Page } from '@playwright/test';
import { WEB_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import type { TestAccount } from './support/TestAccount';

test.use({ permissions: ['notifications'] });

const addSeconds = (secondCount: number) =>
  new Date(Date.now() + secondCount * 1000).toISOString();

/** Returns a list that receives the title of each notification that any tab shows. */
async function recordAlerts(context: BrowserContext): Promise<string[]> {
  const titles: string[] = [];
  await context.exposeFunction('recordAlert', (title: string) =>
    titles.push(title),
  );
  await context.addInitScript(`
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      recordAlert(title);
      return showNotification.call(this, title, options);
    };
  `);
  return titles;
}

/** Returns a list that receives the title of each alert that the server pushes to `page`. */
function recordPushes(page: Page): string[] {
  const titles: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      const message = JSON.parse(String(payload));
      if (message.type === 'alert') {
        titles.push(message.title);
      }
    }),
  );
  return titles;
}

async function openWithPushBackup(
  page: Page,
  account: TestAccount,
): Promise<void> {
  await openApp(page, account, '/settings/reminders');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
}

test('acceptance check 7: a reminder alerts exactly once, with two tabs and the backup push', async ({
  page,
  context,
  account,
}) => {
  const alerts = await recordAlerts(context);
  const pushes = recordPushes(page);
  await openWithPushBackup(page, account);
  await (await context.newPage()).goto('/today');
  await account.createTask({
    title: 'Call plumber',
    reminderAt: addSeconds(8),
  });
  await expect(
    page.getByRole('main').getByRole('button', { name: 'Call plumber' }),
  ).toBeVisible();

  // Without the delivery report, the worker pushes a duplicate.
  await context.route('**/sync', route => route.abort());
  await expect
    .poll(() => pushes, { timeout: 30_000 })
    .toEqual(['Call plumber']);
  // A later notification proves that the push has been handled.
  await page.getByRole('button', { name: 'Send a test reminder' }).click();

  await expect.poll(() => alerts).toEqual(['Call plumber', 'Test reminder']);
});

test('the push alerts for a reminder that the device never synced', async ({
  page,
  context,
  account,
}) => {
  const alerts = await recordAlerts(context);
  await openWithPushBackup(page, account);
  await context.route(/\/sync/, route => route.abort());

  await account.createTask({
    title: 'Call plumber',
    reminderAt: addSeconds(2),
  });

  await expect(page.getByRole('alert')).toContainText('Call plumber');
  await expect.poll(() => alerts).toEqual(['Call plumber']);
});

test.describe('the service worker', () => {
  async function deliverPush(page: Page, taskId: string): Promise<void> {
    const session = await page.context().newCDPSession(page);
    const registrationId = new Promise<string>(resolve =>
      session.on(
        'ServiceWorker.workerRegistrationUpdated',
        ({ registrations }) =>
          registrations.forEach(registration =>
            resolve(registration.registrationId),
          ),
      ),
    );
    await session.send('ServiceWorker.enable');
    const data = JSON.stringify({
      type: 'alert',
      kind: 'reminder',
      notificationId: taskId,
      occurrenceKey: `${taskId}:4000000000`,
      title: 'Call plumber',
      body: '',
      taskId,
    });
    await session.send('ServiceWorker.deliverPushMessage', {
      origin: WEB_URL,
      registrationId: await registrationId,
      data,
    });
  }

  const listSilentFlags = (page: Page) =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      return (await registration.getNotifications()).map(
        ({ silent }) => silent,
      );
    });

  async function showPushedReminder(
    page: Page,
    account: TestAccount,
  ): Promise<string> {
    const taskId = await account.createTask({
      title: 'Call plumber',
      reminderAt: new Date(4_000_000_000_000).toISOString(),
    });
    await openWithPushBackup(page, account);
    await deliverPush(page, taskId);
    await expect.poll(() => listSilentFlags(page)).toEqual([false]);
    return taskId;
  }

  test('replaces the notification silently when a push repeats', async ({
    page,
    account,
  }) => {
    const taskId = await showPushedReminder(page, account);

    await deliverPush(page, taskId);

    await expect.poll(() => listSilentFlags(page)).toEqual([true]);
  });

  test('completes the task when Done is pressed', async ({
    page,
    context,
    account,
  }) => {
    await showPushedReminder(page, account);

    await context.serviceWorkers()[0]?.evaluate(`
      registration.getNotifications().then(([notification]) =>
        dispatchEvent(new NotificationEvent('notificationclick', { notification, action: 'done' })))
    `);

    await expect
      .poll(async () => (await account.findTask('Call plumber'))?.status)
      .toBe('done');
  });
});
