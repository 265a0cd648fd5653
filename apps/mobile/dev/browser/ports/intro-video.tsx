import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import en from '../../../assets/intro-en.mp4';
import zh from '../../../assets/intro-zh.mp4';
import type { IntroVideoProps } from '../../../src/ports/index.ts';
import { FILL } from './fill.ts';

const SOURCES = { en, zh };

export function BrowserIntroVideo({ language, paused, onEnd, onError }: IntroVideoProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const onRefused = useEffectEvent((error: Error) => {
    // A pause that arrives before playing has begun aborts it, which is no fault.
    if (error.name !== 'AbortError') onError();
  });

  useEffect(() => {
    if (paused) video.current?.pause();
    else video.current?.play().catch(onRefused);
  }, [paused]);

  return (
    <video
      ref={video}
      src={SOURCES[language]}
      autoPlay={!paused}
      muted
      playsInline
      onEnded={() => onEnd()}
      onError={() => onError()}
      style={FILL}
    />
  );
}
