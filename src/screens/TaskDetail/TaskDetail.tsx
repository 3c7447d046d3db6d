import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader/StackHeader';

type Props = { taskId: string; isPane?: boolean; onClose: () => void };

export function TaskDetail(_props: Props): ReactNode {
  return <StackHeader />;
}
