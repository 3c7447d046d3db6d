import type {
  AppleSignInRequest,
  GoogleSignInRequest,
  PasswordSignInRequest,
  SessionResponse,
  SetPasswordRequest,
} from '../generated';
import type { ApiClient } from './createApiClient';

export async function signInWithPassword(
  client: ApiClient,
  request: PasswordSignInRequest,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/password', request)).data;
}

export async function signInWithApple(
  client: ApiClient,
  request: AppleSignInRequest,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/apple', request)).data;
}

export async function signInWithGoogle(
  client: ApiClient,
  request: GoogleSignInRequest,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/google', request)).data;
}

/** Creates the account if needed and revokes every session but the caller's. */
export async function savePassword(
  client: ApiClient,
  request: SetPasswordRequest,
): Promise<SessionResponse> {
  return (await client.put<SessionResponse>('/auth/password', request)).data;
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}

/** The new address arrives with the next pull. */
export async function regenerateInboxAddress(client: ApiClient): Promise<void> {
  await client.post('/inbox-address/regenerate');
}
