import { applyCodeInput } from './signInCode';

it.each([
  ['a typed digit', '48', '481', '481'],
  ['a deleted digit', '481902', '48190', '48190'],
  ['a typed letter', '48', '48a', '48'],
  ['a code with spaces', '', ' 481 902\n', '481902'],
  ['a code with a hyphen', '', '481-902', '481902'],
  ['full-width digits', '', '４８１９０２', '481902'],
  [
    'a sentence with other numbers',
    '',
    'Your 6-digit code is 481902, valid 10 minutes',
    '481902',
  ],
  ['a code pasted after typed digits', '48', '48481902', '481902'],
  ['a code pasted after a complete code', '111111', '111111481902', '481902'],
  ['a digit typed after a complete code', '111111', '1111114', '4'],
  ['an autofilled replacement', '111111', '481902', '481902'],
])('applyCodeInput handles %s', (_name, currentCode, text, expectedCode) => {
  expect(applyCodeInput(currentCode, text)).toBe(expectedCode);
});
