import type { QueryClient } from '@tanstack/react-query';
import type { Ports } from '../../ports/index.ts';
import type { CaptureService } from './captures.ts';
import type { GradeService } from './grades.ts';
import type { Live } from './live.ts';
import type { ArchiveService, LocalStateService, MediaService, SheetService } from './local.ts';
import type { PaperService } from './papers.ts';
import type { QuestionService } from './questions.ts';
import type { AccountService, Api, Clock, PreferencesService, SessionService, SyncService } from './session.ts';

export type * from './captures.ts';
export * from './errors.ts';
export type * from './grades.ts';
export * from './live.ts';
export type * from './local.ts';
export type * from './papers.ts';
export type * from './questions.ts';
export type * from './session.ts';

export interface DataPorts extends Pick<Ports, 'apiUrl' | 'fetch' | 'database' | 'files' | 'network' | 'secrets'> {
  device: Pick<Ports['device'], 'nowMs' | 'timeZone'>;
  images: Pick<Ports['images'], 'cut'>;
}

/** One user's data. It lasts from guest through sign-in and expiry, and is replaced when the phone is wiped. */
export interface NotebookServices {
  notebookId: string;
  /** Successful queries are kept on the phone, so they read offline. */
  queryClient: QueryClient;
  account: AccountService;
  sync: SyncService;
  captures: CaptureService;
  grades: GradeService;
  questions: QuestionService;
  papers: PaperService;
  media: MediaService;
  localState: LocalStateService;
  sheets: SheetService;
  archive: ArchiveService;
}

export interface Services extends NotebookServices {
  api: Api;
  session: SessionService;
  preferences: PreferencesService;
  clock: Clock;
}

export interface AppData {
  services: Live<Services>;
  close(): Promise<void>;
}
