import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleOption } from '../../domain/scheduleOptions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Row } from '../Row/Row';
import { SCHEDULE_APPEARANCES } from './scheduleAppearances';

const DATE_FORMAT = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
} as const;

type Props = { option: ScheduleOption; onPress: () => void };

export function ScheduleOptionRow({ option, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { icon, tone, titleKey } = SCHEDULE_APPEARANCES[option.id];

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
