const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.scratch/'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.phone.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  // Metro takes this from its source, where the gesture callbacks become worklets.
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    'handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/phone/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/phone/console.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: '<rootDir>/testing/setup/zoned-environment.js',
      testMatch: ['<rootDir>/**/*.test.ts', '!**/*.phone.test.ts'],
      setupFiles: ['<rootDir>/testing/setup/seed-properties.js'],
      transform: {
        '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
