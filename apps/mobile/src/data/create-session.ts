import type { SignedIn } from '@notebook/domain';
import type { LimitFunction } from 'p-limit';
import { merge, type Observable, type Subscription } from 'rxjs';
import { newId } from './ids.ts';
import type { Notebook } from './open-notebook.ts';
import { LeftWorkError, type SessionService } from './services/index.ts';
import type { PhoneState, SavedPhoneState } from './session/phone-state.ts';
import type { Token } from './session/token.ts';
import { Chore } from './support/chore.ts';

/** How long signing out waits for each of its last calls. */
const FAREWELL_MS = 3000;

interface SessionParts extends Pick<SessionService, 'state'> {
  phone: PhoneState;
  token: Token;
  online: Observable<boolean>;
  inTurn: LimitFunction;
  lifetime: Subscription;
  notebook(): Notebook;
  /** Opens another notebook in place of this one, signed out. One write, which also makes `change`, settles it. */
  switchTo(notebookId: string, change: Partial<SavedPhoneState>): Promise<void>;
}

/** Decides what becomes of the notebook on the phone whenever its user changes. */
export function createSession({
  state,
  phone,
  token,
  online,
  inTurn,
  lifetime,
  notebook,
  switchTo,
}: SessionParts): SessionService {
  function wipe(accountDeleted = false): Promise<void> {
    const { notebookId, guestNotebookId, discarded } = phone.saved.value;
    return switchTo(guestNotebookId ?? newId(), {
      guestNotebookId: null,
      discarded: [...discarded, notebookId],
      accountDeleted,
    });
  }

  async function ownersFate(): Promise<'active' | 'deleted' | 'unknown' | 'guest'> {
    const { owner } = phone.saved.value;
    return owner ? (await notebook().context.api.accountFate({ params: { id: owner.userId } })).fate : 'guest';
  }

  const checkFate = new Chore(lifetime, async () => {
    const asked = notebook();
    if (state.value !== 'expired' || (await ownersFate()) !== 'deleted') return;
    await inTurn(async () => (asked === notebook() && !lifetime.closed ? wipe(true) : undefined));
  });
  lifetime.add(merge(state, online).subscribe(() => checkFate.run()));

  function countWork(): number {
    const { context, services } = notebook();
    const { questions, papers, captures } = context.store;
    const shown = [questions, papers, captures].map((table) => table.where((each) => each.shown).length);
    return shown.reduce((sum, count) => sum + count, services.sync.status.value.local);
  }

  /** Leaves a notebook that may become the new account's. */
  async function handOver(keepWork: boolean | undefined): Promise<void> {
    const fate = await ownersFate();
    if (fate === 'guest') return;
    if (fate === 'deleted') return wipe();
    const { services, offerAgain } = notebook();
    const { unsent, local } = services.sync.status.value;
    if (fate === 'active') {
      if (unsent + local > 0 && keepWork !== false) throw new LeftWorkError('other-account', unsent + local);
      return wipe();
    }
    if (keepWork === undefined && countWork() > 0) throw new LeftWorkError('lost-account', countWork());
    return keepWork ? offerAgain() : wipe();
  }

  async function completeSignIn({ account, token: bearer }: SignedIn, keepWork: boolean | undefined): Promise<void> {
    const { user, serverTime } = account;
    const { owner, guestNotebookId } = phone.saved.value;
    if (owner?.userId !== user.id) await handOver(keepWork);
    const { notebookId } = phone.saved.value;
    const staysGuests = owner ? notebookId === guestNotebookId : keepWork === false;
    if (staysGuests) await switchTo(newId(), { guestNotebookId: notebookId });

    const { context, services } = notebook();
    context.clock.correct(serverTime);
    services.account.set(account);
    await context.store.entries.settled();
    await token.store(context.notebookId, bearer);
    token.current.next(bearer);
    await phone.save({
      session: 'signed-in',
      owner: { userId: user.id, timeZone: user.timeZone },
      tokenIssuedMs: context.clock.nowMs(),
      accountDeleted: false,
    });
  }

  const lastSync = () => notebook().services.sync.now({ endUndo: true, withinMs: FAREWELL_MS });

  return {
    state,
    accountDeleted: () => phone.saved.value.accountDeleted,
    guestWork: () => (phone.saved.value.owner ? 0 : countWork()),
    completeSignIn: (signedIn, { keepWork } = {}) => inTurn(() => completeSignIn(signedIn, keepWork)),

    continueAsGuest: () =>
      inTurn(async () => {
        if (phone.saved.value.session === 'signed-out') await phone.save({ session: 'guest', accountDeleted: false });
      }),

    async atStake() {
      const { status } = notebook().services.sync;
      const { unsent, local } = status.value.unsent > 0 ? await lastSync() : status.value;
      return unsent + local;
    },

    signOut: () =>
      inTurn(async () => {
        const { api, link } = notebook().context;
        if (link.value === 'connected') {
          await lastSync();
          // A session that cannot be ended now runs out by itself, and its token leaves the phone with the wipe.
          await api.signOut({ timeoutMs: FAREWELL_MS }).catch(() => {});
        }
        await wipe();
      }),

    deleteAccount: () =>
      inTurn(async () => {
        await notebook()
          .context.api.deleteAccount()
          .catch(async (error) => {
            // It may be only the reply that was lost.
            if ((await ownersFate().catch(() => null)) !== 'deleted') throw error;
          });
        await wipe(true);
      }),
  };
}
