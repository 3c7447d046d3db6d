import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CODE_LENGTH,
  isCodeError,
  type CodeDelivery,
} from '../../domain/signInCode';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { savePassword } from '../../services/api/accountApi';
import { getLocaleFields } from '../../services/api/getLocaleFields';
import type { SessionResponse } from '../../services/generated';
import { Button } from '../Button/Button';
import { CodeInput } from '../CodeInput/CodeInput';
import { EmailMessage } from '../EmailMessage/EmailMessage';
import { FormScreen } from '../FormScreen/FormScreen';
import { PasswordField } from '../PasswordField/PasswordField';
import { ResendCodeButton } from '../ResendCodeButton/ResendCodeButton';
import { Text } from '../Text/Text';
import type { TextInputHandle } from '../TextInput/TextInput';
import { useStyles } from './SetPasswordForm.styles';

type Props = {
  initialDelivery: CodeDelivery;
  onSaved: (session: SessionResponse) => Promise<void>;
};

/** The second step of sign-up, reset and change: the mailed code and the new password. */
export function SetPasswordForm({
  initialDelivery,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiClient, services } = useRuntime();
  const { isPending, error, errorCode, runAction, clearError } =
    useOnlineAction();
  const passwordRef = useRef<TextInputHandle>(null);
  const [delivery, setDelivery] = useState(initialDelivery);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const isCodeComplete = code.length === CODE_LENGTH;

  const changeCode = (nextCode: string) => {
    setCode(nextCode);
    clearError();
  };

  const submitForm = () =>
    runAction(async () => {
      const session = await savePassword(apiClient, {
        email: delivery.email,
        code,
        password,
        ...getLocaleFields(services.deviceLocale),
      });
      await onSaved(session);
    });

  return (
    <FormScreen
      title={t('accounts.password.chooseTitle')}
      message={
        <EmailMessage
          messageKey="accounts.code.sentTo"
          email={delivery.email}
        />
      }
    >
      <CodeInput
        code={code}
        error={isCodeError(errorCode) ? error : null}
        onChange={changeCode}
        onComplete={() => passwordRef.current?.focus()}
      />
      <Text color="onSurfaceVariant" style={styles.passwordRule}>
        {t('accounts.password.rule')}
      </Text>
      <PasswordField
        ref={passwordRef}
        label={t('accounts.password.newLabel')}
        value={password}
        error={isCodeError(errorCode) ? null : error}
        onChangeText={setPassword}
        onChange={clearError}
        onSubmitEditing={isCodeComplete ? submitForm : undefined}
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <Button
        label={t('accounts.password.save')}
        disabled={!isCodeComplete}
        isLoading={isPending}
        onPress={submitForm}
      />
      <ResendCodeButton
        delivery={delivery}
        onResent={nextDelivery => {
          setDelivery(nextDelivery);
          changeCode('');
        }}
      />
    </FormScreen>
  );
}
