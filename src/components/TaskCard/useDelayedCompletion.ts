import { useRef, useState } from 'react';
import { useSaveOnExit } from '../../hooks/useSaveOnExit';
import { useServices } from '../../hooks/useServices';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { Task } from '../../services/generated';

export const COMPLETION_DELAY_MS = 700;

type DelayedCompletion = { isChecked: boolean; toggleChecked: () => void };

/** Checks at once and completes the task after a delay, during which another toggle cancels. */
export function useDelayedCompletion(task: Task): DelayedCompletion {
  const { playHaptic } = useServices();
  const { completeTask, reopenTask } = useTaskActions();
  const [isPending, setIsPending] = useState(false);
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancelCompletion = () => {
    clearTimeout(timeoutId.current);
    timeoutId.current = undefined;
    setIsPending(false);
  };

  const flushCompletion = () => {
    if (timeoutId.current !== undefined) {
      cancelCompletion();
      completeTask(task.id, { hasHaptic: false });
    }
  };

  useSaveOnExit(flushCompletion);

  const toggleChecked = () => {
    if (timeoutId.current !== undefined) {
      cancelCompletion();
    } else if (task.status === 'done') {
      reopenTask(task.id);
    } else {
      playHaptic('success');
      setIsPending(true);
      timeoutId.current = setTimeout(flushCompletion, COMPLETION_DELAY_MS);
    }
  };

  return { isChecked: isPending || task.status === 'done', toggleChecked };
}
