const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/test', '<rootDir>/src'];
const likeHermes = '<rootDir>/test/support/likeHermes.ts';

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
  roots,
  testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: [likeHermes, '<rootDir>/test/support/phoneSetup.tsx'],
  moduleNameMapper: alias,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

const onNode = {
  roots,
  transformIgnorePatterns: ['/node_modules/(?!saxen)'],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: alias,
};

const rulesIn = (timeZone) => ({
  ...onNode,
  displayName: timeZone,
  testMatch: ['<rootDir>/test/{rules,store}/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/support/zoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
  setupFilesAfterEnv: [likeHermes],
});

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(screens|adapters|release)/'],
    },
    ...['Asia/Seoul', 'America/Sao_Paulo', 'America/Los_Angeles', 'Europe/Lisbon'].map(rulesIn),
    onPhone('ios'),
    onPhone('android'),
  ],
};
