import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../domain/calendarDate';
import { getDaysUntilPurge } from '../../domain/getDaysUntilPurge';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { DateFormat } from '../../i18n/createDateFormat';
import type { Task } from '../../services/generated';
import { IconButton } from '../IconButton/IconButton';
import { CheckableTaskCard } from '../TaskCard/CheckableTaskCard';
import { TaskCard } from '../TaskCard/TaskCard';
import { useStyles } from './TaskList.styles';

type Props = { task: Task; hidesProject: boolean };

/** Returns the date that the section heading does not already give. */
function formatRowDate(
  { completedAt, scheduledDate }: Task,
  dateFormat: DateFormat,
): string | undefined {
  if (completedAt) {
    return dateFormat.formatPastDay(toCalendarDate(completedAt));
  }
  return scheduledDate && scheduledDate > dateFormat.today
    ? dateFormat.formatDay(scheduledDate)
    : undefined;
}

export const TaskListRow = memo(function TaskListRow({
  task,
  hidesProject,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { restoreTask } = useTaskActions();
  const dateFormat = useDateFormat();
  const styles = useStyles();

  if (!task.droppedAt) {
    return (
      <CheckableTaskCard
        task={task}
        meta={{ hidesProject, prefix: formatRowDate(task, dateFormat) }}
        style={styles.row}
      />
    );
  }
  return (
    <TaskCard
      task={task}
      meta={{
        hidesProject,
        prefix: t('projects.dropped.daysLeft', {
          count: getDaysUntilPurge(task.droppedAt, clock.now()),
        }),
      }}
      trailing={
        <IconButton
          icon={Undo2}
          variant="tonal"
          label={t('projects.dropped.restoreTask', { title: task.title })}
          onPress={() => restoreTask(task.id)}
        />
      }
      style={styles.row}
    />
  );
});
