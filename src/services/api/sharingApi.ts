import type {
  AcceptedInvite,
  Invite,
  InviteList,
  InvitePreview,
  InviteRequest,
  InviteTokenRequest,
} from '../generated';
import type { ApiClient } from './createApiClient';

export async function listInvites(
  client: ApiClient,
  projectId: string,
): Promise<Invite[]> {
  const response = await client.get<InviteList>(
    `/projects/${projectId}/invites`,
  );
  return response.data.invites;
}

/** Replaces a pending invite to the same address. */
export async function createInvite(
  client: ApiClient,
  projectId: string,
  request: InviteRequest,
): Promise<void> {
  await client.post(`/projects/${projectId}/invites`, request);
}

export async function revokeInvite(
  client: ApiClient,
  projectId: string,
  inviteId: string,
): Promise<void> {
  await client.delete(`/projects/${projectId}/invites/${inviteId}`);
}

/** With the caller's own `userId`, leaves the project. */
export async function removeMember(
  client: ApiClient,
  projectId: string,
  userId: string,
): Promise<void> {
  await client.delete(`/projects/${projectId}/members/${userId}`);
}

export async function previewInvite(
  client: ApiClient,
  request: InviteTokenRequest,
): Promise<InvitePreview> {
  return (await client.post<InvitePreview>('/invites/preview', request)).data;
}

export async function acceptInvite(
  client: ApiClient,
  request: InviteTokenRequest,
): Promise<AcceptedInvite> {
  return (await client.post<AcceptedInvite>('/invites/accept', request)).data;
}
