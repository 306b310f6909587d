import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../../src/services/device/connectivity.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const collectReports = states => {
  const reports = [];
  createConnectivity('https://example.com/health').subscribe(isOnline =>
    reports.push(isOnline),
  );
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => emitState(state));
  return reports;
};

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%j is reported as isOnline %s', (state, expected) => {
  expect(collectReports([state])).toEqual([expected]);
});

test('an unchanged result is reported once', () => {
  const state = { isConnected: true, isInternetReachable: true };

  expect(collectReports([state, state])).toEqual([true]);
});
