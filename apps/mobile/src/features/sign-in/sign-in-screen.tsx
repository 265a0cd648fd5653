import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useData, useSession, useStanding } from '../../data/index.ts';
import { Banner, Button, Column, layout, PageDoodle, Screen, space, Text } from '../../ui/index.ts';
import { PhoneForm } from './phone-form.tsx';
import { PlatformButtons } from './platform-buttons.tsx';
import { PolicyLinks } from './policy-links.tsx';
import { useStrings } from './strings.ts';
import { useConsent } from './use-consent.tsx';
import { usePhoneSignIn } from './use-phone-sign-in.ts';
import { useSignInMethods } from './use-sign-in-methods.ts';

/** The form comes first and the footer holds one button, so both fit above a small phone's keyboard. */
export function SignInScreen(): ReactElement {
  const t = useStrings();
  const { session } = useData();
  const state = useSession();
  const lastPhone = useStanding().account?.user.maskedPhone;
  const { phone, platforms, unreachable } = useSignInMethods();
  const { askConsent, consentSheet } = useConsent();
  const form = usePhoneSignIn(askConsent);
  const hasNotebook = state === 'guest' || state === 'expired';
  const next = form.sent ? { label: t('signIn'), onPress: form.submit } : { label: t('sendCode'), onPress: form.send };
  return (
    <Screen
      kind={hasNotebook ? 'modal' : 'root'}
      title={t('signIn')}
      footer={phone && <Button {...next} busy={form.busy} />}
    >
      {session.accountDeleted() && <Banner icon={Info} message={t('deleted')} />}
      {unreachable && <Banner icon={CloudOff} message={t(hasNotebook ? 'unreachable' : 'unreachableGuest')} />}
      {state === 'expired' && lastPhone ? <Text>{t('lastNumber', { phone: lastPhone })}</Text> : null}
      {phone && <PhoneForm form={form} />}
      {!phone && platforms.length === 0 && <Banner icon={Info} message={t('noMethod')} />}
      {platforms.length > 0 && <PlatformButtons platforms={platforms} askConsent={askConsent} />}
      {!hasNotebook && (
        <Button
          kind={unreachable || !phone ? 'secondary' : 'quiet'}
          label={t('guest')}
          onPress={() => session.continueAsGuest()}
        />
      )}
      <Column style={[layout.centre, styles.why]}>
        <PageDoodle icon={PenLine} />
        <Text variant="small" tone="muted" centred>
          {t(`why.${hasNotebook ? state : 'signed-out'}`)}
        </Text>
      </Column>
      <PolicyLinks withNotices />
      {consentSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ why: { flexGrow: 1, paddingHorizontal: space.lg } });
