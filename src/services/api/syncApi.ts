import type { PullResponse, PushRequest, PushResponse } from '../generated';
import type { ApiClient } from './createApiClient';

export async function postMutations(
  client: ApiClient,
  request: PushRequest,
  signal: AbortSignal,
): Promise<PushResponse> {
  const response = await client.post<PushResponse>('/sync', request, {
    signal,
  });
  return response.data;
}

/** Fetches one page of the changes after `cursor`, or from the beginning if it is null. */
export async function fetchChanges(
  client: ApiClient,
  { cursor, limit }: { cursor: string | null; limit?: number },
  signal: AbortSignal,
): Promise<PullResponse> {
  const response = await client.get<PullResponse>('/sync', {
    params: { since: cursor ?? undefined, limit },
    signal,
  });
  return response.data;
}
