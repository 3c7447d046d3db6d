import * as fc from 'fast-check';
import { countCodePoints } from './limits';
import { parseCapture } from './parseCapture';

describe('parseCapture', () => {
  it.each([
    ['Fix the gate #Farm @outside', 'Fix the gate', 'Farm', ['outside']],
    ['#Choir learn the alto part', 'learn the alto part', 'Choir', []],
    ['Ask @desk about #Hotel parking', 'Ask about parking', 'Hotel', ['desk']],
    ['Announce it #Launch on #news', 'Announce it on #news', 'Launch', []],
    ['Kata #F# @Notepad++', 'Kata', 'F#', ['Notepad++']],
    ['Plan #Q&A @to-read @vue.js', 'Plan', 'Q&A', ['to-read', 'vue.js']],
    ['Πληρωμή #Σπίτι @बाज़ार', 'Πληρωμή', 'Σπίτι', ['बाज़ार']],
    ['Pack #🇵🇹Trip @👩🏽‍💻', 'Pack', '🇵🇹Trip', ['👩🏽‍💻']],
    ['本を返す\u3000＃図書館\u3000＠駅前', '本を返す', '図書館', ['駅前']],
    ['#工作，写周报，@电脑', '写周报', '工作', ['电脑']],
    ['Cre\u0300me #The\u0301', 'Crème', 'Thé', []],
    ['Eggs\r\n\tflour #Bake\n@shop\n', 'Eggs flour', 'Bake', ['shop']],
  ])('extracts the tokens of %j', (text, title, projectName, tagNames) => {
    expect(parseCapture(text)).toMatchObject({ title, projectName, tagNames });
  });

  it.each([
    'Write to sam@example.org',
    'Open https://example.org/faq#returns',
    'Learn C# basics',
    'Close ticket #88',
    'Lunch @1pm',
    'Bump @babel/core',
    'Message @sam@chat.example',
    'Try "#teal" (@print)',
    'Rinse #Cups,plates',
    '写周报#工作',
    'A lone # or @',
    `Archive #${'x'.repeat(61)} @${'y'.repeat(41)}`,
  ])('keeps %j as the title', text => {
    expect(parseCapture(text)).toMatchObject({ title: text, tokens: [] });
  });

  it.each([
    ['Lock the shed #Farm!', 'Lock the shed!'],
    ['Print it @office, sign it', 'Print it, sign it'],
    ['Print it, @office, sign it', 'Print it, sign it'],
    ['Get glue @shop, @bike, @soon', 'Get glue'],
    ['#Bike: pump tyres', 'pump tyres'],
    ['#Bike - pump tyres', 'pump tyres'],
    ['#Site .htaccess rules', '.htaccess rules'],
    ['Vote (bring ID @town)', 'Vote (bring ID)'],
  ])('tidies the punctuation around the tokens of %j', (text, title) => {
    expect(parseCapture(text).title).toBe(title);
  });

  it.each([
    ['Run @Park @PARK', ['Park']],
    ['Run @Fuß @FUSS', ['Fuß']],
    ['Run @TV ＠ＴＶ', ['TV']],
    ['Run @côte @cote', ['côte', 'cote']],
  ])('lists each distinct tag of %j once', (text, tagNames) => {
    expect(parseCapture(text).tagNames).toEqual(tagNames);
  });

  it.each(['', ' \n\u200B\u2060', '#Farm @outside', '@outside; #Farm!'])(
    'returns an empty title for %j',
    text => {
      expect(parseCapture(text).title).toBe('');
    },
  );

  it('returns token ranges in the text as typed', () => {
    expect(parseCapture('  Cafe\u0301  #Trip, @town').tokens).toEqual([
      { kind: 'project', start: 9, end: 14 },
      { kind: 'tag', start: 16, end: 21 },
    ]);
  });

  it.each([
    ['Order seeds #back garden, soon', 'Order seeds, soon', 'Back Garden'],
    ['#Back gardening gloves', 'gardening gloves', 'Back'],
    ['File receipts #2026', 'File receipts', '2026'],
  ])('matches existing names whole in %j', (text, title, projectName) => {
    const knownNames = { project: ['Back Garden', '2026'], tag: [] };

    expect(parseCapture(text, { knownNames })).toMatchObject({
      title,
      projectName,
    });
  });

  it('keeps a title of 500 code points whole', () => {
    const text = '🌱'.repeat(500);

    expect(parseCapture(text)).toMatchObject({ title: text, notes: null });
  });

  it('truncates a longer title and stores the whole text in the notes', () => {
    const text = `${'a'.repeat(499)}\nlast line`;

    expect(parseCapture(text)).toMatchObject({
      title: `${'a'.repeat(499)}…`,
      notes: text,
    });
  });

  it('does not truncate inside an emoji sequence', () => {
    const text = `${'a'.repeat(497)}👩‍👩‍👧 and more`;

    expect(parseCapture(text).title).toBe(`${'a'.repeat(497)}…`);
  });

  it('keeps every word in the title, the project or a tag', () => {
    const prefix = fc.constantFrom('', '#', '@', '＃', '(', '"');
    const suffix = fc.constantFrom(' ', ', ', '. ', '，', '\n', '/', ') ');
    const affixes = fc.array(fc.tuple(prefix, suffix), { maxLength: 12 });

    fc.assert(
      fc.property(affixes, pairs => {
        const words = pairs.map((_pair, index) => `w${index}x`);
        const text = pairs
          .map((pair, index) => pair.join(words[index]))
          .join('');

        const { title, projectName, tagNames } = parseCapture(text);

        const output = [title, projectName, ...tagNames].join(' ');
        expect([...(output.match(/w\d+x/g) ?? [])].sort()).toEqual(
          words.sort(),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('never returns a title over the limit', () => {
    const longText = fc.string({
      unit: 'grapheme',
      minLength: 490,
      maxLength: 600,
    });

    fc.assert(
      fc.property(longText, text => {
        expect(countCodePoints(parseCapture(text).title)).toBeLessThanOrEqual(
          500,
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
