import { resolveLocale } from './resolveLocale';

it.each([
  [['de-AT'], 'de', 'de-AT'],
  [['fi-FI', 'sv-FI', 'en-GB'], 'sv', 'sv-FI'],
  [['zh-CN'], 'zh-Hans', 'zh-CN'],
  [['zh-Hans-HK'], 'zh-Hans', 'zh-Hans-HK'],
  [['zh-Hant-TW', 'de-DE'], 'de', 'de-DE'],
  [['zh-TW'], 'en', 'en'],
  [['ar-EG'], 'en', 'en'],
  [[], 'en', 'en'],
])(
  'resolves %j to %s with the formats of %s',
  (languageTags, language, formatLocale) => {
    expect(resolveLocale(languageTags, ['en', 'de', 'sv', 'zh-Hans'])).toEqual({
      language,
      formatLocale,
    });
  },
);
