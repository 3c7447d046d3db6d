import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponsibleUserId } from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectProjectById, selectUserId } from '../../redux/selectors';
import type { ProjectMember, Task } from '../../services/generated';
import { Avatar } from '../Avatar/Avatar';
import { Group } from '../Group/Group';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

type Props = {
  isVisible: boolean;
  task: Task;
  /** Called after `onClose`. */
  onSelect: (member: ProjectMember) => void;
  onClose: () => void;
};

/** Lists the members of the task's project, except the one who is responsible for the task. */
export function MemberSheet({
  isVisible,
  task,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const project = useAppSelector(state =>
    selectProjectById(state, task.projectId),
  );
  const members = (project?.members ?? []).filter(
    member => member.userId !== getResponsibleUserId(task),
  );

  return (
    <Sheet
      isVisible={isVisible && members.length > 0}
      title={t('review.picker.memberTitle')}
      onClose={onClose}
    >
      <Group>
        {members.map(member => (
          <Row
            key={member.userId}
            leading={<Avatar name={member.displayName} />}
            title={
              member.userId === userId ? t('common.you') : member.displayName
            }
            subtitle={member.email}
            hasChevron={false}
            onPress={() => {
              onClose();
              onSelect(member);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
