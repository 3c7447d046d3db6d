import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button/Button';
import { HeaderSummary } from '../../components/TabHeader/HeaderSummary';
import { TabHeader } from '../../components/TabHeader/TabHeader';
import {
  addDays,
  toCalendarDate,
  type CalendarDate,
} from '../../domain/calendarDate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { selectInboxCount } from '../../redux/selectors';
import { selectOldestInboxCreatedAt } from '../../redux/selectors/captureSelectors';
import { useDayPeriod } from './useDayPeriod';

type Props = { isCollapsed: SharedValue<boolean> };

export function InboxHeader({ isCollapsed }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatPastDay } = useDateFormat();
  const dayPeriod = useDayPeriod();
  const count = useAppSelector(selectInboxCount);
  const oldestCreatedAt = useAppSelector(selectOldestInboxCreatedAt);

  const describeOldest = (date: CalendarDate) => {
    if (date >= today) {
      return t('capture.inbox.oldestToday');
    }
    return date === addDays(today, -1)
      ? t('capture.inbox.oldestYesterday')
      : t('capture.inbox.oldestFrom', { day: formatPastDay(date) });
  };

  return (
    <TabHeader
      isTinted
      isCollapsed={isCollapsed}
      eyebrow={t(`capture.inbox.greeting.${dayPeriod}`)}
      title={t('common.inbox')}
    >
      {oldestCreatedAt ? (
        <>
          <HeaderSummary
            title={t('capture.inbox.waiting', { count })}
            detail={describeOldest(toCalendarDate(oldestCreatedAt))}
          />
          <Button
            size="small"
            icon={Sunrise}
            label={t('capture.inbox.review')}
            onPress={() => navigation.navigate('Review')}
          />
        </>
      ) : null}
    </TabHeader>
  );
}
