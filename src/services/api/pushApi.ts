import type { DeviceRegistration, PushConfig } from '../generated';
import type { ApiClient } from './createApiClient';

export async function fetchPushConfig(client: ApiClient): Promise<PushConfig> {
  return (await client.get<PushConfig>('/push/config')).data;
}

export async function putDevice(
  client: ApiClient,
  deviceId: string,
  request: DeviceRegistration,
): Promise<void> {
  await client.put(`/devices/${deviceId}`, request);
}
