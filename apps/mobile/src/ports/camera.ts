import type { GreyGrid } from '@notebook/domain/page-finder';
import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'not-asked';

export interface CameraHandle {
  /** Resolves to the address of a temporary JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** False while another screen covers the scanner or the app is in the background. */
  active: boolean;
  torch: boolean;
  /** The whole upright frame, a few times a second. */
  onFrame(grid: GreyGrid): void;
  onError(error: Error): void;
}

export interface Camera {
  permission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent and shows the whole frame, centred, so an overlay can be placed from the grid's shape. */
  View: ComponentType<CameraViewProps>;
}
