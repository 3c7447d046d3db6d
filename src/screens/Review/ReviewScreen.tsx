import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader/StackHeader';

export function ReviewScreen(): ReactNode {
  return <StackHeader />;
}
