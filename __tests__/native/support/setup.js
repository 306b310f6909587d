import { format } from 'node:util';
import { NativeModules } from 'react-native';
import { NOW } from './business.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The Android date picker looks up these native modules on import.
for (const name of [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
]) {
  NativeModules[name] = { dismiss: jest.fn() };
}

let loggedErrors;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...args) => loggedErrors.push(format(...args)));
});

afterEach(() => {
  if (loggedErrors.length > 0) {
    throw new Error(`console.error was called:\n${loggedErrors.join('\n')}`);
  }
});
