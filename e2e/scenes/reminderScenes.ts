import type { Page } from '@playwright/test';
import { openApp } from '../support/openApp';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

const addSeconds = (secondCount: number) =>
  new Date(Date.now() + secondCount * 1000).toISOString();

/** Playwright can grant a permission, but cannot deny or reset it. */
async function setNotificationPermission(
  page: Page,
  permission: NotificationPermission,
): Promise<void> {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(
    value => Object.defineProperty(Notification, 'permission', { value }),
    permission,
  );
}

async function openReminderSheet(
  { page, robin, t }: SceneContext,
  permission: NotificationPermission,
): Promise<void> {
  await setNotificationPermission(page, permission);
  const taskId = await robin.createTask({
    title: 'Call plumber',
    reminderAt: addSeconds(3 * 60 * 60),
  });
  await openApp(page, robin, `/tasks/${taskId}`);
  await page
    .getByRole('button', { name: t('reminders.notification.reminder') })
    .click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
}

async function openReminderCheck(
  { page, robin, t }: SceneContext,
  permission: NotificationPermission,
): Promise<void> {
  await setNotificationPermission(page, permission);
  await openApp(page, robin, '/settings/reminders');
  await page.getByText(t('reminders.channel.summary')).waitFor();
}

async function fireReminders(
  { page, robin, t }: SceneContext,
  titles: string[],
): Promise<void> {
  await openApp(page, robin, '/today');
  const reminderAt = addSeconds(3);
  for (const title of titles) {
    await robin.createTask({ title, reminderAt });
  }
  await page
    .getByRole('button', { name: t('reminders.action.snooze') })
    .waitFor();
}

export const reminderScenes: Scenes = {
  'reminder-sheet': context => openReminderSheet(context, 'granted'),
  'reminder-sheet-denied': context => openReminderSheet(context, 'denied'),
  'reminder-sheet-undetermined': context =>
    openReminderSheet(context, 'default'),
  'reminder-sheet-past': async context => {
    const { page, t } = context;
    await openReminderSheet(context, 'granted');
    const dayInput = page.getByLabel(t('reminders.sheet.day'), { exact: true });
    await dayInput.fill((await dayInput.getAttribute('min')) ?? '');
    await page
      .getByLabel(t('reminders.sheet.time'), { exact: true })
      .fill('00:00');
    await page.getByText(t('reminders.sheet.pastTime')).waitFor();
  },
  'reminder-permission': async context => {
    const { page, t } = context;
    await openReminderSheet(context, 'default');
    await page.getByRole('dialog').getByRole('button').last().click();
    await page.getByText(t('reminders.permission.reminderMessage')).waitFor();
  },
  'reminder-permission-focus': async ({ page, robin, t }) => {
    await setNotificationPermission(page, 'default');
    await openApp(page, robin, '/focus');
    await page
      .getByRole('button', { name: t('focus.start'), exact: true })
      .click();
    await page.getByText(t('reminders.notification.focusEndTitle')).waitFor();
  },
  'reminder-banner': context => fireReminders(context, ['Take the bins out']),
  'reminder-banner-long': context =>
    fireReminders(context, [LONG_TITLE, LONG_TITLE]),
  'reminder-check': context => openReminderCheck(context, 'granted'),
  'reminder-check-undetermined': context =>
    openReminderCheck(context, 'default'),
  'reminder-check-denied-long': async context => {
    await context.robin.createTask({
      title: LONG_TITLE,
      reminderAt: addSeconds(600),
    });
    await openReminderCheck(context, 'denied');
  },
  'reminder-check-empty-offline': async ({ page, robin, t }) => {
    await setNotificationPermission(page, 'granted');
    await page.route(/\/(sync|push\/config)/, route => route.abort());
    await openApp(page, robin, '/settings/reminders');
    await page.getByText(t('reminders.check.backupFailed')).waitFor();
  },
  'reminder-summary': async ({ page, robin, t }) => {
    await setNotificationPermission(page, 'default');
    await openApp(page, robin, '/settings');
    await page
      .getByRole('button', { name: t('reminders.settings.summary') })
      .click();
    await page.getByRole('switch').waitFor();
  },
};
