import type { PushConfig, PushSubscription } from '../../notify/PushClient';
import type { DevicePlatform } from '../generated';
import type { ApiClient } from './createApiClient';

export async function fetchPushConfig(client: ApiClient): Promise<PushConfig> {
  return (await client.get<PushConfig>('/push/config')).data;
}

export async function putDevice(
  client: ApiClient,
  deviceId: string,
  request: { platform: DevicePlatform; push: PushSubscription | null },
): Promise<void> {
  await client.put(`/devices/${deviceId}`, request);
}
