// The entry of debug builds: the phone's real camera, files and database, with the local store.
import '../../src/adapters/polyfills.ts';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name } from '../../app.json';
import { createPhonePorts } from '../../src/adapters/phone-ports.ts';
import { parseSettings } from '../../src/adapters/settings.ts';
import { createApp } from '../../src/app/create-app.tsx';
import { newId } from '../../src/data/ids.ts';
import { createLocalPurchases } from '../local-purchases.ts';
import { showStoreAlert } from './store-alert.ts';

const ports = createPhonePorts(parseSettings(Config));
const purchases = createLocalPurchases({
  secrets: ports.secrets,
  nowMs: ports.device.nowMs,
  newId,
  showSheet: showStoreAlert,
});
const App = createApp({ ...ports, purchases });

AppRegistry.registerComponent(name, () => App);
