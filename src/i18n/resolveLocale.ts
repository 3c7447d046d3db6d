export const FALLBACK_LANGUAGE = 'en';

export type ResolvedLocale = {
  /** The name of the locale file. */
  language: string;
  /** The device's own tag for that language, whose region sets the date formats. */
  formatLocale: string;
};

const getPrimarySubtag = (tag: string) => tag.toLowerCase().split('-')[0];

/** Traditional Chinese shares the `zh` subtag with `zh-Hans`, but is a different written language. */
const isTraditionalChinese = (tag: string) =>
  /^zh-(hant|tw|hk|mo)\b/i.test(tag);

/** Picks the first of the device's preferred `languageTags` that is in `supportedLanguages`. */
export function resolveLocale(
  languageTags: readonly string[],
  supportedLanguages: readonly string[],
): ResolvedLocale {
  for (const tag of languageTags) {
    const language = supportedLanguages.find(
      candidate => getPrimarySubtag(candidate) === getPrimarySubtag(tag),
    );
    if (language && !isTraditionalChinese(tag)) {
      return { language, formatLocale: tag };
    }
  }
  return { language: FALLBACK_LANGUAGE, formatLocale: FALLBACK_LANGUAGE };
}
