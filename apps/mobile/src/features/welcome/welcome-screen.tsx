import { type ReactElement, useState } from 'react';
import { useData, useSession } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button, Screen, Text } from '../../ui/index.ts';
import { IntroPlayer } from './intro-player.tsx';
import { Slides } from './slides.tsx';
import { useStrings } from './strings.ts';

export function WelcomeScreen(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const { preferences } = useData();
  const firstLaunch = useSession() === 'first-launch';
  const [videoFailed, setVideoFailed] = useState(false);
  const leave = firstLaunch ? () => preferences.set({ introSeen: true }) : navigator.goBack;
  return (
    <Screen
      kind={firstLaunch ? 'root' : 'pushed'}
      title={t(firstLaunch ? 'title' : 'replayTitle')}
      actions={firstLaunch && <Button kind="quiet" label={t('skip')} onPress={leave} />}
      footer={<Button label={firstLaunch ? t('continue') : common('done')} onPress={leave} />}
    >
      <Text tone="muted">{t('promise')}</Text>
      {videoFailed ? <Slides /> : <IntroPlayer onError={() => setVideoFailed(true)} />}
    </Screen>
  );
}
