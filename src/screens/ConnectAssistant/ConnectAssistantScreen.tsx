import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader/StackHeader';

export function ConnectAssistantScreen(): ReactNode {
  return <StackHeader />;
}
