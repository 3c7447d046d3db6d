import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow/ActionRow';
import { Button } from '../../components/Button/Button';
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
    <ActionRow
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
      trailing={
        <Button
          label={t('accounts.revoke')}
          aria-label={t('accounts.revokeNamed', { name: label })}
          variant="destructiveText"
          size="inline"
          onPress={onRevoke}
        />
      }
    />
  );
}
