import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// The real sheet waits for a layout that never comes here. Ours is mounted only while it is open.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// It too draws nothing until it has been measured.
jest.mock('@legendapp/list/react-native', () => {
  const { FlatList } = require('react-native');
  return { LegendList: FlatList };
});

// Moti reads React Native's deprecated SafeAreaView as it loads, although nothing here draws it.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) warn(message, ...rest);
};

// React Native's runtime has these globals; its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 1);
globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);
