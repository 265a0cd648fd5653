import { CODE_LENGTH, MAX_PHONE_LENGTH } from '@notebook/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Field, space, Text } from '../../ui/index.ts';
import { useStrings } from './strings.ts';
import type { PhoneSignIn } from './use-phone-sign-in.ts';

export function PhoneForm({ form }: { form: PhoneSignIn }): ReactElement {
  const t = useStrings();
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Field
          label={t('phone')}
          icon={Smartphone}
          value={form.phone}
          error={form.errors.phone}
          maxLength={MAX_PHONE_LENGTH}
          inputMode="tel"
          autoComplete="tel"
          onChangeText={form.typePhone}
          onSubmitEditing={form.sent ? undefined : form.send}
        />
        <Text role="status" variant="small" tone="muted">
          {form.sent
            ? t('codeSent', { length: CODE_LENGTH, phone: form.phone.normalize('NFKC').trim() })
            : t('phoneHint')}
        </Text>
      </Column>
      {form.sent && (
        <Column gap="sm">
          <Field
            autoFocus
            label={t('code')}
            icon={MessageSquareText}
            value={form.code}
            error={form.errors.code}
            inputMode="numeric"
            autoComplete="one-time-code"
            onChangeText={form.typeCode}
            onSubmitEditing={form.submit}
            style={styles.code}
          />
          {form.resendInSeconds > 0 ? (
            <Text variant="small" tone="muted" tabular>
              {t('resendIn', { seconds: form.resendInSeconds })}
            </Text>
          ) : (
            <Button kind="quiet" label={t('resend')} onPress={form.send} />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontVariant: ['tabular-nums'], letterSpacing: space.sm },
});
