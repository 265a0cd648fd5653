import type { Camera } from './camera.ts';
import type { DatabaseEngine } from './database.ts';
import type { Device, Network, Secrets } from './device.ts';
import type { DocumentPicker, Pdf, Share } from './documents.ts';
import type { Files } from './files.ts';
import type { Album, Images } from './images.ts';
import type { PlatformSignIn } from './platform-sign-in.ts';
import type { PurchaseService } from './purchases.ts';
import type { IntroVideo } from './video.ts';

export type * from './camera.ts';
export type * from './database.ts';
export type * from './device.ts';
export type * from './documents.ts';
export type * from './files.ts';
export type * from './images.ts';
export type * from './platform-sign-in.ts';
export type * from './purchases.ts';
export type * from './video.ts';

/** All that the app needs from outside itself. An entry point builds these and hands them to `createApp`. */
export interface Ports {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  album: Album;
  camera: Camera;
  database: DatabaseEngine;
  device: Device;
  documentPicker: DocumentPicker;
  files: Files;
  images: Images;
  IntroVideo: IntroVideo;
  network: Network;
  pdf: Pdf;
  platformSignIns: PlatformSignIn[];
  purchases: PurchaseService;
  secrets: Secrets;
  share: Share;
}
