import type { Size } from '@notebook/domain';
import {
  type CSSProperties,
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { CameraViewProps } from '../../../src/ports/index.ts';
import { blobAt } from './blobs.ts';
import { greyGridOf, jpegOf } from './canvas.ts';
import { FILL } from './fill.ts';
import { closeWebcam, hasWebcam, openWebcam } from './webcam.ts';

const FRAME_INTERVAL_MS = 250;
const SHOT_QUALITY = 95;
const WEBCAM = 'webcam';

type Picture = HTMLVideoElement | HTMLImageElement;

/** What the camera can be pointed at: the webcam, if there is one, and the dev server's sample pages. */
async function listScenes(): Promise<string[]> {
  const samples: string[] = JSON.parse(await (await blobAt('/stand-ins/samples')).text());
  return (await hasWebcam()) ? [WEBCAM, ...samples] : samples;
}

/** Null until there is something to draw. */
function sizeOf(picture: Picture | null): Size | null {
  if (picture instanceof HTMLVideoElement && picture.readyState >= picture.HAVE_CURRENT_DATA) {
    return { width: picture.videoWidth, height: picture.videoHeight };
  }
  if (picture instanceof HTMLImageElement && picture.complete && picture.naturalWidth > 0) {
    return { width: picture.naturalWidth, height: picture.naturalHeight };
  }
  return null;
}

export function BrowserCameraView({ ref, active, onFrame, onError }: CameraViewProps): ReactElement {
  const [scenes, setScenes] = useState<string[]>([]);
  const [index, setIndex] = useState(0);
  const video = useRef<HTMLVideoElement>(null);
  const image = useRef<HTMLImageElement>(null);
  /** Shots asked for while the camera was still starting. */
  const waitingShots = useRef<(() => void)[]>([]);
  const picture = () => video.current ?? image.current;
  const scene = scenes[index];

  const fail = useEffectEvent(onError);
  useEffect(() => {
    listScenes().then(setScenes, fail);
  }, []);

  const sendFrame = useEffectEvent(() => {
    const size = sizeOf(picture());
    if (!size) return;
    for (const release of waitingShots.current.splice(0)) release();
    onFrame(greyGridOf(picture()!, size));
  });
  useEffect(() => {
    if (!active) return;
    const timer = setInterval(sendFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [active]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!sizeOf(picture())) await new Promise<void>((resolve) => waitingShots.current.push(resolve));
      return (await jpegOf(picture()!, sizeOf(picture())!, {}, SHOT_QUALITY)).uri;
    },
  }));

  return (
    <>
      {scene === WEBCAM && active && <Webcam video={video} onError={onError} />}
      {scene && scene !== WEBCAM && (
        <img key={scene} ref={image} src={`/stand-ins/samples/${scene}.jpg`} alt="" style={FILL} />
      )}
      {scenes.length > 1 && (
        <button type="button" style={SWITCH} onClick={() => setIndex((index + 1) % scenes.length)}>
          {scene} · Next sample
        </button>
      )}
    </>
  );
}

function Webcam({ video, onError }: { video: RefObject<HTMLVideoElement | null>; onError(error: Error): void }) {
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const element = video.current!;
    const opening = openWebcam();
    opening.then((stream) => {
      element.srcObject = stream;
    }, fail);
    return () => void opening.then(closeWebcam, () => {});
  }, [video]);

  return <video ref={video} autoPlay muted playsInline style={FILL} />;
}

const SWITCH: CSSProperties = {
  position: 'absolute',
  right: 8,
  bottom: 8,
  zIndex: 1,
  padding: '8px 12px',
  border: '1px dashed #fff9',
  borderRadius: 16,
  background: '#000c',
  color: 'white',
  font: '12px system-ui',
  cursor: 'pointer',
};
