import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { Notice } from '../../components/Notice/Notice';
import { Paragraph } from '../../components/Paragraph/Paragraph';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { TextField } from '../../components/TextField/TextField';
import {
  countCodePoints,
  MAX_ASSISTANT_LABEL_LENGTH,
} from '../../domain/limits';
import { normalizeLine } from '../../domain/normalizeText';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { connectAssistant } from '../../services/api/assistantApi';
import type { AssistantCredentials } from '../../services/generated';
import { ALL_SCOPES, ScopeGroup } from './ScopeGroup';

type Props = { onConnected: (credentials: AssistantCredentials) => void };

export function ConsentStep({ onConnected }: Props): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useRuntime();
  const { isPending, error, runAction } = useOnlineAction();
  const defaultLabel = t('accounts.connect.defaultLabel');
  const [labelText, setLabelText] = useState<string>(defaultLabel);
  const [scopes, setScopes] = useState(ALL_SCOPES);
  const label = normalizeLine(labelText) || defaultLabel;
  const isLabelTooLong = countCodePoints(label) > MAX_ASSISTANT_LABEL_LENGTH;

  const submitConsent = () =>
    runAction(async () =>
      onConnected(await connectAssistant(apiClient, { label, scopes })),
    );

  return (
    <StackScreen
      title={t('accounts.connect.title')}
      footer={
        <>
          {error ? <ErrorText message={error} /> : null}
          <Button
            label={t('accounts.connect.confirm')}
            disabled={scopes.length === 0 || isLabelTooLong}
            isLoading={isPending}
            onPress={submitConsent}
          />
        </>
      }
    >
      <Paragraph>{t('accounts.connect.intro')}</Paragraph>
      <Notice icon={ShieldAlert} message={t('accounts.connect.privacy')} />
      <ScopeGroup scopes={scopes} onChange={setScopes} />
      <TextField
        label={t('accounts.connect.label')}
        value={labelText}
        error={isLabelTooLong ? t('accounts.connect.labelTooLong') : null}
        onChangeText={setLabelText}
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
      />
    </StackScreen>
  );
}
