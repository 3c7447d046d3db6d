import type { ActivityTokenRequest } from '../generated';
import type { ApiClient } from './createApiClient';

export async function putActivityToken(
  client: ApiClient,
  deviceId: string,
  request: ActivityTokenRequest,
): Promise<void> {
  await client.put(`/devices/${deviceId}/activity-token`, request);
}
