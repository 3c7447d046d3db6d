// These packages publish ES modules, JSX or Flow, which Jest cannot load untransformed.
const transformedPackages = [
  '@?react-native[^/]*',
  '@formatjs',
  '@invertase',
  '@react-navigation',
  '@reduxjs/toolkit',
  'fast-check',
  'immer',
  'lucide-react-native',
  'pure-rand',
  'react-redux',
  'uuid',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: '<rootDir>/jest.resolver.js',
  roots: ['src', 'dev', 'web', 'test', 'scripts'].map(
    name => `<rootDir>/${name}`,
  ),
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest.setup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  // Jest's resolver misreads the "./*/*" pattern in chrono-node's exports.
  moduleNameMapper: {
    '^chrono-node/(.+)$':
      '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
  },
  testMatch,
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only components and native adapters can differ by platform.
    createProject('android', ['**/*.test.tsx', '**/src/native/**/*.test.ts']),
  ],
};
