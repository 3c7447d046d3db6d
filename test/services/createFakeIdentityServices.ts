import type { IdentityServices } from '../../src/services/IdentityServices';

/** No provider is configured; a test assigns the one that it needs. */
export function createFakeIdentityServices(): IdentityServices {
  return { requestAppleCredential: null, requestGoogleCredential: null };
}
