import { moveStrokes } from '../entities/brush.ts';
import { canvasOf, isRead, type Question, questionContentSchema, questionSchema } from '../entities/question.ts';
import { defaultsOf, stamp } from '../entities/record.ts';
import { textWith } from '../pieces.ts';
import { compareText } from '../schedule.ts';
import { differingFields, mergeFields, type RecordRules, restampFields, withAddedFields } from './fields.ts';

const DEFAULTS = defaultsOf(questionSchema);
const CONTENT_FIELDS = questionContentSchema.keyof().options;

/** Among the same pieces, how many more have been read in `a`. */
function comparePieces(a: Question, b: Question): number {
  const areSame = 'pieces' in a.editedAt && a.editedAt.pieces === b.editedAt.pieces;
  return areSame ? a.pieces.filter(isRead).length - b.pieces.filter(isRead).length : 0;
}

/** A piece's capture is deleted once its reading is in place, so no phone could take that reading in again. */
function withReadPieces(base: Question, other: Question): Question {
  const { pieces } = other;
  return comparePieces(other, base) > 0 ? { ...base, pieces, text: textWith(base, pieces) } : base;
}

/** What nobody typed follows from the reading, the text and the answer, so the version with the later of those gives it. */
function compareReadings(a: Question, b: Question): number {
  return (
    a.draftRevision - b.draftRevision ||
    compareText(a.editedAt.text ?? '', b.editedAt.text ?? '') ||
    compareText(a.editedAt.correctAnswer ?? '', b.editedAt.correctAnswer ?? '') ||
    comparePieces(a, b) ||
    compareText(a.updatedAt, b.updatedAt)
  );
}

export const questionRules: RecordRules<Question> = {
  merge(held, offered) {
    const [base, other] = compareReadings(offered, held) > 0 ? [offered, held] : [held, offered];
    const merged = mergeFields(withReadPieces(base, other), {
      ...other,
      strokes: moveStrokes(other.strokes, canvasOf(other), canvasOf(base)),
    });
    const edited = [...base.editedFields, ...other.editedFields];
    return {
      ...merged,
      answerSource: (merged.editedAt.correctAnswer === base.editedAt.correctAnswer ? base : other).answerSource,
      autoClassified: base.autoClassified && other.autoClassified,
      editedFields: CONTENT_FIELDS.filter((field) => edited.includes(field)),
      updatedAt: (offered.updatedAt > held.updatedAt ? offered : held).updatedAt,
    };
  },

  emptied: (question) => ({
    ...question,
    ...DEFAULTS,
    text: '',
    myAnswer: '',
    correctAnswer: '',
    explanation: '',
    note: '',
    strokes: [],
  }),

  fromWhole(record, held) {
    const question = withAddedFields(DEFAULTS, record, held);
    const own = (['note', 'strokes'] as const).filter(
      (field) => question[field].length > 0 || question.editedAt[field],
    );
    return stamp(question, differingFields(question, held, [...question.editedFields, ...own]), question.updatedAt);
  },

  restamp: restampFields,
};
