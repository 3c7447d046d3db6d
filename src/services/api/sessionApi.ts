import type { CodeRequest, SessionResponse, VerifyRequest } from '../generated';
import { type ApiClient, formatBearerHeader } from './createApiClient';

export async function requestCode(
  client: ApiClient,
  request: CodeRequest,
): Promise<void> {
  await client.post('/auth/code', request);
}

export async function verifyCode(
  client: ApiClient,
  request: VerifyRequest,
): Promise<SessionResponse> {
  const response = await client.post<SessionResponse>('/auth/verify', request);
  return response.data;
}

export async function deleteSession(
  client: ApiClient,
  token: string,
): Promise<void> {
  await client.delete('/auth/session', {
    headers: { Authorization: formatBearerHeader(token) },
  });
}
