import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Row } from '../../components/Row/Row';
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
    <Row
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
