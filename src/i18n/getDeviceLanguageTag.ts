import type { CoreServices } from '../services/CoreServices';
import { FALLBACK_LANGUAGE } from './resolveLocale';

/** Returns the device's first language as a BCP 47 tag, even if the app has no translation for it. */
export function getDeviceLanguageTag(
  deviceLocale: CoreServices['deviceLocale'],
): string {
  return deviceLocale.getLanguageTags()[0] ?? FALLBACK_LANGUAGE;
}
