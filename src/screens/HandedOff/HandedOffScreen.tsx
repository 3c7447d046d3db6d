import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader/StackHeader';

export function HandedOffScreen(): ReactNode {
  return <StackHeader />;
}
