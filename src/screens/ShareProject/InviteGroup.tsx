import dayjs from 'dayjs';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { QueryErrorRow } from '../../components/QueryErrorRow/QueryErrorRow';
import { RemovableRow } from '../../components/RemovableRow/RemovableRow';
import { toCalendarDate } from '../../domain/calendarDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { OnlineQuery } from '../../hooks/useOnlineQuery';
import type { Invite } from '../../services/generated';

type Props = {
  query: OnlineQuery<Invite[]>;
  onRevoke: (invite: Invite) => void;
};

export function InviteGroup({ query, onRevoke }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = useDateFormat();
  const { data: invites, errorCode, reloadData } = query;
  if (!invites?.length && !errorCode) {
    return null;
  }

  const formatExpiry = ({ expiresAt }: Invite) => {
    const dayCount = dayjs(toCalendarDate(expiresAt)).diff(today, 'day');
    return dayCount > 0
      ? t('accounts.share.expiresIn', { count: dayCount })
      : t('accounts.share.expiresToday');
  };

  return (
    <Group title={t('accounts.share.invited')}>
      {invites?.map(invite => (
        <RemovableRow
          key={invite.id}
          icon={Mail}
          title={invite.email}
          subtitle={formatExpiry(invite)}
          removeText={t('accounts.revoke')}
          removeLabel={t('accounts.revokeNamed', { name: invite.email })}
          onRemove={() => onRevoke(invite)}
        />
      ))}
      {errorCode ? (
        <QueryErrorRow errorCode={errorCode} onRetry={reloadData} />
      ) : null}
    </Group>
  );
}
