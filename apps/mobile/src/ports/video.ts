import type { Language } from '@notebook/domain';
import type { ComponentType } from 'react';

export interface IntroVideoProps {
  language: Language;
  paused: boolean;
  onEnd(): void;
  onError(): void;
}

/** Plays `assets/intro-{language}.mp4` without sound, filling its parent. */
export type IntroVideo = ComponentType<IntroVideoProps>;
