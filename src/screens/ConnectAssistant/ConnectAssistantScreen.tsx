import { useState, type ReactNode } from 'react';
import type { AssistantCredentials } from '../../services/generated';
import { ConsentStep } from './ConsentStep';
import { CredentialsStep } from './CredentialsStep';

export function ConnectAssistantScreen(): ReactNode {
  // The token exists only in this state: the server keeps its hash, and the device stores nothing.
  const [credentials, setCredentials] = useState<AssistantCredentials | null>(
    null,
  );

  return credentials ? (
    <CredentialsStep credentials={credentials} />
  ) : (
    <ConsentStep onConnected={setCredentials} />
  );
}
