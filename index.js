import 'react-native-get-random-values';
import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  SITE_URL,
} from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createServerMediaStore } from './functions/client/serverMediaStore';
import { createDeviceServices } from './src/services/device';
import { getIdToken } from './src/services/firebase/auth';
import { createFirebaseClient } from './src/services/firebase/client';
import { createPhonePersistence } from './src/services/firebase/phonePersistence';

const settings = {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  SITE_URL,
};
for (const [name, value] of Object.entries(settings)) {
  if (!value) {
    throw new Error(`The setting ${name} is missing from .env`);
  }
}

const siteUrl = SITE_URL.replace(/\/+$/, '');
const deviceServices = createDeviceServices({
  reachabilityUrl: `${siteUrl}/health`,
});
const firebase = createFirebaseClient({
  options: {
    apiKey: FIREBASE_API_KEY,
    appId: FIREBASE_APP_ID,
    projectId: FIREBASE_PROJECT_ID,
  },
  persistence: createPhonePersistence(deviceServices.createStorage),
});
const services = {
  ...deviceServices,
  firebase,
  siteUrl,
  mediaStore: createServerMediaStore({
    siteUrl,
    getIdToken: () => getIdToken(firebase),
  }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
