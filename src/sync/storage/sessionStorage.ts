// Callers hold the storage lock.

import type { CoreServices } from '../../services/CoreServices';
import type { User } from '../../services/generated';
import { clearConfirmedState } from './ConfirmedStateStorage';
import {
  clearNamespace,
  getDeviceNamespace,
  getUserNamespaces,
} from './namespaces';

/** The iOS keychain outlives an uninstall, so a token is used only together with this record. */
export interface StoredSession {
  deviceId: string;
  /** The user as of sign-in, shown until the first pull. */
  user: User;
}

const SESSION_KEY = 'session';
const TOKEN_KEY = 'sessionToken';

export async function readSession({
  storage,
}: CoreServices): Promise<StoredSession | null> {
  const json = await getDeviceNamespace(storage).getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function readToken({
  secureStorage,
}: CoreServices): Promise<string | null> {
  return secureStorage.getItem(TOKEN_KEY);
}

export async function writeSession(
  { storage, secureStorage }: CoreServices,
  session: StoredSession,
  token: string,
): Promise<void> {
  const deviceStorage = getDeviceNamespace(storage);
  // An interruption must not pair the new token with the previous user's record.
  await deviceStorage.removeItem(SESSION_KEY);
  await secureStorage.setItem(TOKEN_KEY, token);
  await deviceStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Removes the session and the user's data, except for the text that exists nowhere else. */
export async function clearSession(
  { storage, secureStorage }: CoreServices,
  userId: string,
): Promise<void> {
  const namespaces = getUserNamespaces(storage, userId);
  await clearConfirmedState(namespaces.confirmed);
  await clearNamespace(namespaces.observers);
  await getDeviceNamespace(storage).removeItem(SESSION_KEY);
  await secureStorage.removeItem(TOKEN_KEY);
}

export async function clearUnsentEdits(
  { storage }: CoreServices,
  userId: string,
): Promise<void> {
  const { mutations, rejections, drafts } = getUserNamespaces(storage, userId);
  await Promise.all([mutations, rejections, drafts].map(clearNamespace));
}
