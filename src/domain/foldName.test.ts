import { foldName } from './foldName';

it.each([
  ['Home', 'HOME'],
  ['Ｈｏｍｅ', 'home'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['οδος', 'οδοσ'],
  ['Cafe\u0301', 'café'],
])('%s matches %s', (left, right) => {
  expect(foldName(left)).toBe(foldName(right));
});

it.each([
  ['café', 'cafe'],
  ['ılık', 'ilik'],
])('%s differs from %s', (left, right) => {
  expect(foldName(left)).not.toBe(foldName(right));
});
