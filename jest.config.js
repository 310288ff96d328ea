const esmPackages = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'crypto-es',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/out/'],
};

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      testEnvironment: '<rootDir>/test/support/environments/node.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/cleanup.js'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.js'],
      testEnvironment: '<rootDir>/test/support/environments/reactNative.js',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/cleanup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
    },
  ],
};
