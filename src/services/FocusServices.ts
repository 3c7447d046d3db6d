import type { TFunction } from 'i18next';
import type { LockScreenContent } from '../domain/lockScreenContent';
import type { Unsubscribe } from './CoreServices';

/** A countdown that the system draws, and keeps running after the app is killed. */
export interface LockScreenTimer {
  showContent(content: LockScreenContent, t: TFunction): Promise<void>;
  hideContent(): Promise<void>;
  /** The token with which the server can update the countdown, or null if there is none. */
  getPushToken(): Promise<string | null>;
  subscribeToPushToken(listener: () => void): Unsubscribe;
}

export interface FocusServices {
  /** Null in a browser. */
  lockScreenTimer: LockScreenTimer | null;
}
