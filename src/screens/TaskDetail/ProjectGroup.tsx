import AtSign from 'lucide-react-native/icons/at-sign';
import Hash from 'lucide-react-native/icons/hash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { MemberSheet } from '../../components/MemberSheet/MemberSheet';
import { ProjectSheet } from '../../components/ProjectSheet/ProjectSheet';
import { Row } from '../../components/Row/Row';
import { TagSheet } from '../../components/TagSheet/TagSheet';
import {
  findHandOffSender,
  findResponsibleMember,
} from '../../domain/taskMembers';
import {
  canChangeTaskProject,
  getResponsibleUserId,
  isOpenTask,
  isSharedProject,
} from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTaskActions } from '../../hooks/useTaskActions';
import {
  selectProjectById,
  selectTags,
  selectUserId,
} from '../../redux/selectors';
import type { Task } from '../../services/generated';
import { useActiveSheet } from './useActiveSheet';

/** The Project, Tags and Assigned to rows. */
export function ProjectGroup({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { handOffTask } = useTaskActions();
  const { sheetName, openSheet, closeSheet } = useActiveSheet<
    'project' | 'tags' | 'member'
  >();
  const userId = useAppSelector(selectUserId);
  const project = useAppSelector(state =>
    selectProjectById(state, task.projectId),
  );
  const tagNames = useAppSelector(selectTags)
    .filter(tag => task.tagIds.includes(tag.id))
    .map(tag => tag.name);

  const canEditProject = userId !== null && canChangeTaskProject(task, userId);
  const canHandOff = isSharedProject(project) && isOpenTask(task);
  const sender = findHandOffSender(task, project);
  const senderLabel =
    sender && sender.userId !== userId
      ? t('review.card.sender', { name: sender.displayName })
      : undefined;

  return (
    <>
      <Group>
        <Row
          icon={Hash}
          tone={project ? 'primary' : 'neutral'}
          title={t('common.project')}
          subtitle={
            canEditProject ? undefined : t('review.detail.projectLocked')
          }
          value={project?.name ?? t('review.detail.noProject')}
          onPress={canEditProject ? () => openSheet('project') : undefined}
        />
        <Row
          icon={AtSign}
          tone={tagNames.length > 0 ? 'info' : 'neutral'}
          title={t('common.tags')}
          value={
            tagNames.join(t('review.detail.tagSeparator')) ||
            t('review.detail.noTags')
          }
          onPress={() => openSheet('tags')}
        />
        <Row
          icon={UserRound}
          title={t('review.detail.assignedTo')}
          subtitle={
            isSharedProject(project)
              ? senderLabel
              : t('review.detail.notShared')
          }
          value={
            getResponsibleUserId(task) === userId
              ? t('common.you')
              : findResponsibleMember(task, project)?.displayName
          }
          onPress={canHandOff ? () => openSheet('member') : undefined}
        />
      </Group>
      <ProjectSheet
        taskId={sheetName === 'project' ? task.id : null}
        onClose={closeSheet}
      />
      <TagSheet
        taskId={sheetName === 'tags' ? task.id : null}
        onClose={closeSheet}
      />
      <MemberSheet
        isVisible={sheetName === 'member'}
        task={task}
        onSelect={member => handOffTask(task.id, member)}
        onClose={closeSheet}
      />
    </>
  );
}
