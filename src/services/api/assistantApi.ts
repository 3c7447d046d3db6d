import type {
  Assistant,
  AssistantCredentials,
  AssistantList,
  ConnectAssistantRequest,
} from '../generated';
import type { ApiClient } from './createApiClient';

export async function listAssistants(client: ApiClient): Promise<Assistant[]> {
  return (await client.get<AssistantList>('/assistants')).data.assistants;
}

export async function connectAssistant(
  client: ApiClient,
  request: ConnectAssistantRequest,
): Promise<AssistantCredentials> {
  return (await client.post<AssistantCredentials>('/assistants', request)).data;
}

export async function revokeAssistant(
  client: ApiClient,
  assistantId: string,
): Promise<void> {
  await client.delete(`/assistants/${assistantId}`);
}
