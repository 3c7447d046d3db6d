import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toCalendarDate } from '../../domain/calendarDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import type { PromptTopic } from '../../notify/NotifierStatusStore';
import type { NotificationKind } from '../../notify/Scheduler';
import { Text } from '../Text/Text';
import { useStyles } from './NotificationHost.styles';
import { NotificationText } from './NotificationText';

const KINDS_BY_TOPIC: Record<PromptTopic, NotificationKind[]> = {
  reminder: ['reminder'],
  focus: ['focusEnd'],
  exactAlarms: ['reminder', 'focusEnd'],
};

/** Shows the user's next notification as it would look on the Lock Screen. */
export function NotificationPreview({
  topic,
}: {
  topic: PromptTopic;
}): ReactNode {
  const styles = useStyles();
  const { formatLongDate, formatTime } = useDateFormat();
  const notification = useNotifierStatus('planned').find(({ kind }) =>
    KINDS_BY_TOPIC[topic].includes(kind),
  );
  if (!notification) {
    return null;
  }

  return (
    <View aria-hidden style={styles.preview}>
      <Text variant="eyebrow" color="onPrimaryContainer" align="center">
        {formatLongDate(toCalendarDate(notification.fireAtMs))}
      </Text>
      <Text variant="display" color="onPrimaryContainer" align="center">
        {formatTime(notification.fireAtMs)}
      </Text>
      <View style={styles.previewCard}>
        <NotificationText title={notification.title} body={notification.body} />
      </View>
    </View>
  );
}
