import type { Device, Network, Secrets } from '../../../src/ports/index.ts';
import { showSystemDialog } from './system-dialog.ts';

export const browserSecrets: Secrets = {
  get: async (name) => localStorage.getItem(`secret:${name}`),
  set: async (name, value) => localStorage.setItem(`secret:${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret:${name}`),
};

export const browserNetwork: Network = {
  watch(onChange) {
    const watching = new AbortController();
    const report = () => onChange(navigator.onLine);
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

export const browserDevice: Device = {
  languages: () => [...navigator.languages],
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  nowMs: () => Date.now(),
  async openSettings() {
    await showSystemDialog({
      title: 'Browser settings',
      text: "A phone opens the app's settings here. In a browser, click the icon left of the address and allow Camera.",
      choices: { done: 'Done' },
      dismissal: 'done',
    });
    // Coming back from a phone's settings brings the app to the foreground, and it then asks for the permission again.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
