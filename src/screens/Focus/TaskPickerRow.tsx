import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, type RowProps } from '../../components/Row/Row';
import { isInboxTask, isTodayTask } from '../../domain/taskRules';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Task } from '../../services/generated';

type ScheduleProps = Pick<RowProps, 'icon' | 'tone' | 'subtitle'>;

function useScheduleProps(task: Task): ScheduleProps {
  const { t } = useTranslation();
  const { today, formatDay } = useDateFormat();
  if (isInboxTask(task)) {
    return { icon: Inbox, subtitle: t('common.inbox') };
  }
  if (isTodayTask(task, today)) {
    return { icon: Sun, tone: 'warning', subtitle: t('common.today') };
  }
  return task.scheduledDate === null
    ? { icon: Archive, subtitle: t('common.someday') }
    : { icon: Calendar, subtitle: formatDay(task.scheduledDate) };
}

type Props = { task: Task; onSelect: (taskId: string) => void };

export function TaskPickerRow({ task, onSelect }: Props): ReactNode {
  const scheduleProps = useScheduleProps(task);
  return (
    <Row
      title={task.title}
      onPress={() => onSelect(task.id)}
      {...scheduleProps}
    />
  );
}
