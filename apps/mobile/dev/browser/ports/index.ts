import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { Ports } from '../../../src/ports/index.ts';
import { createLocalPurchases } from '../../local-purchases.ts';
import { browserCamera } from './camera.ts';
import { browserDevice, browserNetwork, browserSecrets } from './device.ts';
import { browserAlbum, browserDocumentPicker, browserPdf, browserShare } from './documents.ts';
import { createBrowserFiles } from './files.ts';
import { browserImages } from './images.ts';
import { BrowserIntroVideo } from './intro-video.tsx';
import { showSystemDialog } from './system-dialog.ts';

export async function createBrowserPorts(): Promise<Ports> {
  return {
    apiUrl: location.origin,
    fetch: (url, init) => fetch(url, init),
    album: browserAlbum,
    camera: browserCamera,
    database: { storage: getRxStorageDexie() },
    device: browserDevice,
    documentPicker: browserDocumentPicker,
    files: createBrowserFiles(),
    images: browserImages,
    IntroVideo: BrowserIntroVideo,
    network: browserNetwork,
    pdf: browserPdf,
    platformSignIns: [],
    purchases: createLocalPurchases({
      secrets: browserSecrets,
      nowMs: browserDevice.nowMs,
      newId: () => crypto.randomUUID(),
      showSheet: (sheet) => showSystemDialog({ ...sheet, dismissal: 'cancel' }),
    }),
    secrets: browserSecrets,
    share: browserShare,
  };
}
