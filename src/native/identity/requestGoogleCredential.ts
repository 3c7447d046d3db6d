import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleCredential } from '../../services/IdentityServices';
import type { AppConfig } from '../specs/NativeAppConfig';

export async function requestGoogleCredential(
  config: AppConfig,
): Promise<GoogleCredential | null> {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Otherwise the library keeps its own session and skips the account chooser next time.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken');
  }
  return { identityToken: response.data.idToken };
}
