import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, TextInput } from 'react-native';
import { networkState, resetIphone } from './iphone';
import { loadSqlite, resetDisk } from './sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const { iphone } = jest.requireActual('./iphone');
  return {
    getItemAsync: async (key) => iphone.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void iphone.keychain.set(key, value),
  };
});
// Without a drive this is the real library without its native module, as in Expo Go.
jest.mock('react-native-cloud-storage', () => {
  const { iphone } = jest.requireActual('./iphone');
  const library = jest.requireActual('react-native-cloud-storage');
  function CloudStorage(provider, options) {
    if (!iphone.drive) return new library.CloudStorage(provider, options);
    expect([provider, options]).toEqual(['icloud', { scope: 'app_data' }]);
    return iphone.drive.api;
  }
  return { ...library, CloudStorage };
});

// NetInfo's own JavaScript runs, reachability probe included.
Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => networkState() });

TextInput.prototype.setSelection = jest.fn();

// React Native's preset leaves this out. Tests hold back old cups with `faults.historyGate`.
globalThis.requestIdleCallback = (callback) => void Promise.resolve().then(callback);

// Hermes lacks these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) delete Intl[name];
delete Array.prototype.toSorted;

beforeAll(loadSqlite);

const logged = jest.spyOn(console, 'error').mockImplementation(() => {});

afterEach(() => {
  const errors = logged.mock.calls.map((call) => call.join(' ').slice(0, 400));
  logged.mockClear();
  expect(errors).toEqual([]);
});

beforeEach(async () => {
  resetDisk();
  resetIphone();
  await AsyncStorage.clear();
});
