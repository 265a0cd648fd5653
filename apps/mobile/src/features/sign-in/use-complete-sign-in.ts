import type { SignedIn } from '@notebook/domain';
import { UnsentWorkError, useData } from '../../data/index.ts';
import { useConfirm } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** Takes up a new session, asking first if that would drop another account's work. False if the user declines. */
export function useCompleteSignIn(): (signedIn: SignedIn) => Promise<boolean> {
  const t = useStrings();
  const confirm = useConfirm();
  const { session } = useData();
  return async (signedIn) => {
    try {
      await session.completeSignIn(signedIn);
      return true;
    } catch (error) {
      if (!(error instanceof UnsentWorkError)) throw error;
      const agreed = await confirm({
        title: t('otherAccountTitle'),
        body: t('otherAccountBody', { count: error.unsent }),
        confirmLabel: t('otherAccountConfirm'),
        danger: true,
      });
      if (agreed) await session.completeSignIn(signedIn, { discardUnsent: true });
      return agreed;
    }
  };
}
