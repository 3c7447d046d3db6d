import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader/StackHeader';

export function DeleteAccountScreen(): ReactNode {
  return <StackHeader />;
}
