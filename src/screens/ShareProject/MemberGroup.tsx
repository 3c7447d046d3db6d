import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { Group } from '../../components/Group/Group';
import { RemovableRow } from '../../components/RemovableRow/RemovableRow';
import { Row } from '../../components/Row/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectUserId } from '../../redux/selectors';
import type { ProjectMember } from '../../services/generated';

type Props = {
  members: ProjectMember[];
  /** Passed only when the user owns the project. */
  onRemove?: (member: ProjectMember) => void;
};

export function MemberGroup({ members, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const userId = useAppSelector(selectUserId);

  const renderMember = (member: ProjectMember) => {
    const isCurrentUser = member.userId === userId;
    const rowProps = {
      leading: (
        <Avatar
          name={member.displayName}
          tone={isCurrentUser ? 'primary' : 'info'}
        />
      ),
      title: isCurrentUser ? t('common.you') : member.displayName,
      subtitle: member.email,
    };
    if (member.role === 'owner') {
      const roleLabel = t('accounts.share.owner');
      const roleProps = isNarrow
        ? { title: `${rowProps.title} · ${roleLabel}` }
        : { value: roleLabel };
      return <Row key={member.userId} {...rowProps} {...roleProps} />;
    }
    return onRemove ? (
      <RemovableRow
        key={member.userId}
        {...rowProps}
        removeText={t('accounts.share.remove')}
        removeLabel={t('accounts.share.removeNamed', {
          name: member.displayName,
        })}
        onRemove={() => onRemove(member)}
      />
    ) : (
      <Row key={member.userId} {...rowProps} />
    );
  };

  return (
    <Group title={t('projects.members')}>{members.map(renderMember)}</Group>
  );
}
