import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { OpenTabButton } from '../../components/OpenTabButton/OpenTabButton';

const ICONS = {
  expired: Hourglass,
  revoked: MailX,
  used: MailCheck,
  notFound: Unlink,
};

type Props = { reason: keyof typeof ICONS; inviterName?: string };

export function UnusableInvite({ reason, inviterName }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={ICONS[reason]}
      tone="neutral"
      title={t(`accounts.accept.${reason}Title`)}
      message={t(`accounts.accept.${reason}Message`, { name: inviterName })}
    >
      <OpenTabButton tabName="Inbox" />
    </EmptyState>
  );
}
