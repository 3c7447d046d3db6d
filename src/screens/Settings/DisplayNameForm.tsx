import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Paragraph } from '../../components/Paragraph/Paragraph';
import { useSheetAutoFocus } from '../../components/Sheet/useSheetAutoFocus';
import { TextField } from '../../components/TextField/TextField';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { updateUser } from '../../redux/thunks';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';

type Props = { initialName: string; onSaved: () => void };

export function DisplayNameForm({ initialName, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const autoFocusProps = useSheetAutoFocus();
  const [displayName, setDisplayName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  const saveName = () => {
    const result = dispatch(updateUser({ displayName }));
    if (result.ok) {
      onSaved();
    } else {
      setError(t(getErrorMessageKey(result.errorCode)));
    }
  };

  return (
    <>
      <Paragraph>{t('accounts.name.message')}</Paragraph>
      <TextField
        label={t('accounts.name.label')}
        value={displayName}
        error={error}
        onChangeText={setDisplayName}
        onChange={() => setError(null)}
        onSubmitEditing={saveName}
        autoComplete="name"
        autoCapitalize="words"
        {...autoFocusProps}
        enterKeyHint="done"
      />
      <Button label={t('common.save')} onPress={saveName} />
    </>
  );
}
