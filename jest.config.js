const androidPreset = require('jest-expo/android/jest-preset');

// Dates are the same on every machine, in a zone that has daylight saving time.
process.env.TZ = 'America/New_York';

/** Packages that ship only ES modules or untranspiled source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'dom',
  'devalue',
  'entities',
  'expo',
  'htmlparser2',
  'jschardet',
  'lucide-react-native',
  'numfmt',
  'react-native',
  'saxen',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/tools', '<rootDir>/dev/server'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': ['babel-jest', { caller: { platform: 'web', isServer: true } }],
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpCleanup.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setUpCleanup.ts',
        '<rootDir>/test/support/setUpReactNative.ts',
      ],
    },
  ],
};
