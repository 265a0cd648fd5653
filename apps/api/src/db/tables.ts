import type {
  Attempt,
  Capture,
  CaptureFailure,
  CapturePhoto,
  Day,
  Draft,
  GradeItem,
  GradeResult,
  ImportedDocument,
  Instant,
  MediaKey,
  Paper,
  Question,
  RestoredPage,
  Stage,
  Usage,
} from '@notebook/domain';
import type { ColumnType, Generated } from 'kysely';
import type { AccountTables } from './account-tables.ts';

/** Read as a value and written as its JSON text, since the driver would take an array for a SQL array. */
type Json<Value> = ColumnType<Value, string, string>;
type OptionalJson<Value> = ColumnType<Value, string | undefined, string | Extract<Value, null>>;

interface Owned {
  userId: string;
}

interface Replicated extends Owned {
  /** The account's revision at the row's last write. No two rows of an account share one. */
  revision: number;
  /** About the size of the parts that can be large, by which a pull bounds its memory. */
  bytes: Generated<number>;
}

interface Editable extends Replicated {
  /** The last future `updatedAt` that was clamped, by which a repeat of that push is known. */
  clampedFrom: Instant | null;
  /** The fields that have a default, which have no columns of their own. `recordTable` reads and writes them. */
  added: Json<object | null>;
}

export interface UsersTable {
  id: Generated<string>;
  authId: Generated<string>;
  displayName: Generated<string>;
  grade: number | null;
  timeZone: string;
  revision: Generated<number>;
  createdAt: Generated<Instant>;
  /** Once set, nothing more is written for the account. */
  deletedAt: Instant | null;
}

export interface MediaTable extends Owned {
  key: MediaKey;
  /** Null until the file is whole in the store. The row comes first, so no file is ever unknown to the sweep. */
  bytes: number | null;
  /** Why the last upload cannot be a capture's photo. */
  fault: CaptureFailure | null;
  /** Null exactly while a record uses the file. */
  removeAfter: Instant | null;
  /** The account's revision when its last record was deleted, while it waits for a phone. */
  deletedRevision: number | null;
}

export interface MediaUsesTable extends Owned {
  key: MediaKey;
  recordKind: 'capture' | 'question' | 'paper';
  recordId: string;
}

export interface CapturesTable
  extends Replicated,
    Omit<Capture, 'photos' | 'stage' | 'pages' | 'drafts' | 'suggestion' | 'tutorPending' | 'deleted'> {
  /** The day whose allowance holds this capture's scan; null when it holds none. */
  chargedOn: Day | null;
  deleted: Generated<boolean>;
}

export interface CapturePhotosTable extends Owned {
  captureId: string;
  position: number;
  photo: Json<CapturePhoto>;
  /** The only job that may write this photo's result, and only on its latest try. */
  jobId: string | null;
  tries: Generated<number>;
  firstTakenAt: Instant | null;
  stage: Stage | null;
  page: OptionalJson<RestoredPage | null>;
  suggestion: OptionalJson<Capture['suggestion']>;
  drafts: OptionalJson<Draft[]>;
  /** The drafts' ids, or the grade items' `questionId`s, that have a tutor's job. */
  awaitingTutor: Generated<string[]>;
}

export interface GradeResultsTable extends Owned {
  captureId: string;
  id: Generated<string>;
  answerKey: OptionalJson<GradeResult['answerKey']>;
  /** The only job that may read a photographed key. */
  keyJobId: string | null;
  keyPhotoText: string | null;
}

export interface GradeItemsTable extends Owned {
  captureId: string;
  photoPosition: number;
  position: number;
  item: Json<Omit<GradeItem, 'index'>>;
}

export interface QuestionsTable extends Editable, Omit<Question, 'imageSize' | 'strokes'> {
  imageSize: Json<Question['imageSize']>;
  strokes: Json<Question['strokes']>;
}

export interface PapersTable extends Editable, Omit<Paper, 'pages'> {
  pages: Json<Paper['pages']>;
}

export interface Tables extends AccountTables {
  users: UsersTable;
  usage: Owned & Usage & { photosUsed: Generated<number> };
  media: MediaTable;
  mediaUses: MediaUsesTable;
  captures: CapturesTable;
  capturePhotos: CapturePhotosTable;
  gradeResults: GradeResultsTable;
  gradeItems: GradeItemsTable;
  questions: QuestionsTable;
  attempts: Replicated & Attempt;
  papers: PapersTable;
  documents: Owned & { id: string; document: Json<ImportedDocument> };
}
