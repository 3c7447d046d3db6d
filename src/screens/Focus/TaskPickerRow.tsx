import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row/Row';
import { SCHEDULE_APPEARANCES } from '../../components/WhenSheet/scheduleAppearances';
import { getColumnId } from '../../domain/boardColumns';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { selectHorizonBoundaries } from '../../redux/selectors/boardSelectors';
import type { Task } from '../../services/generated';

const INBOX_APPEARANCE = {
  icon: Inbox,
  tone: 'neutral',
  titleKey: 'common.inbox',
} as const;

type Props = { task: Task; onSelect: (taskId: string) => void };

export function TaskPickerRow({ task, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const columnId = getColumnId(task, useAppSelector(selectHorizonBoundaries));
  const laterDate = columnId === 'nextWeek' ? task.scheduledDate : null;
  const { icon, tone, titleKey } = columnId
    ? SCHEDULE_APPEARANCES[columnId]
    : INBOX_APPEARANCE;

  return (
    <Row
      icon={icon}
      tone={tone}
      title={task.title}
      subtitle={laterDate ? formatDay(laterDate) : t(titleKey)}
      hasChevron={false}
      onPress={() => onSelect(task.id)}
    />
  );
}
