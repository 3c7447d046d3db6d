import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { ReminderSheet } from '../../components/ReminderSheet/ReminderSheet';
import { Row, type RowProps } from '../../components/Row/Row';
import { WhenSheet } from '../../components/WhenSheet/WhenSheet';
import {
  isCarriedOver,
  isInboxTask,
  isOpenTask,
  isTodayTask,
} from '../../domain/taskRules';
import { getReminderDelay } from '../../domain/upcomingReminder';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { Task } from '../../services/generated';
import { useActiveSheet } from './useActiveSheet';

function useWhenRowProps(task: Task): Partial<RowProps> {
  const { t } = useTranslation();
  const { today, formatDay } = useDateFormat();

  if (isInboxTask(task)) {
    return { icon: Inbox, value: t('common.inbox') };
  }
  if (isTodayTask(task, today)) {
    const subtitle = isCarriedOver(task, today)
      ? t('common.carriedOver')
      : undefined;
    return { icon: Sun, tone: 'warning', value: t('common.today'), subtitle };
  }
  if (task.scheduledDate !== null) {
    return {
      icon: Calendar,
      tone: 'info',
      value: formatDay(task.scheduledDate),
    };
  }
  return isOpenTask(task)
    ? { icon: Archive, value: t('common.someday') }
    : { icon: Calendar, value: t('review.when.noDate') };
}

function useReminderRowProps(task: Task): Partial<RowProps> {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const nowMs = useCurrentTime();

  if (task.reminderAt === null) {
    return { value: t('review.detail.noReminder') };
  }
  const delay = getReminderDelay(task.reminderAt, nowMs);
  return {
    tone: delay ? 'warning' : 'neutral',
    value: formatDayAndTime(task.reminderAt),
    subtitle: delay
      ? t(`review.detail.reminderDelay.${delay.unit}`, { count: delay.count })
      : t('review.detail.reminderPassed'),
  };
}

/** The When and Reminder rows. A done or dropped task has no Reminder row, since it never alerts. */
export function ScheduleGroup({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { scheduleTasks } = useTaskActions();
  const { sheetName, openSheet, closeSheet } = useActiveSheet<
    'when' | 'reminder'
  >();
  const whenRowProps = useWhenRowProps(task);
  const reminderRowProps = useReminderRowProps(task);

  return (
    <>
      <Group>
        <Row
          {...whenRowProps}
          title={t('review.detail.when')}
          onPress={() => openSheet('when')}
        />
        {isOpenTask(task) && (
          <Row
            {...reminderRowProps}
            icon={Bell}
            title={t('review.detail.reminder')}
            onPress={() => openSheet('reminder')}
          />
        )}
      </Group>
      <WhenSheet
        isVisible={sheetName === 'when'}
        task={task}
        onSelect={date => scheduleTasks([task.id], date)}
        onClose={closeSheet}
      />
      <ReminderSheet
        taskId={sheetName === 'reminder' ? task.id : null}
        onClose={closeSheet}
      />
    </>
  );
}
