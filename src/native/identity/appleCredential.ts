import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { joinNameParts } from '../../domain/joinNameParts';
import type { AppleCredential } from '../../services/IdentityServices';
import type { AppConfig } from '../specs/NativeAppConfig';

// On both platforms the library generates the nonce, sends its SHA-256 to Apple and returns the raw value.

/** Resolves with null when `request` rejects with `cancellationCode`. */
async function catchCancellation<Response>(
  request: Promise<Response>,
  cancellationCode: string,
): Promise<Response | null> {
  try {
    return await request;
  } catch (error) {
    if (
      error instanceof Error &&
      'code' in error &&
      error.code === cancellationCode
    ) {
      return null;
    }
    throw error;
  }
}

export async function requestIosAppleCredential(): Promise<AppleCredential | null> {
  const response = await catchCancellation(
    appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    }),
    appleAuth.Error.CANCELED,
  );
  if (!response) {
    return null;
  }
  const { identityToken, authorizationCode, nonce, fullName } = response;
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or authorizationCode');
  }
  const displayName = joinNameParts(fullName?.givenName, fullName?.familyName);
  return { identityToken, authorizationCode, nonce, displayName };
}

export async function requestAndroidAppleCredential(
  config: AppConfig,
): Promise<AppleCredential | null> {
  appleAuthAndroid.configure({
    clientId: config.appleServiceId,
    redirectUri: config.appleRedirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const response = await catchCancellation(
    appleAuthAndroid.signIn(),
    appleAuthAndroid.Error.SIGNIN_CANCELLED,
  );
  if (!response) {
    return null;
  }
  const {
    id_token: identityToken,
    code: authorizationCode,
    nonce,
    user,
  } = response;
  if (!identityToken || !nonce) {
    throw new Error('Apple returned no id_token or nonce');
  }
  const displayName = joinNameParts(
    user?.name?.firstName,
    user?.name?.lastName,
  );
  return { identityToken, authorizationCode, nonce, displayName };
}
