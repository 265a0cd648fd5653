import type { Consent } from '@notebook/domain';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { afterSheetCloses, BottomSheet, Button, Text } from '../../ui/index.ts';
import { PolicyLinks } from './policy-links.tsx';
import { useStrings } from './strings.ts';

/** Resolves to null if the user declines. Once they have agreed, it does not ask again. */
export type AskConsent = () => Promise<Consent | null>;

export function useConsent(): { askConsent: AskConsent; consentSheet: ReactElement } {
  const t = useStrings();
  const given = useRef<Consent | null>(null);
  const [asked, setAsked] = useState<{ resolve(consent: Consent | null): void } | null>(null);

  async function answer(consent: Consent | null): Promise<void> {
    given.current = consent;
    setAsked(null);
    await afterSheetCloses();
    asked?.resolve(consent);
  }

  return {
    async askConsent() {
      if (given.current) return given.current;
      Keyboard.dismiss();
      return new Promise((resolve) => setAsked({ resolve }));
    },
    consentSheet: (
      <BottomSheet
        open={asked !== null}
        title={t('consentTitle')}
        onClose={() => answer(null)}
        footer={
          <>
            <Button label={t('consent.guardian')} onPress={() => answer('guardian')} />
            <Button kind="secondary" label={t('consent.self')} onPress={() => answer('self')} />
            <Button kind="quiet" label={t('decline')} onPress={() => answer(null)} />
          </>
        }
      >
        <Text tone="muted">{t('consentBody')}</Text>
        <Text strong>{t('consentChild')}</Text>
        <PolicyLinks />
      </BottomSheet>
    ),
  };
}
