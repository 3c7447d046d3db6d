import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { HeaderSummary } from '../../components/TabHeader/HeaderSummary';
import { TabHeader } from '../../components/TabHeader/TabHeader';
import { findNextReminderToday } from '../../domain/upcomingReminder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsWide } from '../../hooks/useIsWide';
import {
  selectDoneTodayTaskIds,
  selectInboxCount,
  selectResponsibleTasks,
  selectTodayTaskIds,
} from '../../redux/selectors';
import { TodayProgress } from './TodayProgress';

type Props = { isCollapsed: SharedValue<boolean> };

/** Returns the next reminder of the day, or else the size of the Inbox. */
function useSummaryDetail(): string | null {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const nowMs = useCurrentTime();
  const tasks = useAppSelector(selectResponsibleTasks);
  const inboxCount = useAppSelector(selectInboxCount);
  const reminderAt = useMemo(
    () => findNextReminderToday(tasks, nowMs),
    [tasks, nowMs],
  );

  if (reminderAt) {
    return t('review.today.nextReminder', { time: formatTime(reminderAt) });
  }
  return inboxCount > 0
    ? t('review.today.inboxCount', { count: inboxCount })
    : null;
}

export function TodayHeader({ isCollapsed }: Props): ReactNode {
  const { t } = useTranslation();
  const { today, formatLongDate } = useDateFormat();
  const isWide = useIsWide();
  const detail = useSummaryDetail();
  const openCount = useAppSelector(selectTodayTaskIds).length;
  const doneCount = useAppSelector(selectDoneTodayTaskIds).length;
  const totalCount = openCount + doneCount;
  const progress = (
    <TodayProgress doneCount={doneCount} totalCount={totalCount} />
  );

  return (
    <TabHeader
      isTinted
      isCollapsed={isCollapsed}
      eyebrow={formatLongDate(today)}
      title={t('common.today')}
    >
      {totalCount > 0 && (
        <>
          {!isWide && progress}
          <HeaderSummary
            title={
              openCount > 0
                ? t('review.today.remaining', { count: openCount })
                : t('review.today.allDone')
            }
            detail={detail}
          />
          {isWide && progress}
        </>
      )}
    </TabHeader>
  );
}
