import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useData, useSession, useStanding } from '../../data/index.ts';
import { Banner, Button, Column, layout, PageDoodle, Screen, Text } from '../../ui/index.ts';
import { PhoneForm } from './phone-form.tsx';
import { PlatformButtons } from './platform-buttons.tsx';
import { PolicyLinks } from './policy-links.tsx';
import { useStrings } from './strings.ts';
import { useKeyboardOpen } from './use-keyboard-open.ts';
import { usePhoneSignIn } from './use-phone-sign-in.ts';
import { useSignInMethods } from './use-sign-in-methods.ts';

export function SignInScreen(): ReactElement {
  const t = useStrings();
  const { session } = useData();
  const state = useSession();
  const lastPhone = useStanding().account?.user.maskedPhone;
  const { phone, platforms, unreachable } = useSignInMethods();
  const form = usePhoneSignIn();
  const keyboardOpen = useKeyboardOpen();
  const hasNotebook = state === 'guest' || state === 'expired';
  // With the keyboard up, a small phone has room for the form and its button alone.
  const spacious = !keyboardOpen && !form.sent;

  const footer = (
    <>
      {phone && (
        <Button
          label={t(form.sent ? 'signIn' : 'sendCode')}
          busy={form.busy}
          onPress={form.sent ? form.submit : form.send}
        />
      )}
      {!hasNotebook && !keyboardOpen && (
        <Button kind="quiet" label={t('guest')} onPress={() => session.continueAsGuest()} />
      )}
    </>
  );
  return (
    <Screen kind={hasNotebook ? 'modal' : 'root'} title={t('signIn')} footer={footer}>
      {unreachable && <Banner icon={CloudOff} message={t(hasNotebook ? 'unreachable' : 'unreachableGuest')} />}
      {spacious && !unreachable && <Text tone="muted">{t(`why.${hasNotebook ? state : 'signed-out'}`)}</Text>}
      {state === 'expired' && lastPhone ? <Text strong>{t('lastNumber', { phone: lastPhone })}</Text> : null}
      {phone && <PhoneForm form={form} />}
      {phone && platforms.length > 0 && (
        <Text variant="small" tone="muted" centred>
          {t('or')}
        </Text>
      )}
      {platforms.length > 0 && <PlatformButtons platforms={platforms} />}
      {!phone && platforms.length === 0 && <Banner icon={Info} message={t('noMethod')} />}
      <Column style={[layout.centre, styles.rest]}>{spacious && <PageDoodle icon={PenLine} />}</Column>
      <PolicyLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ rest: { flexGrow: 1 } });
