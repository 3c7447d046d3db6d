import { useCallback } from 'react';
import { getColumnDate, type ColumnId } from '../../domain/boardColumns';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTaskActions } from '../../hooks/useTaskActions';

export function useMoveToColumn(): (
  taskId: string,
  columnId: ColumnId,
) => void {
  const { today } = useDateFormat();
  const { scheduleTasks } = useTaskActions();

  return useCallback(
    (taskId, columnId) =>
      scheduleTasks([taskId], getColumnDate(columnId, today)),
    [scheduleTasks, today],
  );
}
