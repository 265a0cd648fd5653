import type { Ports } from '../ports/index.ts';
import { createPhoneCamera } from './camera/camera.ts';
import { openPhoneDatabase } from './database.ts';
import { createPhoneNetwork, phoneDevice } from './device.ts';
import { createPhoneDocumentPicker, createPhonePdf, createPhoneShare } from './documents.ts';
import { createPhoneFiles } from './files/files.ts';
import { openCache } from './files/scratch.ts';
import { phoneAlbum } from './images/album.ts';
import { phoneImageTools } from './images/image-tools.ts';
import { createPhoneImages } from './images/images.ts';
import { PhoneIntroVideo } from './intro-video.tsx';
import { createPhoneSecrets } from './secrets.ts';
import type { Settings } from './settings.ts';
import { appleSignIn } from './sign-in/apple.tsx';
import { createGoogleSignIn } from './sign-in/google.tsx';

/** Every port but the store, which the entry point chooses. */
export function createPhonePorts(settings: Settings): Omit<Ports, 'purchases'> {
  const cache = openCache();
  return {
    apiUrl: settings.apiUrl,
    fetch: (url, init) => fetch(url, init),
    album: phoneAlbum,
    camera: createPhoneCamera(),
    database: openPhoneDatabase(),
    device: phoneDevice,
    documentPicker: createPhoneDocumentPicker(cache),
    files: createPhoneFiles(),
    images: createPhoneImages(phoneImageTools),
    IntroVideo: PhoneIntroVideo,
    network: createPhoneNetwork(),
    pdf: createPhonePdf(),
    platformSignIns: [appleSignIn, createGoogleSignIn(settings.google)],
    secrets: createPhoneSecrets(),
    share: createPhoneShare(cache),
  };
}
