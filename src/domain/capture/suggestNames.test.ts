import { completeToken, suggestNames } from './suggestNames';

const knownNames = {
  project: ['Back Garden', 'Garage', 'Work'],
  tag: ['errand', 'phone'],
};

/** The | in `input` marks the caret. */
const suggest = input =>
  suggestNames(input.replace('|', ''), input.indexOf('|'), knownNames);

describe('suggestNames', () => {
  it.each([
    ['Sweep #|', ['Back Garden', 'Garage', 'Work'], null],
    ['Sweep #gar|', ['Garage', 'Back Garden'], 'gar'],
    ['Sweep #back g|', ['Back Garden'], null],
    ['Sweep #WORK|', ['Work'], null],
    ['Sweep @er|r today', ['errand'], 'err'],
    ['Sweep @yard|', [], 'yard'],
  ])('completes %j', (input, names, newName) => {
    expect(suggest(input)).toMatchObject({ names, newName });
  });

  it.each([
    'Sweep|',
    'Sweep #Work |',
    'Sweep| #Work',
    'Sweep # |',
    'Sweep #Work #gar|',
    'Write to sam@ph|',
    'Meet @3|',
  ])('suggests nothing for %j', input => {
    expect(suggest(input)).toBeNull();
  });
});

describe('completeToken', () => {
  it.each([
    ['Dig #ba', 'Dig #Back Garden '],
    ['Dig #ba soon', 'Dig #Back Garden soon'],
  ])('replaces the typed name in %j', (text, expected) => {
    expect(completeToken(text, { start: 4, end: 7 }, 'Back Garden')).toBe(
      expected,
    );
  });
});
