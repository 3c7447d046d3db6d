import axios from 'axios';
import type { CoreServices } from '../../src/services/CoreServices';
import type {
  CredentialPrompt,
  IdentityServices,
} from '../../src/services/IdentityServices';

/** Each provider signs in to one demo account, with a token from the dev server's identity provider. */
export function withIdentityFakes<
  Services extends CoreServices & IdentityServices,
>(services: Services): Services {
  const createLocalPrompt =
    <Credential>(
      provider: 'apple' | 'google',
      email: string,
    ): CredentialPrompt<Credential> =>
    async () => {
      const url = `${services.apiUrl}/dev/identity/${provider}`;
      return (await axios.post<Credential>(url, { email })).data;
    };

  return {
    ...services,
    requestAppleCredential: createLocalPrompt('apple', 'robin@example.com'),
    requestGoogleCredential: createLocalPrompt('google', 'sam@example.com'),
  };
}
