import {
  convertToFormatString,
  listMessages,
  LOCALES,
  SOURCE_LOCALE,
  type Message,
  type Translation,
} from './translations';

export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** Returns the content of each generated Android resource file by path. */
export function buildAndroidResources(
  translations: Translation[],
): Record<string, string> {
  const files: Record<string, string> = {
    [`${RESOURCE_DIRECTORY}/xml/locales_config.xml`]: serializeDocument([
      '<locale-config xmlns:android="http://schemas.android.com/apk/res/android">',
      ...LOCALES.map(locale => `    <locale android:name="${locale}" />`),
      '</locale-config>',
    ]),
  };
  for (const translation of translations) {
    const directory = getValuesDirectory(translation.locale);
    const messages = listMessages(translation, ['quickActions', 'widget']);
    files[`${RESOURCE_DIRECTORY}/${directory}/strings.xml`] = serializeDocument(
      ['<resources>', ...messages.flatMap(serializeMessage), '</resources>'],
    );
  }
  return files;
}

function getValuesDirectory(locale: string): string {
  if (locale === SOURCE_LOCALE) return 'values';
  return locale.includes('-')
    ? `values-b+${locale.replaceAll('-', '+')}`
    : `values-${locale}`;
}

function serializeDocument(lines: string[]): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Generated from src/locales by `npm run generate:native`. -->',
    ...lines,
    '',
  ].join('\n');
}

function serializeMessage({ group, name, text }: Message): string[] {
  const resourceName = `${group}_${name}`
    .replace(/[A-Z]/g, '_$&')
    .toLowerCase();
  if (typeof text === 'string') {
    return [`    <string name="${resourceName}">${escapeText(text)}</string>`];
  }
  return [
    `    <plurals name="${resourceName}">`,
    ...Object.entries(text).map(
      ([category, form]) =>
        `        <item quantity="${category}">${escapeText(form)}</item>`,
    ),
    '    </plurals>',
  ];
}

/** Applies the resource compiler's backslash escapes, then XML's. */
function escapeText(text: string): string {
  return convertToFormatString(text, '%d')
    .replace(/[\\'"]|^[@?]/g, '\\$&')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');
}
