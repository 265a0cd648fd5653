import type {
  Attempt,
  Day,
  Difficulty,
  Draft,
  ErrorType,
  GradeItem,
  Mastery,
  Piece,
  Question,
  QuestionEdit,
  Subject,
} from '@notebook/domain';
import type { Observable } from 'rxjs';
import type { Live, Undo } from './live.ts';

/** What lists, filters and charts need of a question. All summaries are in memory; whole questions are read by id. */
export interface QuestionSummary
  extends Pick<
    Question,
    | 'id'
    | 'captureId'
    | 'subject'
    | 'difficulty'
    | 'errorType'
    | 'slip'
    | 'text'
    | 'note'
    | 'source'
    | 'tags'
    | 'originalImageKey'
    | 'blankImageKey'
    | 'thumbnailKey'
    | 'imageSize'
    | 'mastery'
    | 'streak'
    | 'nextDue'
    | 'createdOn'
    | 'createdAt'
  > {
  /** It has brush strokes, which the thumbnail lacks. */
  touchedUp: boolean;
  textMayTell: boolean;
  pieceIds: string[];
  hasUnerasedPiece: boolean;
  /** Its attempts, packed. `outcomesOf` reads them. */
  history: string;
}

export type Outcome = Pick<Attempt, 'answeredOn' | 'correct'>;

/** Every given part must match. A list matches any of its values, and an empty one everything. */
export interface QuestionFilter {
  subject?: Subject;
  difficulties?: readonly Difficulty[];
  errorTypes?: readonly ErrorType[];
  masteries?: readonly Mastery[];
  sources?: readonly string[];
  tags?: readonly string[];
  slip?: string;
  /** Inclusive. */
  savedFrom?: Day;
  savedTo?: Day;
  /** Words that must all occur in the text, note, source or tags, whatever their case, width or spacing. */
  search?: string;
}

export interface NewAttempt {
  /** Made when the question is shown, so a double tap counts once. */
  id: string;
  questionId: string;
  correct: boolean;
  typedAnswer: string | null;
}

export interface QuestionWithAttempts {
  question: Question;
  /** Oldest first, each with its last verdict. */
  attempts: Attempt[];
}

/** No method refuses over a free limit: screens check `Standing.left` first. */
export interface QuestionService {
  /** Newest first. */
  all: Live<readonly QuestionSummary[]>;
  /** In the order asked, without those that are gone. */
  get(ids: readonly string[]): Promise<Question[]>;
  observe(id: string): Observable<QuestionWithAttempts | null>;
  /** The question that a draft's id or a grade item's `questionId` was saved as. The two differ only after a delete. */
  savedId(sourceId: string): string | null;
  /** Saving again applies the edit to the same question. `editedAt` dates fields that were typed earlier than now. */
  saveDraft(captureId: string, draft: Draft, edit?: QuestionEdit, editedAt?: Question['editedAt']): Promise<Question>;
  /** Cuts each item's images from the capture's pages. Items added before are left as they are. */
  addGradeItems(captureId: string, items: readonly GradeItem[]): Promise<Question[]>;
  /**
   * Given the question as its user saw it, the edit removes no picture that has been added since. If it adds one to a
   * question that has been deleted since, that is kept under a new id.
   */
  edit(id: string, edit: QuestionEdit, seen?: Question): Promise<void>;
  editEach(ids: readonly string[], editOf: (question: Question) => QuestionEdit): Promise<void>;
  /** In every question that shares it. */
  changePiece(piece: Piece): Promise<void>;
  /** If one of them has gained a picture since it was `seen`, it is kept under a new id. */
  remove(ids: readonly string[], seen?: Question): Promise<Undo>;
  /** Turns a copy into a wrong attempt at the question that it repeats, which also takes its redos and its typing. */
  countAsRepeat(copyId: string, questionId: string): Promise<void>;
  /** Resolves to the question with its new progress; null if it is gone. */
  recordAttempt(attempt: NewAttempt): Promise<Question | null>;
  /** Gives an attempt another verdict. The schedule is then as if it had had that one from the start. */
  overrule(questionId: string, attemptId: string, correct: boolean): Promise<void>;
}
