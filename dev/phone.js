import 'react-native-get-random-values';
import { DEV_MEDIA_STORE } from '@env';
import { AppRegistry } from 'react-native';
import App from '../App.jsx';
import appConfig from '../app.json';
import { createDeviceServices } from '../src/services/device/index.js';
import { createPhonePersistence } from '../src/services/firebase/phonePersistence.js';
import {
  REACHABILITY_URL,
  createEmulatorServices,
} from './emulatorServices.js';
import { createDeviceMediaStore } from './standIns/deviceMediaStore.js';

const deviceServices = createDeviceServices({
  reachabilityUrl: REACHABILITY_URL,
});
const services = {
  ...deviceServices,
  ...createEmulatorServices({
    persistence: createPhonePersistence(deviceServices.createStorage),
  }),
  ...(DEV_MEDIA_STORE === 'device' && { mediaStore: createDeviceMediaStore() }),
};

AppRegistry.registerComponent(appConfig.name, () => () => (
  <App services={services} />
));
