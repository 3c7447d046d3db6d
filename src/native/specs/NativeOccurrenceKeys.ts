import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * The occurrence keys that the app and the iOS Notification Service Extension
 * share through the App Group.
 */
export interface Spec extends TurboModule {
  /** Replaces the scheduled and delivered keys. A push for one is silent. */
  setKnownKeys(occurrenceKeys: ReadonlyArray<string>): Promise<void>;
  /** The keys of the latest 500 pushes that sounded, oldest first. */
  getPushedKeys(): Promise<Array<string>>;
}

/** Null on Android, where JavaScript receives every push. */
export default TurboModuleRegistry.get<Spec>('SunupOccurrenceKeys');
