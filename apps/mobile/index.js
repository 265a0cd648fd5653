import './src/adapters/polyfills.ts';
import { AppRegistry, Platform } from 'react-native';
import Config from 'react-native-config';
import * as iap from 'react-native-iap';
import { name } from './app.json';
import { createPhonePorts } from './src/adapters/phone-ports.ts';
import { createStorePurchases } from './src/adapters/purchases/store-purchases.ts';
import { parseSettings } from './src/adapters/settings.ts';
import { createApp } from './src/app/create-app.tsx';

const settings = parseSettings(Config);
const purchases = createStorePurchases(iap, Platform.OS === 'ios' ? 'apple' : 'google', settings.appId);
const App = createApp({ ...createPhonePorts(settings), purchases });

AppRegistry.registerComponent(name, () => App);
