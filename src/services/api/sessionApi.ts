import type { CodeRequest, SessionResponse, VerifyRequest } from '../generated';
import { getErrorCode } from './ApiError';
import { type ApiClient, formatBearerHeader } from './createApiClient';

/** Also resolves when a code was mailed to the address moments ago, since that code is still valid. */
export async function requestCode(
  client: ApiClient,
  request: CodeRequest,
): Promise<void> {
  try {
    await client.post('/auth/code', request);
  } catch (error) {
    if (getErrorCode(error) !== 'codeAlreadySent') {
      throw error;
    }
  }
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
