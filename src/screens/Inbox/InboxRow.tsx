import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { IconTile } from '../../components/IconTile/IconTile';
import { SOURCE_ICONS } from '../../components/TaskCard/sourceIcons';
import { TaskCard } from '../../components/TaskCard/TaskCard';
import type { Task } from '../../services/generated';
import { durationsMs } from '../../theme';
import { useStyles } from './InboxScreen.styles';
import { useCaptureTime } from './useCaptureTime';

const SLIDE_IN = FadeInUp.duration(durationsMs.medium);

export const InboxRow = memo(function InboxRow({
  task,
}: {
  task: Task;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, isNew } = useCaptureTime(task.createdAt);

  return (
    <Animated.View entering={isNew ? SLIDE_IN : undefined} style={styles.row}>
      <TaskCard
        task={task}
        leading={<IconTile icon={SOURCE_ICONS[task.source]} />}
        meta={{ prefix: label }}
        accessibilityHint={t(`capture.inbox.source.${task.source}`)}
      />
    </Animated.View>
  );
});
