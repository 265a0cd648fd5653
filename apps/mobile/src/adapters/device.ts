import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Device, Network } from '../ports/index.ts';

export const phoneDevice: Device = {
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  timeZone: getTimeZone,
  nowMs: () => Date.now(),
  openSettings: () => Linking.openSettings(),
};

export function createPhoneNetwork(): Network {
  // Both reachability checks ask a Google address, which mainland China cannot reach. A connection is enough to try.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  return { watch: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)) };
}
