import type { InvitePreview } from '../../src/services/generated';
import { clickButton } from '../support/clickButton';
import { inviteToNewProject } from '../support/invites';
import { openApp } from '../support/openApp';
import { createEmailAddress } from '../support/TestAccount';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

async function createSharedProject(
  { robin, sam }: SceneContext,
  projectName?: string,
) {
  const invite = await inviteToNewProject(robin, sam.user.email, projectName);
  await sam.api.post('/invites/accept', { token: invite.token });
  return invite;
}

async function openOwnerView(
  context: SceneContext,
  projectName?: string,
  email = createEmailAddress('alex'),
) {
  const { page, robin } = context;
  const { projectId } = await createSharedProject(context, projectName);
  await robin.api.post(`/projects/${projectId}/invites`, { email });
  await openApp(page, robin, `/projects/${projectId}/share`);
  await page.getByText(email).waitFor();
  return email;
}

async function openMemberView(context: SceneContext) {
  const { page, sam, t } = context;
  const { projectId } = await createSharedProject(context);
  await openApp(page, sam, `/projects/${projectId}/share`);
  await page.getByText(t('accounts.share.memberIntro')).waitFor();
}

/** The response is replaced because a real invite takes seven days to expire. */
async function openUnusableInvite(
  { page, sam, t }: SceneContext,
  state: 'expired' | 'revoked' | 'used',
) {
  const json: InvitePreview = {
    state,
    email: sam.user.email,
    inviterName: 'Robin',
    projectName: null,
    projectId: null,
  };
  await page.route('**/invites/preview', route => route.fulfill({ json }));
  await openApp(page, sam, '/invite/token');
  await page.getByText(t(`accounts.accept.${state}Title`)).waitFor();
}

export const sharingScenes: Scenes = {
  'share-owner': async context => {
    await openOwnerView(context);
  },
  'share-long-content': async context => {
    const { sam } = context;
    await sam.pushMutation(
      'user.update',
      { displayName: LONG_TITLE.slice(0, 80) },
      sam.user.id,
    );
    await openOwnerView(
      context,
      LONG_TITLE.slice(0, 60),
      createEmailAddress('alexandra.featherstonehaugh.cholmondeley'),
    );
  },
  'share-offline': async context => {
    const { page, t } = context;
    await openOwnerView(context);
    await page.context().setOffline(true);
    await page.getByLabel(t('accounts.emailAddress')).fill('kim@example.com');
    await clickButton(page, t('accounts.share.invite'));
    await page.getByRole('alert').waitFor();
  },
  'share-remove-member': async context => {
    const { page, sam, t } = context;
    await openOwnerView(context);
    await clickButton(
      page,
      t('accounts.share.removeNamed', { name: sam.user.displayName }),
    );
    await page.getByRole('dialog').waitFor();
  },
  'share-revoke-invite': async context => {
    const email = await openOwnerView(context);
    await clickButton(
      context.page,
      context.t('accounts.revokeNamed', { name: email }),
    );
    await context.page.getByRole('dialog').waitFor();
  },
  'share-member': openMemberView,
  'share-leave': async context => {
    await openMemberView(context);
    await clickButton(context.page, context.t('accounts.share.leave'));
    await context.page.getByRole('dialog').waitFor();
  },
  'invite-loading': async ({ page, sam, t }) => {
    await page.route('**/invites/preview', () => {});
    await openApp(page, sam, '/invite/token');
    await page
      .getByRole('progressbar', { name: t('common.loading') })
      .waitFor();
  },
  'invite-pending': async ({ page, robin, sam, t }) => {
    const { token } = await inviteToNewProject(robin, sam.user.email);
    await openApp(page, sam, `/invite/${token}`);
    await page.getByText(t('accounts.accept.assistantsNote')).waitFor();
  },
  'invite-wrong-account': async ({ page, robin, sam, t }) => {
    const { token } = await inviteToNewProject(
      robin,
      createEmailAddress('alex'),
    );
    await openApp(page, sam, `/invite/${token}`);
    await page.getByText(t('errors.wrongAccount')).waitFor();
  },
  'invite-joined': async context => {
    const { token } = await createSharedProject(context);
    await openApp(context.page, context.sam, `/invite/${token}`);
    await context.page
      .getByText(context.t('accounts.accept.joinedTitle'))
      .waitFor();
  },
  'invite-expired': context => openUnusableInvite(context, 'expired'),
  'invite-revoked': context => openUnusableInvite(context, 'revoked'),
  'invite-used': context => openUnusableInvite(context, 'used'),
  'invite-not-found': async ({ page, sam, t }) => {
    await openApp(page, sam, '/invite/token');
    await page.getByText(t('accounts.accept.notFoundTitle')).waitFor();
  },
  'invite-offline': async ({ page, sam, t }) => {
    await page.route('**/invites/preview', route => route.abort());
    await openApp(page, sam, '/invite/token');
    await page.getByText(t('accounts.accept.loadFailed')).waitFor();
  },
};
