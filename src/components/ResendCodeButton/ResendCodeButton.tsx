import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESEND_DELAY_MS, type CodeDelivery } from '../../domain/signInCode';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSendCode } from '../../hooks/useSendCode';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';
import { Text } from '../Text/Text';
import { showToast } from '../Toast/showToast';
import { useStyles } from './ResendCodeButton.styles';
import { useSecondsUntil } from './useSecondsUntil';

type Props = {
  delivery: CodeDelivery;
  onResent: (delivery: CodeDelivery) => void;
};

/** Shows a countdown until the server accepts another request. */
export function ResendCodeButton({ delivery, onResent }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sendCode = useSendCode();
  const { isPending, error, runAction } = useOnlineAction();
  const remainingSec = useSecondsUntil(delivery.sentAtMs + RESEND_DELAY_MS);

  const resendCode = () =>
    runAction(async () => {
      onResent(await sendCode(delivery.email));
      showToast({ message: t('accounts.code.resent') });
    });

  return (
    <View style={styles.container}>
      {remainingSec > 0 ? (
        <Text
          variant="eyebrow"
          color="onSurfaceVariant"
          align="center"
          style={styles.countdown}
        >
          {t('accounts.code.resendIn', {
            time: `0:${String(remainingSec).padStart(2, '0')}`,
          })}
        </Text>
      ) : (
        <Button
          label={t('accounts.code.resend')}
          variant="text"
          size="small"
          isLoading={isPending}
          onPress={resendCode}
        />
      )}
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
