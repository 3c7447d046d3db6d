import { createEmailAddress } from '../support/TestAccount';
import type { SceneContext, Scenes } from './Scene';

async function enterEmail(
  { page, t }: SceneContext,
  email = createEmailAddress('robin'),
) {
  await page.goto('/');
  await page.getByLabel(t('accounts.emailAddress')).fill(email);
}

async function openCodeEntry(context: SceneContext, email?: string) {
  await enterEmail(context, email);
  await context.page.keyboard.press('Enter');
  const codeInput = context.page.getByLabel(context.t('accounts.code.label'));
  await codeInput.waitFor();
  return codeInput;
}

async function openPasswordSignIn(context: SceneContext) {
  await enterEmail(context);
  await context.page
    .getByRole('button', { name: context.t('accounts.signIn.usePassword') })
    .click();
}

export const signInScenes: Scenes = {
  'sign-in': async ({ page, t }) => {
    await page.goto('/');
    await page.getByLabel(t('accounts.emailAddress')).waitFor();
  },
  'sign-in-offline': async context => {
    await enterEmail(context, 'robin@example.com');
    await context.page.context().setOffline(true);
    await context.page.keyboard.press('Enter');
    await context.page.getByRole('alert').waitFor();
  },
  'sign-in-code': async context => {
    const codeInput = await openCodeEntry(
      context,
      createEmailAddress('robin.alexandra.featherstonehaugh.cholmondeley'),
    );
    await codeInput.fill('481');
  },
  'sign-in-code-wrong': async context => {
    await (await openCodeEntry(context)).fill('481902');
    await context.page.getByRole('alert').waitFor();
  },
  'sign-in-code-offline': async context => {
    const codeInput = await openCodeEntry(context);
    await context.page.context().setOffline(true);
    await codeInput.fill('481902');
    await context.page.getByRole('alert').waitFor();
  },
  'sign-in-password-wrong': async context => {
    const { page, t } = context;
    await openPasswordSignIn(context);
    await page
      .getByLabel(t('accounts.password.label'), { exact: true })
      .fill('not the password');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
  },
  'sign-in-new-password': async context => {
    const { page, t } = context;
    await openPasswordSignIn(context);
    await page
      .getByRole('button', { name: t('accounts.password.createOrReset') })
      .click();
    await page.getByLabel(t('accounts.code.label')).fill('481902');
  },
};
