import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { Row } from '../../components/Row/Row';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { useOpenTask } from '../../hooks/useOpenTask';
import { useServices } from '../../hooks/useServices';
import type { PlannedNotification } from '../../notify/Scheduler';

const COLLAPSED_ROW_COUNT = 5;

function UpcomingRow({
  notification,
}: {
  notification: PlannedNotification;
}): ReactNode {
  const { t } = useTranslation();
  const openTask = useOpenTask();
  const { kind, title, taskId, fireAtMs } = notification;
  const value = useDateFormat().formatDayAndTime(fireAtMs);

  if (taskId !== null) {
    return (
      <Row
        icon={Bell}
        title={title}
        value={value}
        onPress={() => openTask(taskId)}
      />
    );
  }
  return kind === 'summary' ? (
    <Row icon={Sunrise} title={t('reminders.channel.summary')} value={value} />
  ) : (
    <Row icon={Timer} title={t('reminders.channel.focus')} value={value} />
  );
}

/** Lists what the scheduler holds. Of the seven summaries, only the next one is shown. */
export function UpcomingGroup(): ReactNode {
  const { t } = useTranslation();
  const { devicePlatform } = useServices();
  const [isExpanded, setExpanded] = useState(false);
  const scheduled = useNotifierStatus('scheduled');
  const nextSummary = scheduled.find(({ kind }) => kind === 'summary');
  const notifications = scheduled.filter(
    entry => entry.kind !== 'summary' || entry === nextSummary,
  );
  const visibleNotifications = isExpanded
    ? notifications
    : notifications.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = notifications.length - visibleNotifications.length;

  return (
    <Group
      title={t(
        devicePlatform === 'web'
          ? 'reminders.check.upcomingBrowser'
          : 'reminders.check.upcomingPhone',
      )}
    >
      {notifications.length === 0 && (
        <Row
          icon={Bell}
          title={t('reminders.check.upcomingEmpty')}
          subtitle={t('reminders.check.upcomingEmptyHint')}
        />
      )}
      {visibleNotifications.map(notification => (
        <UpcomingRow
          key={notification.occurrenceKey}
          notification={notification}
        />
      ))}
      {hiddenCount > 0 && (
        <Row
          icon={ChevronDown}
          title={t('reminders.check.showAll', { count: hiddenCount })}
          hasChevron={false}
          onPress={() => setExpanded(true)}
        />
      )}
    </Group>
  );
}
