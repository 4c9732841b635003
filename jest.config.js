const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
};

/** Packages that ship only ES modules or untranspiled React Native code. */
const transforming = packages => [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];
const esModules = ['uuid', '@noble', 'cookie', 'digest-fetch', 'content-disposition'];
const nativeModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
];

const screens = platform => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: transforming([...esModules, ...nativeModules]),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: transforming(esModules),
    },
    screens('android'),
    screens('ios'),
  ],
};
