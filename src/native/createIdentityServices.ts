import { Platform } from 'react-native';
import type { IdentityServices } from '../services/IdentityServices';
import {
  requestAndroidAppleCredential,
  requestIosAppleCredential,
} from './identity/appleCredential';
import { requestGoogleCredential } from './identity/requestGoogleCredential';
import type { AppConfig } from './specs/NativeAppConfig';

export function createIdentityServices(config: AppConfig): IdentityServices {
  const promptForGoogle = () => requestGoogleCredential(config);

  if (Platform.OS === 'ios') {
    return {
      // On iOS, Sign in with Apple needs the app's entitlement and no client id.
      requestAppleCredential: requestIosAppleCredential,
      requestGoogleCredential:
        config.googleWebClientId && config.googleIosClientId
          ? promptForGoogle
          : null,
    };
  }
  return {
    requestAppleCredential:
      config.appleServiceId && config.appleRedirectUri
        ? () => requestAndroidAppleCredential(config)
        : null,
    requestGoogleCredential: config.googleWebClientId ? promptForGoogle : null,
  };
}
