import { ApiError } from '../services/api/ApiError';
import type { ApiClient } from '../services/api/createApiClient';
import { deleteSession } from '../services/api/sessionApi';
import type {
  CoreServices,
  ItemStorage,
  Unsubscribe,
} from '../services/CoreServices';
import { subscribeToResume } from './subscribeToResume';

// The server sends pushes until the session is revoked, so a token outlives an offline sign-out.
const UNREVOKED_TOKEN_KEY = 'unrevokedSessionToken';

/** Resolves with whether the server no longer accepts `token`. */
function requestRevocation(
  apiClient: ApiClient,
  token: string,
): Promise<boolean> {
  return deleteSession(apiClient, token).then(
    () => true,
    error => error instanceof ApiError && error.status === 401,
  );
}

export async function revokeToken(
  secureStorage: ItemStorage,
  apiClient: ApiClient,
  token: string,
): Promise<void> {
  const [isRevoked] = await Promise.all([
    requestRevocation(apiClient, token),
    secureStorage.setItem(UNREVOKED_TOKEN_KEY, token),
  ]);
  if (isRevoked) {
    await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
  }
}

/** Retries an unfinished revocation now and on each resume. */
export function startRevocationRetries(
  services: CoreServices,
  apiClient: ApiClient,
): Unsubscribe {
  async function retryRevocation(): Promise<void> {
    try {
      const token = await services.secureStorage.getItem(UNREVOKED_TOKEN_KEY);
      if (token !== null) {
        await revokeToken(services.secureStorage, apiClient, token);
      }
    } catch (error) {
      services.logError('Retrying the token revocation failed', error);
    }
  }

  retryRevocation();
  return subscribeToResume(services, retryRevocation);
}
