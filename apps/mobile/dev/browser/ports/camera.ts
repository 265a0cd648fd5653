import type { Camera, CameraPermission } from '../../../src/ports/index.ts';
import { BrowserCameraView } from './camera-view.tsx';
import { closeWebcam, hasWebcam, openWebcam } from './webcam.ts';

async function permission(): Promise<CameraPermission> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state !== 'prompt') return state;
  // The sample pages need no permission.
  return (await hasWebcam()) ? 'not-asked' : 'granted';
}

export const browserCamera: Camera = {
  permission,
  async requestPermission() {
    const known = await permission();
    if (known !== 'not-asked') return known;
    try {
      closeWebcam(await openWebcam());
      return 'granted';
    } catch (error) {
      // Any other fault, such as a webcam that is in use, is the view's to report.
      return ['NotAllowedError', 'NotSupportedError'].includes((error as Error).name) ? 'denied' : 'granted';
    }
  },
  View: BrowserCameraView,
};
