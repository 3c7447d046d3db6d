import { resolveDeviceLocale } from '../../i18n/createI18n';
import type { DeviceLocale } from '../CoreServices';

/** Returns the fields of a sign-in request that initialise a new account. */
export function getLocaleFields(deviceLocale: DeviceLocale): {
  locale: string;
  timezone: string;
} {
  return {
    locale: resolveDeviceLocale(deviceLocale).formatLocale,
    timezone: deviceLocale.getTimezone(),
  };
}
