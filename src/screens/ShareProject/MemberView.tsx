import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import {
  OnlineConfirmSheet,
  type Confirmation,
} from '../../components/OnlineConfirmSheet/OnlineConfirmSheet';
import { Paragraph } from '../../components/Paragraph/Paragraph';
import { Row } from '../../components/Row/Row';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { showToast } from '../../components/Toast/showToast';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import { removeMember } from '../../services/api/sharingApi';
import type { Project } from '../../services/generated';
import { MemberGroup } from './MemberGroup';

type Props = { project: Project; userId: string };

export function MemberView({ project, userId }: Props): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { apiClient, syncNow } = useRuntime();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const confirmLeaving = () =>
    setConfirmation({
      title: t('accounts.share.leaveTitle'),
      message: t('accounts.share.leaveMessage', { project: project.name }),
      confirmLabel: t('accounts.share.leaveConfirm'),
      action: async () => {
        // The server refuses queued edits to the project once the user has left it.
        await syncNow();
        await removeMember(apiClient, project.id, userId);
        openTab('Projects');
        showToast({
          message: t('accounts.share.left', { project: project.name }),
        });
        await syncNow();
      },
    });

  return (
    <StackScreen title={project.name}>
      <Paragraph>{t('accounts.share.memberIntro')}</Paragraph>
      <MemberGroup members={project.members} />
      <Group>
        <Row
          icon={LogOut}
          tone="error"
          title={t('accounts.share.leave')}
          hasChevron={false}
          onPress={confirmLeaving}
        />
      </Group>
      <OnlineConfirmSheet
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
      />
    </StackScreen>
  );
}
