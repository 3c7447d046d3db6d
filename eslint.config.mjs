import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Matches relative imports of the named project directories. */
const matchDirectories = (names, message) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message,
});

const APP_PATTERNS = [
  matchDirectories(
    ['dev', 'test', 'web'],
    'src/ must build without dev/, test/ and web/.',
  ),
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'Import each icon from lucide-react-native/icons/<name>: Metro does not tree-shake.',
  },
];
const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [...APP_PATTERNS, ...patterns] },
    ],
  },
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'out',
    'server',
    'vendor',
    'src/services/generated',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': [
        'error',
        ...[
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
        ].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|label|message|placeholder|subtitle|title)$/] > Literal',
          message: 'User-facing text belongs in src/locales.',
        },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(
    ['src/components/**', 'src/hooks/**'],
    [
      matchDirectories(
        ['screens'],
        'Components and hooks must not import screens.',
      ),
    ],
  ),
  restrictImports(
    ['src/redux/**', 'src/sync/**', 'src/notify/**'],
    [
      matchDirectories(
        UI_DIRECTORIES,
        'State and its observers must run without the user interface.',
      ),
    ],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      matchDirectories(
        [...UI_DIRECTORIES, 'redux', 'sync', 'notify', 'native'],
        'Domain rules are pure functions.',
      ),
      {
        group: ['react', 'react-*'],
        message: 'Domain rules are pure functions.',
      },
    ],
  ),
);
