import { GRID_SIDE_PX, type GreyGrid } from '@notebook/domain/page-finder';
import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraFrameOutput,
  type CameraRef,
  CommonResolutions,
  type Frame,
  useFrameOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { CameraViewProps } from '../../ports/index.ts';
import { uriOf } from '../files/addresses.ts';
import { lumaGrid } from './luma-grid.ts';

/** Counted from when the app has dealt with a frame, so on a slow phone frames thin out and never queue. */
const FRAME_PAUSE_MS = 200;

function useGridOutput(onGrid: (grid: GreyGrid) => void): CameraFrameOutput {
  const listener = useRef(onGrid);
  useEffect(() => {
    listener.current = onGrid;
  });

  const onFrame = useMemo(() => {
    const wanted = createSynchronizable(true);
    const deliver = (grid: GreyGrid) => {
      try {
        listener.current(grid);
      } finally {
        setTimeout(() => wanted.setBlocking(true), FRAME_PAUSE_MS);
      }
    };
    return (frame: Frame) => {
      'worklet';
      try {
        const luma = wanted.getBlocking() ? frame.getPlanes()[0] : undefined;
        if (!luma) return;
        // The size is the frame's: on Android a plane's own width counts the padding.
        const { width, height } = frame;
        const bytes = new Uint8Array(luma.getPixelBuffer());
        const grid = lumaGrid({ bytes, width, height, bytesPerRow: luma.bytesPerRow }, GRID_SIDE_PX);
        wanted.setBlocking(false);
        scheduleOnRN(deliver, grid);
      } finally {
        // The camera stalls until it has its buffer back.
        frame.dispose();
      }
    };
  }, []);

  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: () => {},
  });
}

export function PhoneCameraView({ ref, active, torch, onFrame, onError }: CameraViewProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);
  const grids = useGridOutput(onFrame);
  // iOS would write HEIC.
  const photos = usePhotoOutput({ targetResolution: CommonResolutions.UHD_4_3, containerFormat: 'jpeg' });
  const outputs = useMemo(() => [photos, grids], [photos, grids]);

  useImperativeHandle(
    ref,
    () => ({ takePhoto: async () => uriOf((await photos.capturePhotoToFile({ flashMode: 'off' }, {})).filePath) }),
    [photos],
  );

  // Not the `torchMode` prop, which reports a camera fault when there is no torch or the session has yet to start.
  useEffect(() => {
    const controller = camera.current?.controller;
    // On Android a newer request cancels the last one, which then rejects.
    if (running && controller?.device.hasTorch) controller.setTorchMode(torch ? 'on' : 'off').catch(() => {});
  }, [running, torch]);

  return (
    <Camera
      ref={camera}
      device="back"
      isActive={active}
      outputs={outputs}
      // The photo chooses the format before the preview does, so that all three outputs show the same 4:3 view.
      constraints={[{ resolutionBias: photos }]}
      // Held flat over a desk, a phone cannot tell which way is up.
      orientationSource="interface"
      resizeMode="contain"
      // Android's default surface would not slide or fade with its screen.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
