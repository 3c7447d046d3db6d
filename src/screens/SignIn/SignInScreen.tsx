import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button/Button';
import { EmailField } from '../../components/EmailField/EmailField';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useSendCode } from '../../hooks/useSendCode';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { sizes, spacing } from '../../theme';
import { ProviderButtons } from './ProviderButtons';
import { SignInHero } from './SignInHero';
import { useStyles } from './SignInScreen.styles';

/** Keeps an error line and the submit button between the field and the keyboard. */
const KEYBOARD_OFFSET = spacing.xxxl + sizes.control + spacing.xxl;

export function SignInScreen({
  navigation,
}: SignedOutScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useScreenInsets();
  const sendCode = useSendCode();
  const { isPending, error, runAction, clearError } = useOnlineAction();
  const [email, setEmail] = useState('');

  const submitEmail = () =>
    runAction(async () =>
      navigation.navigate('CodeEntry', await sendCode(email)),
    );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, isWide && styles.widePage]}
    >
      {!isWide && <SignInHero />}
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <View style={styles.form}>
          <EmailField
            value={email}
            error={error}
            onChangeText={setEmail}
            onChange={clearError}
            onSubmitEditing={submitEmail}
            enterKeyHint="send"
            submitBehavior="submit"
          />
          <Button
            label={t('accounts.emailCode')}
            isLoading={isPending}
            onPress={submitEmail}
          />
          <ProviderButtons />
          <Button
            label={t('accounts.signIn.usePassword')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('PasswordSignIn', { email })}
          />
          <View style={styles.privacyNote}>
            <Icon
              icon={ShieldCheck}
              color="onSurfaceVariant"
              size={sizes.iconMedium}
            />
            <Text
              variant="caption"
              color="onSurfaceVariant"
              style={styles.privacyText}
            >
              {t('accounts.signIn.privacy')}
            </Text>
          </View>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
