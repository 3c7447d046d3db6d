import { useNavigation } from '@react-navigation/native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmailMessage } from '../../components/EmailMessage/EmailMessage';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { FormScreen } from '../../components/FormScreen/FormScreen';
import { Notice } from '../../components/Notice/Notice';
import { SetPasswordForm } from '../../components/SetPasswordForm/SetPasswordForm';
import { showToast } from '../../components/Toast/showToast';
import type { CodeDelivery } from '../../domain/signInCode';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSendCode } from '../../hooks/useSendCode';
import { selectCurrentUser } from '../../redux/selectors';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncNow } = useRuntime();
  const user = useAppSelector(selectCurrentUser);
  const sendCode = useSendCode();
  const { isPending, error, runAction } = useOnlineAction();
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  if (!user) {
    return null;
  }

  const finishChange = async () => {
    await syncNow();
    showToast({ message: t('accounts.password.saved') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  if (delivery) {
    return (
      <SetPasswordForm initialDelivery={delivery} onSaved={finishChange} />
    );
  }
  return (
    <FormScreen
      title={t(
        user.hasPassword
          ? 'accounts.password.change'
          : 'accounts.password.create',
      )}
      message={
        <EmailMessage
          messageKey="accounts.password.changeMessage"
          email={user.email}
        />
      }
    >
      <Notice
        icon={MonitorSmartphone}
        tone="neutral"
        message={t('accounts.password.otherDevices')}
      />
      {error ? <ErrorText message={error} /> : null}
      <Button
        label={t('accounts.emailCode')}
        isLoading={isPending}
        onPress={() =>
          runAction(async () => setDelivery(await sendCode(user.email)))
        }
      />
    </FormScreen>
  );
}
