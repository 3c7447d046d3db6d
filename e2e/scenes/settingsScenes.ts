import { clickButton } from '../support/clickButton';
import { openApp } from '../support/openApp';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

const ASSISTANT_LABEL = 'Laptop assistant';

async function openSettings(
  { page, robin }: SceneContext,
  label = ASSISTANT_LABEL,
) {
  await robin.api.post('/assistants', { label });
  await openApp(page, robin, '/settings');
  await page.getByText(label).waitFor();
}

async function openSettingsSheet(context: SceneContext, rowName: string) {
  await openSettings(context);
  await context.page.getByRole('button', { name: rowName }).click();
  await context.page.getByRole('dialog').waitFor();
}

async function openCredentials({ page, robin, t }: SceneContext) {
  await openApp(page, robin, '/settings/assistants/new');
  await clickButton(page, t('accounts.connect.confirm'));
  await page.getByText(t('accounts.connect.shownOnce')).waitFor();
}

export const settingsScenes: Scenes = {
  settings: context => openSettings(context),
  'settings-long-content': async context => {
    const { page, robin, t } = context;
    await robin.pushMutation(
      'user.update',
      { displayName: LONG_TITLE.slice(0, 80) },
      robin.user.id,
    );
    await openSettings(context, LONG_TITLE.slice(0, 60));
    await page
      .getByRole('button', { name: t('accounts.deletion.title') })
      .scrollIntoViewIfNeeded();
  },
  'settings-assistants-error': async ({ page, robin, t }) => {
    await page.route('**/assistants', route => route.abort());
    await openApp(page, robin, '/settings');
    await page.getByText(t('accounts.loadFailed')).waitFor();
  },
  'settings-new-address': context =>
    openSettingsSheet(context, context.t('accounts.inboxAddress.regenerate')),
  'settings-revoke-assistant': context =>
    openSettingsSheet(
      context,
      context.t('accounts.revokeNamed', { name: ASSISTANT_LABEL }),
    ),
  'settings-appearance': context =>
    openSettingsSheet(context, context.t('accounts.appearance.title')),
  'settings-name': context =>
    openSettingsSheet(context, context.robin.user.email),
  'settings-sign-out': context =>
    openSettingsSheet(context, context.t('accounts.signOut.action')),
  'settings-sign-out-unsent': async context => {
    const { page, robin, t } = context;
    await openSettingsSheet(context, robin.user.email);
    await page.context().setOffline(true);
    await clickButton(page, t('common.save'));
    await clickButton(page, t('accounts.signOut.action'));
    await page
      .getByRole('button', { name: t('accounts.signOut.discard') })
      .waitFor();
  },
  'settings-password': ({ page, robin }) =>
    openApp(page, robin, '/settings/password'),
  'settings-delete-account': ({ page, robin }) =>
    openApp(page, robin, '/settings/delete-account'),
  'assistant-consent': ({ page, robin }) =>
    openApp(page, robin, '/settings/assistants/new'),
  'assistant-credentials': openCredentials,
  'assistant-token-not-copied': async context => {
    await openCredentials(context);
    await clickButton(context.page, context.t('common.finish'));
    await context.page.getByRole('dialog').waitFor();
  },
};
