import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemovableRow } from '../../components/RemovableRow/RemovableRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Assistant } from '../../services/generated';

type Props = { assistant: Assistant; onRevoke: () => void };

export function AssistantRow({
  assistant: { label, lastUsedAt },
  onRevoke,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();

  return (
    <RemovableRow
      icon={Sparkles}
      tone="primary"
      title={label}
      subtitle={
        lastUsedAt
          ? t('accounts.assistants.lastUsed', {
              time: formatDayAndTime(lastUsedAt),
            })
          : t('accounts.assistants.neverUsed')
      }
      removeText={t('accounts.revoke')}
      removeLabel={t('accounts.revokeNamed', { name: label })}
      onRemove={onRevoke}
    />
  );
}
