import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import {
  OnlineConfirmSheet,
  type Confirmation,
} from '../../components/OnlineConfirmSheet/OnlineConfirmSheet';
import { QueryErrorRow } from '../../components/QueryErrorRow/QueryErrorRow';
import { Row } from '../../components/Row/Row';
import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import { useRuntime } from '../../hooks/useRuntime';
import {
  listAssistants,
  revokeAssistant,
} from '../../services/api/assistantApi';
import type { Assistant } from '../../services/generated';
import { AssistantRow } from './AssistantRow';

export function AssistantsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiClient } = useRuntime();
  const {
    data: assistants,
    errorCode,
    reloadData,
  } = useOnlineQuery(listAssistants);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const isLoading = !assistants && !errorCode;

  const confirmRevocation = ({ id, label }: Assistant) =>
    setConfirmation({
      title: t('accounts.assistants.revokeTitle'),
      message: t('accounts.assistants.revokeMessage', { name: label }),
      confirmLabel: t('accounts.assistants.revokeConfirm'),
      action: () => revokeAssistant(apiClient, id).finally(reloadData),
    });

  return (
    <>
      <Group
        title={t('accounts.assistants.title')}
        footnote={t(
          isLoading
            ? 'accounts.assistants.loading'
            : 'accounts.assistants.note',
        )}
      >
        {assistants?.map(assistant => (
          <AssistantRow
            key={assistant.id}
            assistant={assistant}
            onRevoke={() => confirmRevocation(assistant)}
          />
        ))}
        {errorCode ? (
          <QueryErrorRow errorCode={errorCode} onRetry={reloadData} />
        ) : null}
        <Row
          icon={Plus}
          tone="primary"
          title={t('accounts.connect.title')}
          onPress={() => navigation.navigate('ConnectAssistant')}
        />
      </Group>
      <OnlineConfirmSheet
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
