import { createCommonServices } from '../../adapters/commonServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (databaseName) => ({ databaseName }),
}));

// A release that renamed a database would open as a fresh install.
test('the storage databases keep their names', () => {
  expect(createCommonServices()).toMatchObject({
    storage: { databaseName: 'topcoat-salon' },
    deviceNotes: { databaseName: 'topcoat-device' },
  });
});

test('the clock returns local wall-clock text', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 1, 0, 5) });

  expect(createCommonServices().clock.now()).toBe('2027-01-01T00:05');
});
