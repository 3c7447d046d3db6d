import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useOpenTab } from '../../hooks/useOpenTab';

const ICONS = {
  expired: Hourglass,
  revoked: MailX,
  used: MailCheck,
  notFound: Unlink,
};

type Props = { reason: keyof typeof ICONS; inviterName?: string };

export function UnusableInvite({ reason, inviterName }: Props): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <EmptyState
      icon={ICONS[reason]}
      tone="neutral"
      title={t(`accounts.accept.${reason}Title`)}
      message={t(`accounts.accept.${reason}Message`, { name: inviterName })}
    >
      <Button
        label={t('common.goToInbox')}
        variant="tonal"
        onPress={() => openTab('Inbox')}
      />
    </EmptyState>
  );
}
