import { clickButton } from './support/clickButton';
import { expect, test } from './support/fixtures';
import { inviteToNewProject, waitForInviteToken } from './support/invites';
import { openApp } from './support/openApp';
import { signInWithCode } from './support/signInWithCode';
import { createEmailAddress, TestAccount } from './support/TestAccount';

test('acceptance check 9: an invited member sees the project and receives a handed-off task', async ({
  page,
  account: owner,
  createDevice,
}) => {
  const member = await TestAccount.create();
  const memberPage = await createDevice();
  const memberTask = memberPage
    .getByText('Buy paint')
    .filter({ visible: true });
  const projectId = await owner.pushMutation('project.create', {
    name: 'Home',
  });
  await owner.createTask({ title: 'Buy paint', projectId });

  await test.step('invite and accept', async () => {
    await openApp(page, owner, `/projects/${projectId}/share`);
    await page.getByLabel('Email address').fill(member.user.email);
    const token = await waitForInviteToken(member.user.email, () =>
      clickButton(page, 'Invite'),
    );
    await openApp(memberPage, member, `/invite/${token}`);
    await clickButton(memberPage, 'Join project');
    await expect(memberTask).toBeVisible();
  });

  await test.step('hand off from the review card', async () => {
    await clickButton(memberPage, 'Back');
    await expect(memberPage.getByText('Nothing waiting')).toBeVisible();
    await page.goto('/review');
    await clickButton(page, 'Hand off');
    await page.getByRole('button', { name: member.user.email }).click();
    await expect(memberPage.getByText('1 waiting')).toBeVisible();
    await expect(memberTask.first()).toBeVisible();
  });
});

test('an invite link opens after the recipient creates an account', async ({
  page,
  account: owner,
}) => {
  const email = createEmailAddress();
  const { token } = await inviteToNewProject(owner, email, 'Garden');
  await page.goto(`/invite/${token}`);

  await signInWithCode(page, email);

  await expect(page.getByText('Join Garden')).toBeVisible();
});

test('an invite link opens after switching to the invited account', async ({
  page,
  account: owner,
}) => {
  const email = createEmailAddress();
  const { token } = await inviteToNewProject(owner, email, 'Garden');
  await openApp(page, await TestAccount.create(), `/invite/${token}`);

  await clickButton(page, 'Switch account');
  await signInWithCode(page, email);

  await expect(page.getByText('Join Garden')).toBeVisible();
});

test('an invite link survives a reload while switching account', async ({
  page,
  account: owner,
}) => {
  const email = createEmailAddress();
  const { token } = await inviteToNewProject(owner, email, 'Garden');
  await openApp(page, await TestAccount.create(), `/invite/${token}`);
  await clickButton(page, 'Switch account');
  await page.getByLabel('Email address').waitFor();
  await page.waitForFunction(() => !localStorage.getItem('sessionToken'));

  await page.reload();
  await signInWithCode(page, email);

  await expect(page.getByText('Join Garden')).toBeVisible();
});

test('the link of a revoked invite says so', async ({
  page,
  account: owner,
}) => {
  const recipient = await TestAccount.create();
  const { projectId, inviteId, token } = await inviteToNewProject(
    owner,
    recipient.user.email,
  );
  await owner.api.delete(`/projects/${projectId}/invites/${inviteId}`);

  await openApp(page, recipient, `/invite/${token}`);

  await expect(page.getByText('This invite was revoked')).toBeVisible();
});

test('a removed member loses the project without reloading', async ({
  page,
  account: owner,
  createDevice,
}) => {
  const member = await TestAccount.create();
  const { projectId, token } = await inviteToNewProject(
    owner,
    member.user.email,
  );
  await member.api.post('/invites/accept', { token });
  const memberPage = await createDevice();
  await openApp(memberPage, member, `/projects/${projectId}/share`);
  await expect(memberPage.getByText('Leave project')).toBeVisible();
  await openApp(page, owner, `/projects/${projectId}/share`);

  await clickButton(page, `Remove ${member.user.displayName}`);
  await clickButton(page, 'Remove member');

  await expect(memberPage.getByText('Project not found')).toBeVisible();
});
