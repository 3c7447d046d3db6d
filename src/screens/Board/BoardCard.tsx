import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import {
  TaskCard,
  type TaskCardProps,
} from '../../components/TaskCard/TaskCard';
import { COLUMN_IDS } from '../../domain/boardColumns';
import { isCarriedOver } from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { selectTaskById } from '../../redux/selectors';
import type { DragSource } from './CardDragContext';
import { useMoveToColumn } from './useMoveToColumn';

type Props = DragSource & Pick<TaskCardProps, 'tabIndex'>;

export function BoardCard({ taskId, columnId, tabIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const { today, formatDay } = useDateFormat();
  const moveToColumn = useMoveToColumn();
  const task = useAppSelector(state => selectTaskById(state, taskId));

  if (!task) {
    return null;
  }

  // Any other card has the date in its column's header.
  const hasOwnDate = columnId === 'nextWeek' || isCarriedOver(task, today);
  const date = hasOwnDate ? task.scheduledDate : null;
  const otherColumnIds = COLUMN_IDS.filter(id => id !== columnId);

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const targetId = otherColumnIds.find(id => id === nativeEvent.actionName);
    if (targetId) {
      moveToColumn(taskId, targetId);
    }
  };

  return (
    <TaskCard
      task={task}
      tabIndex={tabIndex}
      meta={date ? { prefix: formatDay(date) } : undefined}
      accessibilityActions={otherColumnIds.map(name => ({
        name,
        label: t(`board.moveTo.${name}`),
      }))}
      onAccessibilityAction={handleAction}
    />
  );
}
