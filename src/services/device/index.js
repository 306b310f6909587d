import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import DatePicker from './DatePicker/DatePicker';
import { filePicker } from './filePicker';
import { links } from './links';
import { location } from './location';
import MapView from './MapView';
import { permissions } from './permissions';
import { phoneContacts } from './phoneContacts';
import { createPhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { photoShrinker } from './photoShrinker';
import { sharing } from './sharing';

/** Returns the native services that an entry point passes to App. */
export const createDeviceServices = ({ reachabilityUrl }) => ({
  createStorage: createAsyncStorage,
  connectivity: createConnectivity(reachabilityUrl),
  photoPicker,
  photoShrinker,
  photoFiles: createPhotoFiles('pending-photos'),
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
