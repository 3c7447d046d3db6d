import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStyles as useButtonStyles } from '../../components/Button/Button.styles';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { startSession } from '../../redux/thunks';
import { ApiError } from '../../services/api/ApiError';
import type { ApiClient } from '../../services/api/createApiClient';
import { getLocaleFields } from '../../services/api/getLocaleFields';
import type { SessionResponse } from '../../services/generated';
import type { CredentialPrompt } from '../../services/IdentityServices';
import { useTheme } from '../../theme';
import { PROVIDER_COLORS } from '../../theme/providerColors';
import { useStyles } from './ProviderButtons.styles';
import { AppleMark, GoogleMark } from './providerMarks';

const MARKS = { apple: AppleMark, google: GoogleMark };

type Props<Credential> = {
  provider: keyof typeof MARKS;
  requestCredential: CredentialPrompt<Credential>;
  signIn: (client: ApiClient, request: Credential) => Promise<SessionResponse>;
};

export function ProviderButton<Credential>({
  provider,
  requestCredential,
  signIn,
}: Props<Credential>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apiClient, services } = useRuntime();
  const { isDark } = useTheme();
  const styles = useStyles();
  const buttonStyles = useButtonStyles();
  const { isPending, error, runAction } = useOnlineAction();
  const { container, outline, content } =
    PROVIDER_COLORS[provider][isDark ? 'dark' : 'light'];
  const Glyph = isPending ? ActivityIndicator : MARKS[provider];

  const signInWithProvider = async () => {
    if (!services.network.isConnected()) {
      throw new ApiError('noConnection', null);
    }
    const credential = await requestCredential();
    if (credential) {
      const session = await signIn(apiClient, {
        ...credential,
        ...getLocaleFields(services.deviceLocale),
      });
      await dispatch(startSession(session));
    }
  };

  return (
    <>
      <Touchable
        aria-busy={isPending}
        onPress={() => runAction(signInWithProvider)}
        style={[
          buttonStyles.button,
          buttonStyles.regular,
          styles.outlined,
          { backgroundColor: container, borderColor: outline },
        ]}
      >
        <View aria-hidden>
          <Glyph color={content} />
        </View>
        <Text
          variant="button"
          align="center"
          style={[buttonStyles.label, { color: content }]}
        >
          {t(`accounts.signIn.${provider}`)}
        </Text>
      </Touchable>
      {error ? <ErrorText message={error} /> : null}
    </>
  );
}
