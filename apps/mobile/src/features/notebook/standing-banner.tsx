import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useData, useSession, useStanding, useSyncStatus } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Banner } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** The one most pressing reason why the notebook is not being backed up, if there is any. */
export function StandingBanner(): ReactElement | null {
  const t = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const { sync } = useData();
  const session = useSession();
  const { left } = useStanding();
  const { state, overLimit, firstSync } = useSyncStatus();
  const signIn = { label: common('signIn'), onPress: () => navigator.navigate('SignIn') };
  const plans = { label: common('seePlans'), onPress: () => navigator.navigate('Paywall', { reason: 'questions' }) };
  const retry = { label: common('retry'), onPress: () => sync.now() };

  if (session === 'expired') return <Banner icon={KeyRound} message={t('expired')} action={signIn} />;
  if (session === 'guest') return <Banner icon={Smartphone} tone="muted" message={t('guest')} action={signIn} />;
  if (left.questions === 0) {
    const message = overLimit > 0 ? t('overLimit', { count: overLimit }) : t('full');
    return <Banner icon={TriangleAlert} message={message} action={plans} />;
  }
  if (firstSync) return null;
  if (state === 'offline') return <Banner icon={CloudOff} tone="muted" message={t('offline')} />;
  if (state === 'unreachable') return <Banner icon={CloudOff} tone="muted" message={t('unreachable')} action={retry} />;
  return null;
}
