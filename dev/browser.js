import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import App from '../App.jsx';
import appConfig from '../app.json';
import {
  REACHABILITY_URL,
  createEmulatorServices,
} from './emulatorServices.js';
import { createBrowserServices } from './standIns/browser/index.js';

const services = {
  ...createBrowserServices({ reachabilityUrl: REACHABILITY_URL }),
  ...createEmulatorServices({ persistence: browserLocalPersistence }),
  // In a browser, a detached FlashList has no height and renders every row,
  // and a card without `flex` grows with its content instead of scrolling.
  stackOptions: { detachPreviousScreen: false, cardStyle: { flex: 1 } },
};

AppRegistry.registerComponent(appConfig.name, () => () => (
  <App services={services} />
));
AppRegistry.runApplication(appConfig.name, {
  rootTag: document.getElementById('root'),
});
