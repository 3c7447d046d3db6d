import { createInstance, type i18n as I18n } from 'i18next';
import { resources } from '../locales/resources';
import type { DeviceLocale } from '../services/CoreServices';
import {
  FALLBACK_LANGUAGE,
  resolveLocale,
  type ResolvedLocale,
} from './resolveLocale';

export function resolveDeviceLocale(
  deviceLocale: DeviceLocale,
): ResolvedLocale {
  return resolveLocale(deviceLocale.getLanguageTags(), Object.keys(resources));
}

export function createI18n(deviceLocale: DeviceLocale): I18n {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: resolveDeviceLocale(deviceLocale).language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Android and browsers keep the app running while the user changes the device language. */
export function applyDeviceLanguage(
  i18n: I18n,
  deviceLocale: DeviceLocale,
): void {
  const { language } = resolveDeviceLocale(deviceLocale);
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}
