import Bell from 'lucide-react-native/icons/bell';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Hash from 'lucide-react-native/icons/hash';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  findHandOffSender,
  findResponsibleMember,
} from '../../domain/taskMembers';
import {
  getResponsibleUserId,
  isCarriedOver,
  isOpenTask,
} from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import {
  selectProjectById,
  selectTagsById,
  selectUserId,
} from '../../redux/selectors';
import type { Task } from '../../services/generated';
import { Chip } from '../Chip/Chip';
import { MetaLabel } from './MetaLabel';
import { useStyles } from './TaskCard.styles';

export type TaskMetaOptions = {
  /** Shown first, such as the capture time or the scheduled date. */
  prefix?: string;
  hidesProject?: boolean;
};

export function TaskMeta({
  task,
  prefix,
  hidesProject = false,
}: TaskMetaOptions & { task: Task }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDayAndTime } = useDateFormat();
  const userId = useAppSelector(selectUserId);
  const tagsById = useAppSelector(selectTagsById);
  const project = useAppSelector(state =>
    selectProjectById(state, task.projectId),
  );

  const isResponsible = getResponsibleUserId(task) === userId;
  const responsibleMember =
    !isResponsible && findResponsibleMember(task, project);
  const sender = isResponsible && findHandOffSender(task, project);
  const reminderTime =
    task.reminderAt && isOpenTask(task)
      ? formatDayAndTime(task.reminderAt)
      : null;
  const tags = task.tagIds.flatMap(tagId => tagsById.get(tagId) ?? []);

  const items = [
    prefix && <MetaLabel key="prefix" text={prefix} />,
    isCarriedOver(task, today) && (
      <Chip
        key="carriedOver"
        size="small"
        tone="warning"
        icon={CornerDownRight}
        label={t('common.carriedOver')}
      />
    ),
    reminderTime && (
      <MetaLabel
        key="reminder"
        icon={Bell}
        text={reminderTime}
        spokenText={t('common.reminderAt', { time: reminderTime })}
      />
    ),
    task.notes && (
      <MetaLabel key="notes" icon={TextAlignStart} text={t('common.note')} />
    ),
    responsibleMember && (
      <MetaLabel
        key="responsible"
        icon={UserRound}
        text={responsibleMember.displayName}
      />
    ),
    sender && (
      <MetaLabel
        key="sender"
        icon={UserRound}
        text={t('common.fromMember', { name: sender.displayName })}
      />
    ),
    project && !hidesProject && (
      <Chip
        key="project"
        size="small"
        tone="primary"
        icon={Hash}
        label={project.name}
      />
    ),
    ...tags.map(tag => <MetaLabel key={tag.id} text={`@${tag.name}`} />),
  ].filter(Boolean);

  return items.length > 0 && <View style={styles.meta}>{items}</View>;
}
