import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType } from 'react-native-video';
import en from '../../assets/intro-en.mp4';
import zh from '../../assets/intro-zh.mp4';
import type { IntroVideoProps } from '../ports/index.ts';

const SOURCES = { en: { uri: en }, zh: { uri: zh } };

export function PhoneIntroVideo({ language, paused, onEnd, onError }: IntroVideoProps): ReactElement {
  return (
    <Video
      source={SOURCES[language]}
      paused={paused}
      onEnd={onEnd}
      onError={onError}
      // It has no sound, so the user's music plays on.
      muted
      mixWithOthers="mix"
      disableFocus
      // Android's default surface ignores rounded corners and transitions.
      viewType={ViewType.TEXTURE}
      shutterColor="transparent"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
