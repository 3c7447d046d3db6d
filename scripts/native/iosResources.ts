import {
  convertToFormatString,
  hasArgument,
  listMessages,
  SOURCE_LOCALE,
  type Message,
  type Translation,
} from './translations';

export const PHRASE_GROUPS = ['addTaskPhrases', 'showTodayPhrases'];

interface CatalogEntry {
  key: string;
  locale: string;
  localization: object;
}

/** Returns the content of each Xcode string catalog by path. */
export function buildIosResources(
  translations: Translation[],
): Record<string, string> {
  const buildCatalog = (groups: string[]) =>
    serializeCatalog(listMessageEntries(translations, groups));
  return {
    'ios/Shared/Localizable.xcstrings': buildCatalog([
      'intents',
      'liveActivity',
      'push',
      'widget',
    ]),
    'ios/Sunup/InfoPlist.xcstrings': buildCatalog([
      'permissions',
      'quickActions',
    ]),
    'ios/Sunup/AppShortcuts.xcstrings': serializeCatalog(
      PHRASE_GROUPS.flatMap(group => listPhraseEntries(translations, group)),
    ),
  };
}

function listMessageEntries(
  translations: Translation[],
  groups: string[],
): CatalogEntry[] {
  return translations.flatMap(translation =>
    listMessages(translation, groups).map(message => ({
      key: buildKey(message),
      locale: translation.locale,
      localization: buildLocalization(message.text),
    })),
  );
}

function buildKey(message: Message): string {
  // iOS looks up a usage description by its Info.plist key.
  if (message.group === 'permissions') return message.name;
  const key = `${message.group}.${message.name}`;
  // SwiftUI turns Text("key \(integer)") into the key "key %lld".
  return hasArgument(message) ? `${key} %lld` : key;
}

function buildLocalization(text: Message['text']): object {
  if (typeof text === 'string') {
    const value = convertToFormatString(text, '%lld');
    return { stringUnit: { state: 'translated', value } };
  }
  const forms = Object.entries(text).map(([category, form]) => [
    category,
    buildLocalization(form),
  ]);
  return { variations: { plural: Object.fromEntries(forms) } };
}

/** A shortcut's Siri phrases form one set, keyed by its first English phrase. */
function listPhraseEntries(
  translations: Translation[],
  group: string,
): CatalogEntry[] {
  const phraseSets = translations.map(translation => ({
    locale: translation.locale,
    values: listPhrases(translation, group, '${applicationName}'),
  }));
  const key = phraseSets.find(set => set.locale === SOURCE_LOCALE)?.values[0];
  if (!key) throw new Error(`Locale ${SOURCE_LOCALE} has no native.${group}`);
  return phraseSets.map(({ locale, values }) => ({
    key,
    locale,
    localization: { stringSet: { state: 'translated', values } },
  }));
}

/** Xcode rejects a phrase that does not contain the application name. */
export function listPhrases(
  translation: Translation,
  group: string,
  applicationNameToken: string,
): string[] {
  return listMessages(translation, [group]).map(({ name, text }) => {
    if (typeof text !== 'string' || !text.includes('{{applicationName}}')) {
      throw new Error(
        `native.${group}.${name} in locale ${translation.locale} lacks {{applicationName}}`,
      );
    }
    return text.replace('{{applicationName}}', applicationNameToken);
  });
}

function serializeCatalog(entries: CatalogEntry[]): string {
  const keys = [...new Set(entries.map(entry => entry.key))].sort();
  const strings = keys.map(key => {
    const localizations = entries
      .filter(entry => entry.key === key)
      .map(entry => [entry.locale, entry.localization]);
    return [
      key,
      {
        extractionState: 'manual',
        localizations: Object.fromEntries(localizations),
      },
    ];
  });
  const catalog = {
    sourceLanguage: SOURCE_LOCALE,
    strings: Object.fromEntries(strings),
    version: '1.0',
  };
  return `${JSON.stringify(catalog, null, 2)}\n`;
}
