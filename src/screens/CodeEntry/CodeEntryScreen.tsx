import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CodeInput } from '../../components/CodeInput/CodeInput';
import { EmailMessage } from '../../components/EmailMessage/EmailMessage';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { FormScreen } from '../../components/FormScreen/FormScreen';
import { ResendCodeButton } from '../../components/ResendCodeButton/ResendCodeButton';
import { isCodeError } from '../../domain/signInCode';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { startSession } from '../../redux/thunks';
import { getLocaleFields } from '../../services/api/getLocaleFields';
import { verifyCode } from '../../services/api/sessionApi';

export function CodeEntryScreen({
  navigation,
  route: { params: delivery },
}: SignedOutScreenProps<'CodeEntry'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apiClient, services } = useRuntime();
  const { isPending, error, errorCode, runAction, clearError } =
    useOnlineAction();
  const [code, setCode] = useState('');
  const canRetry = errorCode !== null && !isCodeError(errorCode);

  const changeCode = (nextCode: string) => {
    if (!isPending) {
      setCode(nextCode);
      clearError();
    }
  };

  const submitCode = (completeCode: string) =>
    runAction(async () => {
      const session = await verifyCode(apiClient, {
        email: delivery.email,
        code: completeCode,
        ...getLocaleFields(services.deviceLocale),
      });
      await dispatch(startSession(session));
    });

  return (
    <FormScreen
      title={t('accounts.code.title')}
      message={
        <EmailMessage
          messageKey="accounts.code.sentTo"
          email={delivery.email}
        />
      }
    >
      <CodeInput
        code={code}
        error={canRetry ? null : error}
        onChange={changeCode}
        onComplete={submitCode}
      />
      {canRetry && error ? <ErrorText message={error} /> : null}
      {(isPending || canRetry) && (
        <Button
          label={t(isPending ? 'accounts.code.checking' : 'common.tryAgain')}
          variant="tonal"
          isLoading={isPending}
          onPress={() => submitCode(code)}
        />
      )}
      <ResendCodeButton
        delivery={delivery}
        onResent={nextDelivery => {
          navigation.setParams(nextDelivery);
          changeCode('');
        }}
      />
    </FormScreen>
  );
}
