import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OnlineConfirmSheet,
  type Confirmation,
} from '../../components/OnlineConfirmSheet/OnlineConfirmSheet';
import { Paragraph } from '../../components/Paragraph/Paragraph';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import { useRuntime } from '../../hooks/useRuntime';
import {
  listInvites,
  removeMember,
  revokeInvite,
} from '../../services/api/sharingApi';
import type { Invite, Project, ProjectMember } from '../../services/generated';
import { InviteForm } from './InviteForm';
import { InviteGroup } from './InviteGroup';
import { MemberGroup } from './MemberGroup';

export function OwnerView({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { apiClient, syncNow } = useRuntime();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const loadInvites = useCallback(async () => {
    // The project may still be in the mutation queue.
    await syncNow();
    return listInvites(apiClient, project.id);
  }, [apiClient, syncNow, project.id]);
  // An invite stops being pending when its recipient becomes a member.
  const inviteQuery = useOnlineQuery(loadInvites, project.members.length);

  const confirmRemoval = ({ userId, displayName }: ProjectMember) =>
    setConfirmation({
      title: t('accounts.share.removeTitle'),
      message: t('accounts.share.removeMessage', { name: displayName }),
      confirmLabel: t('accounts.share.removeConfirm'),
      action: async () => {
        await removeMember(apiClient, project.id, userId);
        await syncNow();
      },
    });

  const confirmRevocation = ({ id, email }: Invite) =>
    setConfirmation({
      title: t('accounts.share.revokeTitle'),
      message: t('accounts.share.revokeMessage', { email }),
      confirmLabel: t('accounts.share.revokeConfirm'),
      action: () =>
        revokeInvite(apiClient, project.id, id).finally(inviteQuery.reloadData),
    });

  return (
    <StackScreen title={t('accounts.share.title', { project: project.name })}>
      <Paragraph>{t('accounts.share.intro')}</Paragraph>
      <InviteForm projectId={project.id} onInvited={inviteQuery.reloadData} />
      <MemberGroup members={project.members} onRemove={confirmRemoval} />
      <InviteGroup query={inviteQuery} onRevoke={confirmRevocation} />
      <OnlineConfirmSheet
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
      />
    </StackScreen>
  );
}
