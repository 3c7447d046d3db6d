import { joinNameParts } from '../../../src/domain/joinNameParts';
import { ApiError } from '../../../src/services/api/ApiError';
import type { AppleCredential } from '../../../src/services/IdentityServices';
import { hashNonce } from './hashNonce';

const SCRIPT_URL =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';

type AppleResponse = {
  authorization: { code: string; id_token: string };
  user?: { name?: { firstName?: string; lastName?: string } };
};

/** Defined by the script at `SCRIPT_URL`. */
declare const AppleID: {
  auth: {
    init(config: {
      clientId: string;
      redirectURI: string;
      scope: string;
      nonce: string;
      usePopup: boolean;
    }): void;
    signIn(): Promise<AppleResponse>;
  };
};

function loadScript(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = resolve;
    script.onerror = () => reject(new ApiError('providerUnavailable', null));
    document.head.append(script);
  });
}

function handleRejection({ error }: { error?: string }): null {
  switch (error) {
    case 'popup_closed_by_user':
    case 'user_cancelled_authorize':
      return null;
    case 'popup_blocked_by_browser':
      throw new ApiError('popupBlocked', null);
    default:
      throw new Error(`AppleID.auth.signIn failed with error ${error}`);
  }
}

/** Loads Apple's script at the first call, so that a page makes no request to Apple unasked. */
export async function requestAppleCredential(
  serviceId: string,
): Promise<AppleCredential | null> {
  if (!('AppleID' in window)) {
    await loadScript();
  }
  const nonce = crypto.randomUUID();
  AppleID.auth.init({
    clientId: serviceId,
    redirectURI: location.origin,
    scope: 'name email',
    nonce: await hashNonce(nonce),
    usePopup: true,
  });
  const response = await AppleID.auth.signIn().catch(handleRejection);
  if (!response) {
    return null;
  }
  const { authorization, user } = response;
  return {
    identityToken: authorization.id_token,
    authorizationCode: authorization.code,
    nonce,
    displayName: joinNameParts(user?.name?.firstName, user?.name?.lastName),
  };
}
