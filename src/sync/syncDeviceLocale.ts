import { resolveDeviceLocale } from '../i18n/createI18n';
import { selectCurrentUser } from '../redux/selectors';
import type { AppStore } from '../redux/store';
import { updateUser } from '../redux/thunks';
import type { DeviceLocale, ItemStorage } from '../services/CoreServices';

/**
 * Writes the locale and the timezone to the user if they have changed on this device.
 * Comparing with the user alone would make two devices overwrite each other forever.
 */
export async function syncDeviceLocale(
  store: AppStore,
  deviceLocale: DeviceLocale,
  userStorage: ItemStorage,
): Promise<void> {
  const deviceValues = [
    ['locale', resolveDeviceLocale(deviceLocale).formatLocale],
    ['timezone', deviceLocale.getTimezone()],
  ] as const;

  for (const [field, value] of deviceValues) {
    if ((await userStorage.getItem(field)) !== value) {
      if (selectCurrentUser(store.getState())?.[field] !== value) {
        store.dispatch(updateUser({ [field]: value }));
      }
      await userStorage.setItem(field, value);
    }
  }
}
