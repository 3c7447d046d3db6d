import type { AppleSignInRequest, GoogleSignInRequest } from './generated';

export type AppleCredential = Omit<AppleSignInRequest, 'locale' | 'timezone'>;
export type GoogleCredential = Omit<GoogleSignInRequest, 'locale' | 'timezone'>;

/** Shows the provider's own dialog. Resolves with null when the user cancels it. */
export type CredentialPrompt<Credential> = () => Promise<Credential | null>;

/** A provider that the build has not configured is null. */
export interface IdentityServices {
  requestAppleCredential: CredentialPrompt<AppleCredential> | null;
  requestGoogleCredential: CredentialPrompt<GoogleCredential> | null;
}
