import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { BehaviorSubject, firstValueFrom, race, Subscription, timer } from 'rxjs';
import { type Link, notebookFolder } from './context.ts';
import { newId } from './ids.ts';
import { type Notebook, openNotebook } from './open-notebook.ts';
import {
  type AppData,
  type DataPorts,
  type PreferencesService,
  type Services,
  type SessionService,
  type SessionState,
  UnsentWorkError,
} from './services/index.ts';
import { CorrectedClock } from './session/clock.ts';
import { PhoneState } from './session/phone-state.ts';
import { Token, tokenName } from './session/token.ts';
import { removeStore } from './store/store.ts';
import { derive } from './support/derive.ts';

/** How long signing out waits for each of its last calls. */
const FAREWELL_MS = 3000;

async function removeDiscarded(ports: DataPorts, phone: PhoneState): Promise<void> {
  for (const notebookId of phone.saved.value.discarded) {
    await ports.secrets.remove(tokenName(notebookId));
    await removeStore(ports.database, notebookId);
    await ports.files.remove(notebookFolder(notebookId));
    await phone.save({ discarded: phone.saved.value.discarded.filter((id) => id !== notebookId) });
  }
}

/** Opens the phone's notebook and starts syncing it. There is always one, empty until somebody uses it. */
export async function openAppData(ports: DataPorts): Promise<AppData> {
  const lifetime = new Subscription();
  const inTurn = pLimit(1);
  const phone = await PhoneState.open(ports.files);
  const clock = new CorrectedClock(ports.device, phone, lifetime);
  const token = new Token(ports.secrets, phone);
  await token.load();

  const network = new BehaviorSubject(true);
  lifetime.add(ports.network.watch((isOnline) => network.next(isOnline)));
  const online = derive(lifetime, [network], () => network.value);
  online.subscribe((isOnline) => onlineManager.setOnline(isOnline));

  const state = derive(lifetime, [phone.saved, token.current], (): SessionState => {
    const { session, introSeen } = phone.saved.value;
    if (session === 'signed-in' && !token.current.value) return 'expired';
    return session === 'signed-out' && !introSeen ? 'first-launch' : session;
  });

  async function open(notebookId: string): Promise<Notebook> {
    const link = derive(lifetime, [state, online], (): Link => {
      if (notebookId !== phone.saved.value.notebookId) return 'guest';
      if (state.value === 'signed-in') return online.value ? 'connected' : 'offline';
      return state.value === 'expired' ? 'expired' : 'guest';
    });
    const opened = await openNotebook(notebookId, { ports, clock, link, online, credentials: token });
    token.keepRenewing(opened.context);
    return opened;
  }

  /** One write settles it: from then on no start opens the old notebook, and each goes on removing it. */
  async function wipe(): Promise<void> {
    const [old, empty] = [notebook, await open(newId())];
    const discarded = [...phone.saved.value.discarded, old.context.notebookId];
    const { notebookId } = empty.context;
    await phone
      .save({ session: 'signed-out', introSeen: true, owner: null, notebookId, discarded })
      .catch(async (error) => {
        await empty.close();
        throw error;
      });
    token.current.next(null);
    notebook = empty;
    services.next(servicesOf(notebook));
    await old.close();
    await removeDiscarded(ports, phone);
  }

  const session: SessionService = {
    state,
    wipe: () => inTurn(wipe),

    continueAsGuest: () =>
      inTurn(async () => {
        if (phone.saved.value.session === 'signed-out') await phone.save({ session: 'guest' });
      }),

    completeSignIn: (signedIn, { discardUnsent = false } = {}) =>
      inTurn(async () => {
        const { user, serverTime } = signedIn.account;
        const { owner } = phone.saved.value;
        if (owner && owner.userId !== user.id) {
          const { unsent } = notebook.services.sync.status.value;
          if (unsent > 0 && !discardUnsent) throw new UnsentWorkError(unsent);
          await wipe();
        }
        clock.correct(serverTime);
        notebook.services.account.set(signedIn.account);
        await notebook.context.store.entries.settled();
        await token.store(notebook.context.notebookId, signedIn.token);
        const tokenIssuedMs = clock.nowMs();
        token.current.next(signedIn.token);
        await phone.save({ session: 'signed-in', owner: { userId: user.id, timeZone: user.timeZone }, tokenIssuedMs });
      }),

    signOut: () =>
      inTurn(async () => {
        if (notebook.context.link.value === 'connected') {
          await firstValueFrom(race(notebook.services.sync.now({ endUndo: true }), timer(FAREWELL_MS)));
          // A session that cannot be ended now runs out by itself, and its token leaves the phone with the wipe.
          await notebook.context.api.signOut({ timeoutMs: FAREWELL_MS }).catch(() => {});
        }
        await wipe();
      }),
  };

  const preferences: PreferencesService = {
    current: derive(lifetime, [phone.saved], () => {
      const { introSeen, language } = phone.saved.value;
      return { introSeen, language };
    }),
    set: (change) => phone.save(change),
  };

  function servicesOf({ services: own, context: { api } }: Notebook): Services {
    return { ...own, api, session, preferences, clock };
  }

  let notebook = await open(phone.saved.value.notebookId).catch((error) => {
    lifetime.unsubscribe();
    throw error;
  });
  const services = new BehaviorSubject(servicesOf(notebook));
  inTurn(() => removeDiscarded(ports, phone)).catch(console.error);

  return {
    services,
    close: () =>
      inTurn(async () => {
        await notebook.close();
        lifetime.unsubscribe();
        await phone.settled();
      }),
  };
}
