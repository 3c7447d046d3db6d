import type { ReactNode } from 'react';
import { Checkbox } from '../Checkbox/Checkbox';
import { CollapsingRow } from './CollapsingRow';
import { TaskCard, type TaskCardProps } from './TaskCard';
import { useDelayedCompletion } from './useDelayedCompletion';

type Props = Omit<TaskCardProps, 'leading' | 'isDone'> & {
  /** Set in a list that removes a task once it is done. */
  collapsesWhenChecked?: boolean;
};

/** A `TaskCard` whose checkbox completes or reopens the task. Key it by task id: it holds a pending completion. */
export function CheckableTaskCard({
  task,
  collapsesWhenChecked = false,
  ...cardProps
}: Props): ReactNode {
  const { isChecked, toggleChecked } = useDelayedCompletion(task);

  const card = (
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
  return collapsesWhenChecked ? (
    <CollapsingRow isChecked={isChecked}>{card}</CollapsingRow>
  ) : (
    card
  );
}
