import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import { listScheduleOptions } from '../../domain/scheduleOptions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import type { Task } from '../../services/generated';
import { Group } from '../Group/Group';
import { Sheet } from '../Sheet/Sheet';
import { ScheduleOptionRow } from './ScheduleOptionRow';

type Props = {
  isVisible: boolean;
  /** Supplies the selected date and the reminder's day. Omit it when several tasks move together. */
  task?: Task;
  /** Defaults to true unless `task` is dated today. */
  hasTodayOption?: boolean;
  /** Called after `onClose`. A null `date` means Someday. */
  onSelect: (date: CalendarDate | null) => void;
  onClose: () => void;
};

export function WhenSheet({
  isVisible,
  task,
  hasTodayOption,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { CalendarPicker } = useServices();
  const { today } = useDateFormat();
  const selectedDate = task?.status === 'scheduled' ? task.scheduledDate : null;
  const includesToday = hasTodayOption ?? selectedDate !== today;
  const options = listScheduleOptions(today, task?.reminderAt ?? null).filter(
    option => includesToday || option.id !== 'today',
  );

  const selectDate = (date: CalendarDate | null) => {
    onClose();
    onSelect(date);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('review.when.title')}
      onClose={onClose}
      footer={
        <Group>
          {options.map(option => (
            <ScheduleOptionRow
              key={option.id}
              option={option}
              onPress={() => selectDate(option.date)}
            />
          ))}
        </Group>
      }
    >
      <CalendarPicker
        value={selectedDate && selectedDate >= today ? selectedDate : null}
        minimumDate={today}
        onSelect={selectDate}
      />
    </Sheet>
  );
}
