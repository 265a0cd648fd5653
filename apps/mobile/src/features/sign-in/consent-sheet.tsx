import type { Consent } from '@notebook/domain';
import type { ReactElement } from 'react';
import { BottomSheet, Button, Text } from '../../ui/index.ts';
import { PolicyLinks } from './policy-links.tsx';
import { useStrings } from './strings.ts';

interface ConsentSheetProps {
  open: boolean;
  title: string;
  /** Null when the user declines. */
  onAnswer(consent: Consent | null): unknown;
}

export function ConsentSheet({ open, title, onAnswer }: ConsentSheetProps): ReactElement {
  const t = useStrings();
  return (
    <BottomSheet
      open={open}
      title={title}
      onClose={() => onAnswer(null)}
      footer={
        <>
          <Button label={t('consent.guardian')} onPress={() => onAnswer('guardian')} />
          <Button kind="secondary" label={t('consent.self')} onPress={() => onAnswer('self')} />
          <Button kind="quiet" label={t('decline')} onPress={() => onAnswer(null)} />
        </>
      }
    >
      <Text tone="muted">{t('consentBody')}</Text>
      <Text strong>{t('consentChild')}</Text>
      <PolicyLinks />
    </BottomSheet>
  );
}
