const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@legendapp',
  '@notifee',
  '@reduxjs',
  'immer',
  'moti',
  'nativewind',
  'react-redux',
  'saxen',
  'standard-navigation',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.tsx'],
  moduleNameMapper: alias,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(screens|adapters)/'],
      transformIgnorePatterns: ['/node_modules/(?!saxen)'],
      transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      moduleNameMapper: alias,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
