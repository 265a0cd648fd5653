import { useFocusEffect } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useCallback } from 'react';
import { useData, useSession, useStanding } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Banner, Card, Divider, ListRow, Screen, Section } from '../../ui/index.ts';
import { PolicyLinks } from '../sign-in/policy-links.tsx';
import { DataSection } from './data-section.tsx';
import { LanguageRow } from './language-row.tsx';
import { ClearGuestCard, LeaveCard } from './leave-card.tsx';
import { GuestCard, ProfileCard } from './profile-card.tsx';
import { useStrings } from './strings.ts';
import { SubscriptionCard } from './subscription-card.tsx';

export function MeScreen(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const { account } = useData();
  const session = useSession();
  const user = useStanding().account?.user;
  useFocusEffect(
    useCallback(() => {
      // If this fails, what was last heard stays on screen, and the backup row says why.
      if (session === 'signed-in') account.refresh().catch(() => {});
    }, [account, session]),
  );
  const signIn = { label: t('signIn'), onPress: () => navigator.navigate('SignIn') };
  return (
    <Screen kind="tab" title={common('tab.Me')}>
      {session === 'expired' && <Banner icon={KeyRound} message={t('expired')} action={signIn} />}
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      <SubscriptionCard />
      <Section title={t('study')}>
        <Card flush>
          <ListRow icon={ChartColumn} label={t('weakPoints')} onPress={() => navigator.navigate('WeakPoints')} />
          <Divider />
          <ListRow icon={Printer} label={t('sheets')} onPress={() => navigator.navigate('Sheets')} />
        </Card>
      </Section>
      <DataSection />
      <Section title={t('settings')}>
        <Card flush>
          <LanguageRow />
          <Divider />
          <ListRow icon={CirclePlay} label={t('intro')} onPress={() => navigator.navigate('Welcome')} />
        </Card>
      </Section>
      {session === 'guest' ? <ClearGuestCard /> : <LeaveCard />}
      <PolicyLinks withNotices />
    </Screen>
  );
}
