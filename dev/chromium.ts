import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DISABLED_FEATURES = [
  // Even headless, each window would spend a second of CPU on its address bar's popups.
  'WebUIOmniboxPopup WebUIOmniboxAimPopup',
  // Chromium heeds only the last such list, so this repeats Playwright's own.
  'AimEnabled AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay MediaRouter NetworkTimeServiceQuerying OptimizationHints',
  'PaintHolding PreconnectToSearch SuppressFullscreenFromUnfocusedView ThirdPartyStoragePartitioning',
].flatMap((names) => names.split(' '));

function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ?? NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  );
}

/** Starts the machine's own browser: `CHROMIUM_PATH`, one on `PATH`, or else an installed Chrome. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  const executablePath = findChromium();
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [`--disable-features=${DISABLED_FEATURES}`, ...args],
    handleSIGINT: false,
  });
}
