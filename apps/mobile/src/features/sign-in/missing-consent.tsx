import type { Consent } from '@notebook/domain';
import type { ReactElement } from 'react';
import { useData, useStanding, useSyncStatus } from '../../data/index.ts';
import { afterSheetCloses, useAction, useConfirm } from '../../ui/index.ts';
import { ConsentSheet } from './consent-sheet.tsx';
import { useStrings } from './strings.ts';

/** Asks a signed-in user who has not agreed to the policies in force, whenever the API can take the answer. */
export function MissingConsent(): ReactElement {
  const t = useStrings();
  const confirm = useConfirm();
  const { api, account } = useData();
  const isMissing = useStanding().account?.needsConsent === true;
  const canAnswer = ['syncing', 'synced'].includes(useSyncStatus().state);

  const decline = useAction(async () => {
    await afterSheetCloses();
    if (!(await confirm({ title: t('stopTitle'), body: t('stopBody'), confirmLabel: t('stopConfirm') }))) return;
    // A session that ends on the server alone leaves the notebook on the phone, and sends nothing.
    await api.signOut();
    await account.refresh();
  });

  async function answer(consent: Consent | null): Promise<void> {
    if (consent) account.set(await api.giveConsent({ body: { consent } }));
    else decline.run();
  }

  return <ConsentSheet open={isMissing && canAnswer && !decline.busy} title={t('consentAgain')} onAnswer={answer} />;
}
