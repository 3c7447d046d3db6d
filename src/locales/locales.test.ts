import { parseCapture } from '../domain/parseCapture';
import en from './en.json';
import { resources } from './resources';

type Strings = { [key: string]: string | Strings };

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}|<.*?>/g;

function listEntries(strings: Strings, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text = '') => (text.match(PLACEHOLDER) ?? []).sort();

const englishTexts = new Map(listEntries(en));

/** A plural form that English lacks corresponds to the English `other` form. */
const getEnglishText = (key: string) =>
  englishTexts.get(key) ??
  englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));

function listExpectedKeys(language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap(key =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX, `_${category}`),
    ),
  );
  return [...new Set(keys)];
}

describe.each(Object.entries(resources))('%s', (language, { translation }) => {
  const entries = listEntries(translation);
  const { accounts, projects } = translation;

  it('has exactly the English keys, each plural in every CLDR form', () => {
    const keys = entries.map(([key]) => key);

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  });

  it('has the placeholders of each English text', () => {
    expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
      entries.map(([key]) => [key, listPlaceholders(getEnglishText(key))]),
    );
  });

  it('has no blank text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('ends its capture example with a token that selects a project', () => {
    const hint = projects.firstProjectHint;

    expect(parseCapture(hint)).toMatchObject({
      projectName: hint.slice(hint.indexOf('#') + 1),
    });
  });

  it.each([
    [accounts.revoke, accounts.revokeNamed],
    [accounts.share.remove, accounts.share.removeNamed],
    [projects.dropped.restore, projects.dropped.restoreTask],
  ])('includes the label %j in its accessible name', (label, name) => {
    expect(name.toLowerCase()).toContain(label.toLowerCase());
  });
});
