import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValidationResult } from '../../domain/validation';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { Button } from '../Button/Button';
import { Paragraph } from '../Paragraph/Paragraph';
import { useSheetAutoFocus } from '../Sheet/useSheetAutoFocus';
import { TextField } from '../TextField/TextField';
import type { TextInputProps } from '../TextInput/TextInput';

export type NameFormProps = Pick<
  TextInputProps,
  'autoComplete' | 'autoCapitalize'
> & {
  label: string;
  message?: string;
  initialName?: string;
  submitLabel: string;
  /** A refusal is shown beside the field, which keeps its text. */
  onSubmit: (name: string) => ValidationResult;
  onClose: () => void;
};

export function NameForm({
  label,
  message,
  initialName = '',
  submitLabel,
  onSubmit,
  onClose,
  ...inputProps
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const autoFocusProps = useSheetAutoFocus();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  const submitName = () => {
    const result = onSubmit(name);
    if (result.ok) {
      onClose();
    } else {
      setError(t(getErrorMessageKey(result.errorCode)));
    }
  };

  return (
    <>
      {message ? <Paragraph>{message}</Paragraph> : null}
      <TextField
        label={label}
        value={name}
        error={error}
        onChangeText={setName}
        onChange={() => setError(null)}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        enterKeyHint="done"
        {...autoFocusProps}
        {...inputProps}
      />
      <Button label={submitLabel} onPress={submitName} />
    </>
  );
}
