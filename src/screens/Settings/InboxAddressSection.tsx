import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { Icon } from '../../components/Icon/Icon';
import {
  OnlineConfirmSheet,
  type Confirmation,
} from '../../components/OnlineConfirmSheet/OnlineConfirmSheet';
import { Row } from '../../components/Row/Row';
import { showToast } from '../../components/Toast/showToast';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRuntime } from '../../hooks/useRuntime';
import { regenerateInboxAddress } from '../../services/api/accountApi';

export function InboxAddressSection({
  address,
}: {
  address: string;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { apiClient, syncNow } = useRuntime();
  const copyText = useCopyText();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const confirmRegeneration = () =>
    setConfirmation({
      title: t('accounts.inboxAddress.regenerateTitle'),
      message: t('accounts.inboxAddress.regenerateMessage', { address }),
      confirmLabel: t('accounts.inboxAddress.regenerateConfirm'),
      action: async () => {
        await regenerateInboxAddress(apiClient);
        await syncNow();
        showToast({ message: t('accounts.inboxAddress.regenerated') });
      },
    });

  return (
    <>
      <Group
        title={t('accounts.inboxAddress.title')}
        footnote={t('accounts.inboxAddress.note')}
      >
        <Row
          icon={Mail}
          tone="info"
          title={isNarrow ? address.replace('@', '\n@') : address}
          aria-label={t('accounts.inboxAddress.copy', { address })}
          trailing={<Icon icon={Copy} color="onSurfaceVariant" />}
          hasChevron={false}
          onPress={() => copyText(address)}
        />
        <Row
          icon={RefreshCw}
          tone="info"
          title={t('accounts.inboxAddress.regenerate')}
          onPress={confirmRegeneration}
        />
      </Group>
      <OnlineConfirmSheet
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
