import type { IdentityServices } from '../../src/services/IdentityServices';
import { requestAppleCredential } from './identity/requestAppleCredential';
import { requestGoogleCredential } from './identity/requestGoogleCredential';

export function createIdentityServices(): IdentityServices {
  const serviceId: string | undefined = import.meta.env.VITE_APPLE_SERVICE_ID;
  const clientId: string | undefined = import.meta.env.VITE_GOOGLE_CLIENT_ID;

  return {
    requestAppleCredential: serviceId
      ? () => requestAppleCredential(serviceId)
      : null,
    requestGoogleCredential: clientId
      ? () => requestGoogleCredential(clientId)
      : null,
  };
}
