import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text/Text';
import { useServices } from '../../hooks/useServices';
import {
  signInWithApple,
  signInWithGoogle,
} from '../../services/api/accountApi';
import { ProviderButton } from './ProviderButton';
import { useStyles } from './ProviderButtons.styles';

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestAppleCredential, requestGoogleCredential } = useServices();
  if (!requestAppleCredential && !requestGoogleCredential) {
    return null;
  }

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color="onSurfaceVariant">
          {t('accounts.signIn.or')}
        </Text>
        <View style={styles.line} />
      </View>
      {requestAppleCredential && (
        <ProviderButton
          provider="apple"
          requestCredential={requestAppleCredential}
          signIn={signInWithApple}
        />
      )}
      {requestGoogleCredential && (
        <ProviderButton
          provider="google"
          requestCredential={requestGoogleCredential}
          signIn={signInWithGoogle}
        />
      )}
    </>
  );
}
