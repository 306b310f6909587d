import Geolocation from '@react-native-community/geolocation';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { request, RESULTS } from 'react-native-permissions';
import { location } from '../../../src/services/device/location.js';
import { permissions } from '../../../src/services/device/permissions.js';
import { phoneContacts } from '../../../src/services/device/phoneContacts.js';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  ContactsSortOrder: {},
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  [RESULTS.GRANTED, true],
  [RESULTS.DENIED, false],
  [RESULTS.BLOCKED, false],
  [RESULTS.UNAVAILABLE, false],
])('requestCamera converts %s to %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);

  expect(await permissions.requestCamera()).toBe(expected);
});

describe('phoneContacts', () => {
  test('returns null when permission is denied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await phoneContacts.listContacts()).toBeNull();
  });

  test('fills in the fields that a contact lacks', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    Contact.getAllDetails.mockResolvedValue([
      {
        id: '1',
        fullName: null,
        company: 'Sample Co',
        phones: [{ number: '303-555-0100' }, { label: 'home' }],
      },
    ]);

    expect(await phoneContacts.listContacts()).toEqual([
      {
        id: '1',
        name: 'Sample Co',
        company: 'Sample Co',
        phones: [{ label: '', value: '303-555-0100' }],
        emails: [],
        addresses: [],
      },
    ]);
  });
});

describe('location', () => {
  const PERMISSION_DENIED_ERROR = { code: 1 };
  const TIMEOUT_ERROR = { code: 3 };
  const rejectWith = error => (_onSuccess, onError) => onError(error);

  test('does not ask again when permission is denied', async () => {
    Geolocation.getCurrentPosition.mockImplementation(
      rejectWith(PERMISSION_DENIED_ERROR),
    );

    expect(await location.getPosition()).toBeNull();
    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  test('falls back to low accuracy without a GPS fix', async () => {
    Geolocation.getCurrentPosition.mockImplementation(
      (onSuccess, onError, { enableHighAccuracy }) =>
        enableHighAccuracy
          ? onError(TIMEOUT_ERROR)
          : onSuccess({ coords: { latitude: 39.8, longitude: -105 } }),
    );

    expect(await location.getPosition()).toEqual({ lat: 39.8, lng: -105 });
  });

  test('returns null without any fix', async () => {
    Geolocation.getCurrentPosition.mockImplementation(
      rejectWith(TIMEOUT_ERROR),
    );

    expect(await location.getPosition()).toBeNull();
  });
});
