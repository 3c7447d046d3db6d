import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type ApnsRegistration = {
  /** The device token in hexadecimal. */
  token: string;
  sandbox: boolean;
  /** The device's 32-byte AES key in base64. */
  encryptionKey: string;
};

/** The keys are in base64url. */
export type WebPushRegistration = {
  endpoint: string;
  p256dh: string;
  auth: string;
};

/** Both are absent on Android when there is no distributor or it unregistered the app. */
export type PushRegistration = {
  apns?: ApnsRegistration;
  webPush?: WebPushRegistration;
};

/** Registration with APNs on iOS and with UnifiedPush on Android. */
export interface Spec extends TurboModule {
  /** False on an Android device without a UnifiedPush distributor. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows no permission prompt, and can stay pending while the device is
   * offline. iOS ignores `vapidPublicKey` (base64url without padding).
   */
  registerDevice(vapidPublicKey: string | null): Promise<PushRegistration>;
  /** On iOS, also deletes the encryption key and the shared occurrence keys. */
  unregisterDevice(): Promise<void>;
  /** Reports a change that no pending `registerDevice` call receives. */
  readonly onRegistrationChanged: CodegenTypes.EventEmitter<PushRegistration>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SunupPush');
