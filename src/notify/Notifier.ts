import type { i18n } from 'i18next';
import type { CoreRuntime } from '../runtime/CoreRuntime';
import type { CoreServices } from '../services/CoreServices';
import type { NotificationServices } from '../services/NotificationServices';
import type {
  NotifierStatusStore,
  PermissionReason,
} from './NotifierStatusStore';
import type { NotificationResponse } from './Scheduler';

export type NotifierServices = CoreServices & NotificationServices;

export interface NotifierDependencies extends CoreRuntime {
  services: NotifierServices;
  i18n: i18n;
  /** Holds a path such as `tasks/<id>` until a screen can open it. */
  links: { openPath(path: string): void };
}

/** Keeps the device's notifications in step with the store. It runs without React. */
export interface Notifier {
  status: NotifierStatusStore;
  /** Shows the explanation sheet if a permission for `reason` is missing and was never explained. */
  promptAtFirstNeed(reason: PermissionReason): void;
  /** Shows the system's notification prompt. */
  requestPermission(): Promise<void>;
  /** Applies a tap or a button press. Never rejects. */
  handleResponse(response: NotificationResponse): Promise<void>;
  scheduleTestReminder(): Promise<void>;
  stop(): void;
}
