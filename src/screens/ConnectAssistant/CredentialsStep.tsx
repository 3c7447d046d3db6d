import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Group } from '../../components/Group/Group';
import { Notice } from '../../components/Notice/Notice';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AssistantCredentials } from '../../services/generated';
import { CopyableValue } from './CopyableValue';
import { UncopiedTokenSheet } from './UncopiedTokenSheet';

function formatConfiguration({ url, token }: AssistantCredentials): string {
  const sunup = {
    type: 'http',
    url,
    headers: { Authorization: `Bearer ${token}` },
  };
  return JSON.stringify({ mcpServers: { sunup } }, null, 2);
}

export function CredentialsStep({
  credentials,
}: {
  credentials: AssistantCredentials;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTokenCopied, setIsTokenCopied] = useState(false);
  useAnnouncement(t('accounts.connect.shownOnceTitle'));

  return (
    <StackScreen
      title={t('accounts.connect.setupTitle')}
      footer={<Button label={t('common.finish')} onPress={navigation.goBack} />}
    >
      <Notice
        icon={KeyRound}
        title={t('accounts.connect.shownOnceTitle')}
        message={t('accounts.connect.shownOnce')}
      />
      <Group footnote={t('accounts.connect.setup')}>
        <CopyableValue kind="url" value={credentials.url} />
        <CopyableValue
          kind="token"
          value={credentials.token}
          onCopy={() => setIsTokenCopied(true)}
        />
      </Group>
      <Group footnote={t('accounts.connect.configuration.note')}>
        <CopyableValue
          kind="configuration"
          value={formatConfiguration(credentials)}
          onCopy={() => setIsTokenCopied(true)}
        />
      </Group>
      <UncopiedTokenSheet isTokenCopied={isTokenCopied} />
    </StackScreen>
  );
}
