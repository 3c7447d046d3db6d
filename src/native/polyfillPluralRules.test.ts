import { resources } from '../locales/resources';
import './polyfillPluralRules';

it.each(Object.keys(resources))('has the plural rules of %s', language => {
  expect(Intl.PluralRules.supportedLocalesOf(language)).toHaveLength(1);
});

it.each([
  ['pl', 22, 'few'],
  ['pl', 12, 'many'],
  ['fr', 0, 'one'],
  ['zh-Hans', 1, 'other'],
])('selects the %s form of %d', (language, count, expectedCategory) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(expectedCategory);
});
