import type { ReactNode } from 'react';
import { Checkbox } from '../Checkbox/Checkbox';
import { TaskCard, type TaskCardProps } from './TaskCard';
import { useDelayedCompletion } from './useDelayedCompletion';

type Props = Omit<TaskCardProps, 'leading' | 'isDone'>;

/** A `TaskCard` whose checkbox completes or reopens the task. Key it by task id: it holds a pending completion. */
export function CheckableTaskCard({ task, ...cardProps }: Props): ReactNode {
  const { isChecked, toggleChecked } = useDelayedCompletion(task);

  return (
    <TaskCard
      task={task}
      isDone={isChecked}
      leading={
        <Checkbox
          label={task.title}
          isChecked={isChecked}
          onPress={toggleChecked}
        />
      }
      {...cardProps}
    />
  );
}
