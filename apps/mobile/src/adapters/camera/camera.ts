import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../../ports/index.ts';
import { PhoneCameraView } from './camera-view.tsx';

export function createPhoneCamera(): Camera {
  // After one refusal Android still says "not-determined", and the scanner would ask again each time it came forward.
  let refused = false;
  return {
    async permission() {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') return 'granted';
      return status === 'not-determined' && !refused ? 'not-asked' : 'denied';
    },
    async requestPermission() {
      refused = !(await VisionCamera.requestCameraPermission());
      return refused ? 'denied' : 'granted';
    },
    View: PhoneCameraView,
  };
}
