import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { BehaviorSubject, Subscription } from 'rxjs';
import { type Link, notebookFolder } from './context.ts';
import { createSession } from './create-session.ts';
import { type Notebook, openNotebook } from './open-notebook.ts';
import type { AppData, DataPorts, PreferencesService, Services, SessionState } from './services/index.ts';
import { CorrectedClock } from './session/clock.ts';
import { PhoneState, type SavedPhoneState } from './session/phone-state.ts';
import { Token, tokenName } from './session/token.ts';
import { removeStore } from './store/store.ts';
import { derive } from './support/derive.ts';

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
  // The keychain is asked while the database is read.
  const tokenLoaded = token.load();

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

  /** From that write on, no start opens a discarded notebook, and each goes on removing it. */
  async function switchTo(notebookId: string, change: Partial<SavedPhoneState>): Promise<void> {
    const [old, next] = [notebook, await open(notebookId)];
    await phone
      .save({ session: 'signed-out', introSeen: true, owner: null, notebookId, ...change })
      .catch(async (error) => {
        await next.close();
        throw error;
      });
    token.current.next(null);
    notebook = next;
    services.next(servicesOf(notebook));
    await old.close();
    await removeDiscarded(ports, phone);
  }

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

  let [notebook] = await Promise.all([open(phone.saved.value.notebookId), tokenLoaded]).catch((error) => {
    lifetime.unsubscribe();
    throw error;
  });
  const session = createSession({ state, phone, token, online, inTurn, lifetime, switchTo, notebook: () => notebook });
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
