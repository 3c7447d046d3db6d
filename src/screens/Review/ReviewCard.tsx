import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { canChangeTaskProject } from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { selectProjectById, selectUserId } from '../../redux/selectors';
import type { Task } from '../../services/generated';
import { sizes } from '../../theme';
import { useStyles } from './ReviewCard.styles';
import { ReviewCardHeader } from './ReviewCardHeader';
import { TaskPreview } from './TaskPreview';

type Props = {
  task: Task;
  onEditProject: () => void;
  onEditReminder: () => void;
  onComplete: () => void;
};

export function ReviewCard({
  task,
  onEditProject,
  onEditReminder,
  onComplete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useDateFormat();
  const userId = useAppSelector(selectUserId);
  const project = useAppSelector(state =>
    selectProjectById(state, task.projectId),
  );
  const canEditProject = userId !== null && canChangeTaskProject(task, userId);
  const reminderTime = task.reminderAt
    ? formatDayAndTime(task.reminderAt)
    : undefined;
  // Without their icons, the three chips fit one line of a narrow card.
  const hasIcons = useWindowDimensions().width >= sizes.narrowBreakpoint;

  return (
    <View style={styles.card}>
      <ReviewCardHeader task={task} project={project} />
      <TaskPreview title={task.title} notes={task.notes} />
      <View style={styles.chips}>
        <Chip
          icon={hasIcons ? Hash : undefined}
          tone={project ? 'primary' : 'neutral'}
          label={project?.name ?? t('common.project')}
          aria-label={
            project && t('review.card.projectLabel', { name: project.name })
          }
          onPress={canEditProject ? onEditProject : undefined}
        />
        <Chip
          icon={hasIcons || reminderTime ? Bell : undefined}
          tone={reminderTime ? 'warning' : 'neutral'}
          label={reminderTime ?? t('review.card.addReminder')}
          aria-label={
            reminderTime && t('common.reminderAt', { time: reminderTime })
          }
          onPress={onEditReminder}
        />
        <Chip
          icon={hasIcons ? Check : undefined}
          label={t('review.card.done')}
          onPress={onComplete}
        />
      </View>
    </View>
  );
}
