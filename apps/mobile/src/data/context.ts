import type { Observable, Subscription } from 'rxjs';
import type { Api, DataPorts, Live } from './services/index.ts';
import type { CorrectedClock } from './session/clock.ts';
import type { Store } from './store/store.ts';
import type { UndoWindows } from './support/undo-windows.ts';

/** Why nothing can be sent, or that it can. */
export type Link = 'guest' | 'expired' | 'offline' | 'connected';

/** What the parts of one open notebook share. */
export interface Context {
  notebookId: string;
  ports: DataPorts;
  api: Api;
  clock: CorrectedClock;
  store: Store;
  link: Live<Link>;
  /** Emits when the API answers for the first time since the start, a sign-in or an outage. */
  reconnected: Observable<void>;
  undoWindows: UndoWindows;
  /** Closed with the notebook. Every timer, request and subscription ends with it. */
  lifetime: Subscription;
}

export function notebookFolder(notebookId: string): string {
  return `notebooks/${notebookId}`;
}
