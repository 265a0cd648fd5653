import type { Instant, MediaKey } from '@notebook/domain';
import type { Observable } from 'rxjs';
import type { SharedFile } from '../../ports/documents.ts';
import type { Live, Undo } from './live.ts';

/** An `unavailable` file is asked for again while it is observed. */
export type MediaState = { status: 'ready'; uri: string } | { status: 'loading' | 'unavailable'; uri: null };

/** Files are downloaded when first needed. One that cannot be had rejects with a `MediaUnavailableError`. */
export interface MediaService {
  /** A local address. */
  uri(key: MediaKey): Promise<string>;
  /** For embedding in a PDF's HTML. */
  dataUri(key: MediaKey): Promise<string>;
  /** The address, if it has been looked up before. */
  known(key: MediaKey): string | undefined;
  observe(key: MediaKey): Observable<MediaState>;
  /** Copies a temporary file in under a new key. It is uploaded once a record uses it, and removed if none does. */
  keep(uri: string, key: MediaKey): Promise<void>;
  /** Uploads a kept file at once, for a request that names it, such as a photographed answer key. */
  upload(key: MediaKey): Promise<void>;
}

/** Small JSON values that outlast a restart, stay on this phone and go with the account. */
export interface LocalStateService {
  get<Value>(key: string): Value | undefined;
  observe<Value>(key: string): Observable<Value | undefined>;
  /** Readable at once, and on disk when it resolves. `undefined` removes the key. */
  set(key: string, value: unknown): Promise<void>;
}

export interface Sheet<Options = unknown> {
  id: string;
  title: string;
  createdAt: Instant;
  questionIds: string[];
  /** Any JSON: how the sheet was laid out. */
  options: Options;
  /** Opened with `media.uri`; never uploaded. */
  pdfKey: MediaKey;
  /** Right or wrong, by question id. */
  ticks: Record<string, boolean>;
}

/** Practice sheets stay on this phone. */
export interface SheetService {
  /** Newest first. */
  all: Live<readonly Sheet[]>;
  create(sheet: Pick<Sheet, 'id' | 'title' | 'questionIds' | 'options'> & { pdfUri: string }): Promise<Sheet>;
  /** Each tick counts as a redo, once: a question that is already ticked on this sheet keeps its tick. */
  tick(id: string, ticks: Record<string, boolean>): Promise<void>;
  remove(id: string): Promise<Undo>;
}

export type OnProgress = (done: number, total: number) => void;

export interface ExportedArchive {
  /** Ready for `share.file`. */
  file: SharedFile;
  questions: number;
  papers: number;
  /** Captures, unconfirmed scans and sheets. */
  others: number;
  /** Images that are not on the phone and could not be fetched. */
  missingFiles: number;
}

/** Those that were new to the notebook. */
export type ImportedArchive = Pick<ExportedArchive, 'questions' | 'papers' | 'others'>;

export interface ArchiveProgress {
  /** Records are read and written; only `files` counts something that a user would know. */
  stage: 'reading' | 'captures' | 'writing' | 'files';
  done: number;
  total: number;
}

export interface ArchiveService {
  export(onProgress?: (progress: ArchiveProgress) => void): Promise<ExportedArchive>;
  /** A bad file rejects with an `ArchiveError`, and adds nothing. */
  import(uri: string, onProgress?: (progress: ArchiveProgress) => void): Promise<ImportedArchive>;
}
