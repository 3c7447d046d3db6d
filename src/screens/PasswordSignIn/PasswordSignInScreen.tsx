import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmailField } from '../../components/EmailField/EmailField';
import { FormScreen } from '../../components/FormScreen/FormScreen';
import { PasswordField } from '../../components/PasswordField/PasswordField';
import type { TextInputHandle } from '../../components/TextInput/TextInput';
import { normalizeEmail } from '../../domain/normalizeEmail';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSendCode } from '../../hooks/useSendCode';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { startSession } from '../../redux/thunks';
import { signInWithPassword } from '../../services/api/accountApi';

export function PasswordSignInScreen({
  navigation,
  route,
}: SignedOutScreenProps<'PasswordSignIn'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apiClient } = useRuntime();
  const sendCode = useSendCode();
  const signIn = useOnlineAction();
  const reset = useOnlineAction();
  const passwordRef = useRef<TextInputHandle>(null);
  const [email, setEmail] = useState(route.params.email);
  const [password, setPassword] = useState('');
  const isEmailInvalid = signIn.errorCode === 'invalidEmail';

  const clearErrors = () => {
    signIn.clearError();
    reset.clearError();
  };

  const submitPassword = () =>
    signIn.runAction(async () => {
      clearErrors();
      const session = await signInWithPassword(apiClient, {
        email: normalizeEmail(email),
        password,
      });
      await dispatch(startSession(session));
    });

  const startReset = () =>
    reset.runAction(async () => {
      clearErrors();
      navigation.navigate('SetPassword', await sendCode(email));
    });

  return (
    <FormScreen
      title={t('accounts.password.signInTitle')}
      message={t('accounts.password.signInMessage')}
    >
      <EmailField
        value={email}
        error={isEmailInvalid ? signIn.error : reset.error}
        onChangeText={setEmail}
        onChange={clearErrors}
        onSubmitEditing={() => passwordRef.current?.focus()}
        autoComplete="username"
        autoFocus={route.params.email === ''}
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <PasswordField
        ref={passwordRef}
        label={t('accounts.password.label')}
        value={password}
        error={isEmailInvalid ? null : signIn.error}
        onChangeText={setPassword}
        onChange={clearErrors}
        onSubmitEditing={submitPassword}
        autoComplete="current-password"
        autoFocus={route.params.email !== ''}
        enterKeyHint="go"
      />
      <Button
        label={t('accounts.password.signIn')}
        isLoading={signIn.isPending}
        onPress={submitPassword}
      />
      <Button
        label={t('accounts.password.createOrReset')}
        variant="text"
        size="small"
        isLoading={reset.isPending}
        onPress={startReset}
      />
    </FormScreen>
  );
}
