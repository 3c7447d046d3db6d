import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { CloseButton } from '../../components/CloseButton/CloseButton';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { MetaLabel } from '../../components/TaskCard/MetaLabel';
import { SOURCE_ICONS } from '../../components/TaskCard/sourceIcons';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePastTimeFormat } from '../../hooks/usePastTimeFormat';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectTaskById } from '../../redux/selectors';
import { DeleteTaskButton } from './DeleteTaskButton';
import { ProjectGroup } from './ProjectGroup';
import { DraftError } from './DraftError';
import { MainAction } from './MainAction';
import { MissingTask } from './MissingTask';
import { ScheduleGroup } from './ScheduleGroup';
import { StatusNotice } from './StatusNotice';
import { useStyles } from './TaskDetail.styles';
import { TaskTextFields } from './TaskTextFields';

type Props = { taskId: string; isPane?: boolean; onClose: () => void };

/** A screen on a phone and a pane beside the list on a wide screen. Key it by `taskId`. */
export function TaskDetail({
  taskId,
  isPane = false,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatPastTime = usePastTimeFormat();
  const { completeTask, reopenTask } = useTaskActions();
  const task = useAppSelector(state => selectTaskById(state, taskId));
  const closeButton = isPane ? <CloseButton onPress={onClose} /> : undefined;

  if (!task) {
    return (
      <StackScreen leading={closeButton}>
        <MissingTask onClose={onClose} />
      </StackScreen>
    );
  }

  const isDone = task.status === 'done';
  return (
    <StackScreen
      leading={closeButton}
      trailing={<DeleteTaskButton task={task} onDeleted={onClose} />}
      footer={
        <>
          <DraftError taskId={taskId} field="title" />
          <DraftError taskId={taskId} field="notes" />
          <MainAction task={task} />
        </>
      }
    >
      <View style={styles.texts}>
        <Checkbox
          label={t('review.card.done')}
          isChecked={isDone}
          onPress={() => (isDone ? reopenTask(taskId) : completeTask(taskId))}
        />
        <TaskTextFields task={task} />
      </View>
      <StatusNotice task={task} />
      <ScheduleGroup task={task} />
      <ProjectGroup task={task} />
      <View style={styles.source}>
        <MetaLabel
          icon={SOURCE_ICONS[task.source]}
          text={t(`review.detail.source.${task.source}`, {
            time: formatPastTime(task.createdAt),
          })}
        />
      </View>
    </StackScreen>
  );
}
