import { act, render, screen, userEvent } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { Modal, View } from 'react-native';
import App from '../../../App.jsx';
import { createServerMediaStore } from '../../../functions/client/serverMediaStore.js';
import DatePicker from '../../../src/services/device/DatePicker/DatePicker.jsx';
import { links } from '../../../src/services/device/links.js';
import { getIdToken } from '../../../src/services/firebase/auth.js';
import { createFirebaseClient } from '../../../src/services/firebase/client.js';
import { createPhonePersistence } from '../../../src/services/firebase/phonePersistence.js';
import { createMemoryStorageFactory } from '../../support/memoryStorage.js';
import { ACCOUNT_ID, FULL_BUSINESS, storeBusiness } from './business.js';

const API_KEY = 'demo';
const SITE_URL = 'https://example.com';
const ANIMATION_DURATION_MS = 1000;
const CSV_BYTES = new TextEncoder().encode(
  'Name,Phone\nIra Sample,303-555-0110',
);

// The format in which Firebase Auth persists its user.
const AUTH_USER_KEY = `firebase:authUser:${API_KEY}:[DEFAULT]`;
const AUTH_USER = {
  uid: ACCOUNT_ID,
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'token' },
};

const createServices = createStorage => {
  const firebase = createFirebaseClient({
    options: { apiKey: API_KEY, projectId: 'demo-curbcard' },
    persistence: createPhonePersistence(createStorage),
  });
  return {
    firebase,
    createStorage,
    links,
    DatePicker,
    MapView: View,
    photoFiles: { removeFile: async () => {} },
    siteUrl: SITE_URL,
    mediaStore: createServerMediaStore({
      siteUrl: SITE_URL,
      getIdToken: () => getIdToken(firebase),
    }),
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    filePicker: {
      pickFile: async () => ({
        name: 'contacts.csv',
        size: CSV_BYTES.length,
        readBytes: async () => CSV_BYTES,
      }),
    },
    phoneContacts: {
      listContacts: async () => [
        {
          id: '1',
          name: 'Pat Sample',
          company: '',
          phones: [],
          emails: [],
          addresses: [],
        },
      ],
    },
  };
};

afterEach(() => Promise.all(getApps().map(deleteApp)));

/** Returns the strings outside a Text, which only the phone's renderer rejects. */
const listBareStrings = node => {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : node.children.flatMap(listBareStrings);
};

/** Runs pending promises, transitions and animations, and fails on a bare string. */
export const flushUpdates = async () => {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
  expect(listBareStrings(screen.root)).toEqual([]);
};

export const renderApp = async (
  createStorage = createMemoryStorageFactory(),
) => {
  render(<App services={createServices(createStorage)} />);
  await flushUpdates();
};

/** Starts the app offline on a phone that is signed in and has `business` stored. */
export const renderSignedInApp = async (business = FULL_BUSINESS) => {
  const createStorage = createMemoryStorageFactory();
  await createStorage('auth').setItem(AUTH_USER_KEY, JSON.stringify(AUTH_USER));
  await createStorage('session').setItem('accountId', ACCOUNT_ID);
  await storeBusiness(createStorage, business);
  await renderApp(createStorage);
};

/** Returns the `navigation` prop of the stack's first screen. */
export const getNavigation = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation, {
    deep: false,
  })[0].props.navigation;

export const getRouteName = () => getNavigation().getState().routes.at(-1).name;

export const openRoute = async (name, params) => {
  await act(async () => getNavigation().navigate(name, params));
  await flushUpdates();
};

/** Presses the last match, which is in the topmost modal when one is open. */
export const pressControl = async (name, role = 'button') => {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
};

export const listModals = () => screen.UNSAFE_queryAllByType(Modal);
