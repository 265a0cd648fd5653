import type { Consent } from '@notebook/domain';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { afterSheetCloses } from '../../ui/index.ts';
import { ConsentSheet } from './consent-sheet.tsx';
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
    consentSheet: <ConsentSheet open={asked !== null} title={t('consentTitle')} onAnswer={answer} />,
  };
}
