import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/index.ts';
import { usePorts } from '../../ports/context.ts';
import { FLOATING_SHADOW, IconButton, layout, radius, space, themedStyles } from '../../ui/index.ts';
import { SLIDES } from './slides.tsx';
import { useStrings } from './strings.ts';

const ASPECT_RATIO = 9 / 16;
const MIN_HEIGHT = 280;
const CONTROLS = {
  playing: { icon: Pause, label: 'pause' },
  paused: { icon: Play, label: 'play' },
  ended: { icon: RotateCcw, label: 'replay' },
} as const;

export function IntroPlayer({ onError }: { onError(): void }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { IntroVideo } = usePorts();
  const language = useLanguage();
  const focused = useIsFocused();
  const [state, setState] = useState<keyof typeof CONTROLS>('playing');
  const [showing, setShowing] = useState(0);

  function toggle(): void {
    if (state === 'ended') setShowing(showing + 1);
    setState(state === 'playing' ? 'paused' : 'playing');
  }

  const description = [t('video'), ...SLIDES.map(({ name }) => t(`${name}.body`))].join(' ');
  return (
    <View style={styles.stage}>
      <View style={styles.frame}>
        <View accessible role="img" aria-label={description} style={layout.grow}>
          <IntroVideo
            key={showing}
            language={language}
            paused={state !== 'playing' || !focused}
            onEnd={() => setState('ended')}
            onError={onError}
          />
        </View>
        <View style={styles.control}>
          <IconButton icon={CONTROLS[state].icon} label={t(CONTROLS[state].label)} onPress={toggle} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { alignItems: 'center', flexGrow: 1, minHeight: MIN_HEIGHT },
  frame: {
    aspectRatio: ASPECT_RATIO,
    backgroundColor: colors.sunken,
    borderColor: colors.line,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    height: '100%',
    maxWidth: '100%',
    overflow: 'hidden',
    position: 'absolute',
  },
  control: {
    backgroundColor: colors.surface,
    borderRadius: radius.round,
    bottom: space.sm,
    boxShadow: FLOATING_SHADOW,
    position: 'absolute',
    right: space.sm,
  },
}));
