import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleOption } from '../../domain/scheduleOptions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Row } from '../Row/Row';

const APPEARANCES = {
  reminderDay: {
    icon: Bell,
    tone: 'warning',
    titleKey: 'review.when.reminderDay',
  },
  today: { icon: Sun, tone: 'primary', titleKey: 'common.today' },
  tomorrow: { icon: Sunrise, tone: 'warning', titleKey: 'common.tomorrow' },
  nextWeek: { icon: CalendarRange, tone: 'info', titleKey: 'common.nextWeek' },
  someday: { icon: Archive, tone: 'neutral', titleKey: 'common.someday' },
} as const;

const DATE_FORMAT = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
} as const;

type Props = { option: ScheduleOption; onPress: () => void };

export function ScheduleOptionRow({ option, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { icon, tone, titleKey } = APPEARANCES[option.id];

  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(titleKey)}
      value={
        option.date
          ? formatDate(option.date, DATE_FORMAT)
          : t('review.when.noDate')
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
