import { buildAndroidResources } from './androidResources';
import { buildIosResources } from './iosResources';
import { readTranslations } from './translations';

/** Returns the content of each generated native resource file by path. */
export function buildResources(): Record<string, string> {
  const translations = readTranslations();
  return {
    ...buildIosResources(translations),
    ...buildAndroidResources(translations),
  };
}
