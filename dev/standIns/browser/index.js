import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createConnectivity } from '../../../src/services/device/connectivity.js';
import { location } from '../../../src/services/device/location.js';
import { clipboard } from './clipboard.js';
import DatePicker from './DatePicker.jsx';
import { filePicker } from './filePicker.js';
import { links } from './links.js';
import MapView from './MapView.jsx';
import { permissions } from './permissions.js';
import { phoneContacts } from './phoneContacts.js';
import { photoFiles } from './photoFiles.js';
import { photoPicker } from './photoPicker.js';
import { photoShrinker } from './photoShrinker.js';
import { sharing } from './sharing.js';

/** Returns browser implementations of the services of createDeviceServices. */
export const createBrowserServices = ({ reachabilityUrl }) => ({
  createStorage: createAsyncStorage,
  connectivity: createConnectivity(reachabilityUrl),
  photoPicker,
  photoShrinker,
  photoFiles,
  permissions,
  filePicker,
  phoneContacts,
  location,
  clipboard,
  sharing,
  links,
  MapView,
  DatePicker,
});
