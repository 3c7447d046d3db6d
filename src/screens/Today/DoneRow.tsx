import { memo, type ReactNode } from 'react';
import { CheckableTaskCard } from '../../components/TaskCard/CheckableTaskCard';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectTaskById } from '../../redux/selectors';
import { useStyles } from './TodayScreen.styles';

type Props = { taskId: string };

export const DoneRow = memo(function DoneRow({ taskId }: Props): ReactNode {
  const styles = useStyles();
  const task = useAppSelector(state => selectTaskById(state, taskId));

  return (
    task && <CheckableTaskCard task={task} isCompact style={styles.doneCard} />
  );
});
