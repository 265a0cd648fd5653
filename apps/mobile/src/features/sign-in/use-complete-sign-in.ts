import type { SignedIn } from '@notebook/domain';
import { LeftWorkError, useData } from '../../data/index.ts';
import { useChoice } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** Takes up a new session, asking first what becomes of work that only this phone holds. False if the user backs out. */
export function useCompleteSignIn(): (signedIn: SignedIn) => Promise<boolean> {
  const t = useStrings();
  const choose = useChoice();
  const { session } = useData();

  async function ask(signedIn: SignedIn, by: LeftWorkError['by'] | 'guest', count: number): Promise<boolean> {
    const mayKeep = by !== 'other-account';
    const choice = await choose({
      title: t(`${by}.title`),
      body: t(`${by}.body`, { count }),
      confirmLabel: t(`${by}.confirm`),
      otherLabel: mayKeep ? t(`${by}.other`) : undefined,
      danger: !mayKeep,
    });
    if (choice) await session.completeSignIn(signedIn, { keepWork: mayKeep && choice === 'confirm' });
    return choice !== null;
  }

  return async (signedIn) => {
    if (session.guestWork() > 0) return ask(signedIn, 'guest', session.guestWork());
    try {
      await session.completeSignIn(signedIn);
      return true;
    } catch (error) {
      if (!(error instanceof LeftWorkError)) throw error;
      return ask(signedIn, error.by, error.count);
    }
  };
}
