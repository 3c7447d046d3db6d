import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmailField } from '../../components/EmailField/EmailField';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { showToast } from '../../components/Toast/showToast';
import { normalizeEmail } from '../../domain/normalizeEmail';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { createInvite } from '../../services/api/sharingApi';
import { useStyles } from './InviteForm.styles';

type Props = { projectId: string; onInvited: () => void };

export function InviteForm({ projectId, onInvited }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiClient, syncNow } = useRuntime();
  const { isPending, error, runAction, clearError } = useOnlineAction();
  const [emailText, setEmailText] = useState('');

  const sendInvite = () =>
    runAction(async () => {
      // The project may still be in the mutation queue.
      await syncNow();
      await createInvite(apiClient, projectId, {
        email: normalizeEmail(emailText),
      });
      // The user may have started on the next address during the request.
      setEmailText(currentText =>
        currentText === emailText ? '' : currentText,
      );
      showToast({ message: t('accounts.share.sent') });
      onInvited();
    });

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <EmailField
          value={emailText}
          onChangeText={setEmailText}
          onChange={clearError}
          onSubmitEditing={sendInvite}
          autoComplete="off"
          enterKeyHint="send"
          submitBehavior="submit"
          style={styles.field}
        />
        <Button
          label={t('accounts.share.invite')}
          isLoading={isPending}
          onPress={sendInvite}
        />
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
