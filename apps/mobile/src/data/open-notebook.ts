import { Subject, Subscription } from 'rxjs';
import { exportArchive, exportPath } from './archive/export.ts';
import { importArchive } from './archive/import.ts';
import { stagesFor } from './archive/steps.ts';
import { openCaptures } from './captures/service.ts';
import type { Context } from './context.ts';
import { createGrades } from './grades/service.ts';
import { Media } from './media/media.ts';
import { startSweep } from './media/sweep.ts';
import { createPapers } from './papers/service.ts';
import { createQuestions } from './questions/service.ts';
import type { Live, NotebookServices } from './services/index.ts';
import { openAccount } from './session/account.ts';
import { type Credentials, createApi } from './session/api-client.ts';
import { createKeptQueries } from './session/query-client.ts';
import { openSheets } from './sheets/service.ts';
import { openStore } from './store/store.ts';
import { UndoWindows } from './support/undo-windows.ts';
import { openSync } from './sync/sync.ts';

/** What outlasts any one notebook. */
export interface Surroundings extends Pick<Context, 'ports' | 'clock' | 'link'> {
  credentials: Credentials;
  online: Live<boolean>;
}

export interface Notebook {
  context: Context;
  services: NotebookServices;
  /** Makes all of it unsent, for an account that has none of it. */
  offerAgain(): Promise<void>;
  close(): Promise<void>;
}

/** Resolves once the phone's own data can be shown. It waits for no network. */
export async function openNotebook(notebookId: string, surroundings: Surroundings): Promise<Notebook> {
  const { ports, clock, link, credentials, online } = surroundings;
  const lifetime = new Subscription();
  const reconnected = new Subject<void>();
  const store = await openStore(ports.database, notebookId, lifetime);
  const context: Context = {
    notebookId,
    ports,
    api: createApi(ports, credentials, lifetime),
    clock,
    store,
    link,
    reconnected,
    undoWindows: new UndoWindows(lifetime),
    lifetime,
  };

  const media = new Media(context);
  const queries = createKeptQueries(context);
  const sheets = await openSheets(context, media, (attempt) => questions.recordAttempt(attempt));
  // It must be watching when the services finish the deletes that the last run left open.
  startSweep(context, media, sheets);
  const questions = createQuestions(context, media);
  const papers = createPapers(context, media);
  const [account] = await Promise.all([openAccount(context, queries), ports.files.remove(exportPath(notebookId))]);
  const sync = await openSync(context, reconnected, { media, account, queries, questions, sheets });
  const captures = await openCaptures(context, media, sync.queue);

  return {
    context,
    services: {
      notebookId,
      queryClient: queries.client,
      account,
      sync: { online, status: sync.status, now: sync.now },
      captures,
      grades: createGrades(context, { media, queries, questions }),
      questions,
      papers,
      media,
      localState: store.state,
      sheets,
      archive: {
        export: (onProgress) => exportArchive({ context, media, queries, sheets }, stagesFor(onProgress)),
        async import(uri, onProgress) {
          const added = await importArchive({ context, media, queries, sheets }, uri, stagesFor(onProgress));
          // It may have brought pictures that the server lacks, for records that it does not hold.
          void sync.now();
          return added;
        },
      },
    },
    offerAgain: sync.startOver,
    close() {
      lifetime.unsubscribe();
      return store.close();
    },
  };
}
