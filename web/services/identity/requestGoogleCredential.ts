import { ApiError } from '../../../src/services/api/ApiError';
import type { GoogleCredential } from '../../../src/services/IdentityServices';
import { hashNonce } from './hashNonce';

const AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const CALLBACK_PATH = '/sign-in-callback.html';
const CLOSE_POLL_INTERVAL_MS = 300;

/** Resolves with the parameters that the callback page posts, or with null when the user closes `popup`. */
function waitForCallback(popup: Window): Promise<URLSearchParams | null> {
  return new Promise(resolve => {
    const stopWaiting = (parameters: URLSearchParams | null) => {
      clearInterval(intervalId);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(parameters);
    };
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === popup && event.origin === location.origin) {
        stopWaiting(new URLSearchParams(event.data));
      }
    };
    // A window of another origin has no close event.
    const intervalId = setInterval(
      () => popup.closed && stopWaiting(null),
      CLOSE_POLL_INTERVAL_MS,
    );
    window.addEventListener('message', handleMessage);
  });
}

/**
 * Runs the OpenID Connect implicit flow in a popup. Google's script is not used:
 * it issues identity tokens only from its own button, so it would have to load with the page.
 */
export async function requestGoogleCredential(
  clientId: string,
): Promise<GoogleCredential | null> {
  const nonce = crypto.randomUUID();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: location.origin + CALLBACK_PATH,
    response_type: 'id_token',
    scope: 'openid email profile',
    prompt: 'select_account',
    nonce: await hashNonce(nonce),
  });
  const popup = window.open(
    `${AUTHORIZATION_URL}?${query}`,
    '_blank',
    'popup,width=500,height=640',
  );
  if (!popup) {
    throw new ApiError('popupBlocked', null);
  }
  const parameters = await waitForCallback(popup);
  if (!parameters || parameters.get('error') === 'access_denied') {
    return null;
  }
  const identityToken = parameters.get('id_token');
  if (!identityToken) {
    throw new Error(`Google returned error ${parameters.get('error')}`);
  }
  return { identityToken, nonce };
}
