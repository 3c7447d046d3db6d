import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * The iOS keychain, or values encrypted with an Android Keystore key. Items are
 * readable after the first unlock and never leave the device.
 */
export interface Spec extends TurboModule {
  /** Resolves null for a missing item and rejects for an unreadable one. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SunupSecureStorage');
