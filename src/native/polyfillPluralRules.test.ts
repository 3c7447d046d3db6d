import { resources } from '../locales/resources';

const COUNTS = [0, 1, 2, 5, 12, 22, 1_000_000];
const NodePluralRules = Intl.PluralRules;

beforeAll(() => {
  require('./polyfillPluralRules');
});

it.each(Object.keys(resources))(
  'selects the CLDR plural forms of %s',
  language => {
    const rules = new Intl.PluralRules(language);
    const expectedRules = new NodePluralRules(language);

    expect(COUNTS.map(count => rules.select(count))).toEqual(
      COUNTS.map(count => expectedRules.select(count)),
    );
  },
);
