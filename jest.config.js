const { availableParallelism } = require('node:os');

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
};

/** Packages that ship only ES modules or untranspiled React Native code. */
const transforming = packages => [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];
const esModules = ['uuid', '@noble', '@formatjs', 'cookie', 'digest-fetch', 'content-disposition'];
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
  // A platform's preset expects a Babel config file, which the app does not need.
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } }] },
  testMatch: ['<rootDir>/**/*.test.tsx'],
  // The till under test talks to a real server, which needs these packages' builds for Node.
  moduleNameMapper: { ...common.moduleNameMapper, '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/nativeSide.ts'],
  transformIgnorePatterns: transforming([...esModules, ...nativeModules]),
});

module.exports = {
  testTimeout: 120_000,
  // Tests often wait for PostgreSQL, so there is work for one more than the cores. The cap keeps them within its 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  workerIdleMemoryLimit: '800MB',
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
