import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { FormScreen } from '../../components/FormScreen/FormScreen';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { deleteCurrentAccount } from '../../redux/thunks/deleteCurrentAccount';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPending, error, runAction, clearError } = useOnlineAction();
  const [text, setText] = useState('');
  const instruction = t('accounts.deletion.label', { word: CONFIRMATION_WORD });
  const isConfirmed =
    text.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;

  const confirmDeletion = () =>
    runAction(async () => {
      await dispatch(deleteCurrentAccount());
      showToast({ message: t('accounts.deletion.done') });
    });

  return (
    <FormScreen
      title={t('accounts.deletion.title')}
      message={t('accounts.deletion.message')}
    >
      <Notice
        icon={Users}
        tone="neutral"
        message={t('accounts.deletion.sharing')}
      />
      <Text variant="item">{instruction}</Text>
      <TextField
        label={instruction}
        placeholder={CONFIRMATION_WORD}
        value={text}
        error={error}
        onChangeText={setText}
        onChange={clearError}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        label={t('accounts.deletion.confirm')}
        variant="destructive"
        disabled={!isConfirmed}
        isLoading={isPending}
        onPress={confirmDeletion}
      />
    </FormScreen>
  );
}
