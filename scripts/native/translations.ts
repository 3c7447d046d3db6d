import { resources } from '../../src/locales/resources';

export const LOCALES = Object.keys(resources);

export const SOURCE_LOCALE = 'en';

export interface Translation {
  locale: string;
  /** The `native` section of a locale file: strings by group and name. */
  strings: Record<string, Record<string, string>>;
}

export interface Message {
  group: string;
  name: string;
  /** One string, or one for each CLDR plural category. */
  text: string | Record<string, string>;
}

const PLACEHOLDER = /\{\{\w+\}\}/;

export function readTranslations(): Translation[] {
  return Object.entries(resources).map(([locale, { translation }]) => ({
    locale,
    strings: translation.native,
  }));
}

/** Lists the strings of `groups`, with the forms of each plural in one message. */
export function listMessages(
  { locale, strings }: Translation,
  groups: string[],
): Message[] {
  return groups.flatMap(group => {
    const groupStrings = strings[group];
    if (!groupStrings) {
      throw new Error(`Locale ${locale} has no native.${group}`);
    }
    const singulars: Record<string, string> = {};
    const plurals: Record<string, Record<string, string>> = {};
    for (const [key, text] of Object.entries(groupStrings)) {
      const [name = key, category] = key.split('_');
      if (category) {
        plurals[name] = { ...plurals[name], [category]: text };
      } else {
        singulars[name] = text;
      }
    }
    const entries = [...Object.entries(singulars), ...Object.entries(plurals)];
    return entries.map(([name, text]) => ({ group, name, text }));
  });
}

/** A native message has at most one argument, and it is an integer. */
export function hasArgument({ text }: Message): boolean {
  return typeof text !== 'string' || PLACEHOLDER.test(text);
}

export function convertToFormatString(text: string, specifier: string): string {
  return PLACEHOLDER.test(text)
    ? text.replaceAll('%', '%%').replace(PLACEHOLDER, specifier)
    : text;
}
