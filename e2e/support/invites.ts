import type { Invite } from '../../src/services/generated';
import { waitForMessage } from './mailbox';
import type { TestAccount } from './TestAccount';

/** Runs `action` and returns the token in the invite mail that it causes. */
export async function waitForInviteToken(
  email: string,
  action: () => Promise<unknown>,
): Promise<string> {
  const { text } = await waitForMessage(email, action);
  return text.match(/\/invite\/([\w-]+)/)![1]!;
}

/** Creates a project of `owner` and invites `email` to it. */
export async function inviteToNewProject(
  owner: TestAccount,
  email: string,
  projectName = 'Garden',
): Promise<{ projectId: string; inviteId: string; token: string }> {
  const projectId = await owner.pushMutation('project.create', {
    name: projectName,
  });
  const invitesPath = `/projects/${projectId}/invites`;
  const token = await waitForInviteToken(email, () =>
    owner.api.post(invitesPath, { email }),
  );
  const { data } = await owner.api.get<{ invites: [Invite] }>(invitesPath);
  return { projectId, inviteId: data.invites[0].id, token };
}
