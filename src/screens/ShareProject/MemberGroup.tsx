import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow/ActionRow';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { Group } from '../../components/Group/Group';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUserId } from '../../redux/selectors';
import type { ProjectMember } from '../../services/generated';

type Props = {
  members: ProjectMember[];
  /** Passed only when the user owns the project. */
  onRemove?: (member: ProjectMember) => void;
};

export function MemberGroup({ members, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);

  const renderTrailing = (member: ProjectMember) => {
    if (member.role === 'owner') {
      return (
        <Text variant="value" color="onSurfaceVariant">
          {t('accounts.share.owner')}
        </Text>
      );
    }
    return (
      onRemove && (
        <Button
          label={t('accounts.share.remove')}
          aria-label={t('accounts.share.removeNamed', {
            name: member.displayName,
          })}
          variant="destructiveText"
          size="inline"
          onPress={() => onRemove(member)}
        />
      )
    );
  };

  return (
    <Group title={t('projects.members')}>
      {members.map(member => {
        const isCurrentUser = member.userId === userId;
        return (
          <ActionRow
            key={member.userId}
            leading={
              <Avatar
                name={member.displayName}
                tone={isCurrentUser ? 'primary' : 'info'}
              />
            }
            title={isCurrentUser ? t('common.you') : member.displayName}
            subtitle={member.email}
            trailing={renderTrailing(member)}
          />
        );
      })}
    </Group>
  );
}
