import { moveStrokes } from '../entities/brush.ts';
import { canvasOf, isRead, type Question, questionContentSchema, questionSchema } from '../entities/question.ts';
import { defaultsOf, stamp } from '../entities/record.ts';
import { textWith } from '../pieces.ts';
import { compareText } from '../schedule.ts';
import { differingFields, mergeFields, type RecordRules, restampFields, withAddedFields } from './fields.ts';
import { mergePictures, withChangesCounted } from './pictures.ts';

const DEFAULTS = defaultsOf(questionSchema);
const CONTENT_FIELDS = questionContentSchema.keyof().options;

/** How many pieces are read in `a` that `b` has unread. */
function readAhead(a: Question, b: Question): number {
  return a.pieces.filter((piece) => isRead(piece) && b.pieces.some((own) => own.id === piece.id && !isRead(own)))
    .length;
}

/** What nobody typed follows from the reading, the text and the answer, so the version with the later of those gives it. */
function compareReadings(a: Question, b: Question): number {
  return (
    a.draftRevision - b.draftRevision ||
    compareText(a.editedAt.text ?? '', b.editedAt.text ?? '') ||
    compareText(a.editedAt.correctAnswer ?? '', b.editedAt.correctAnswer ?? '') ||
    readAhead(a, b) - readAhead(b, a) ||
    compareText(a.updatedAt, b.updatedAt)
  );
}

/** The counts that a tombstone keeps. It keeps none if they are too many to be sent. */
function countsOf({ pictureChanges, editedAt: { pictureChanges: countedAt } }: Question): Partial<Question> {
  if (!countedAt || !questionSchema.shape.pictureChanges.safeParse(pictureChanges).success) return {};
  return { pictureChanges, editedAt: { pictureChanges: countedAt } };
}

export const questionRules: RecordRules<Question> = {
  merge(held, offered) {
    const [base, other] = compareReadings(offered, held) > 0 ? [offered, held] : [held, offered];
    const merged = mergeFields(base, {
      ...other,
      strokes: moveStrokes(other.strokes, canvasOf(other), canvasOf(base)),
    });
    const edited = [...base.editedFields, ...other.editedFields];
    const pictures = mergePictures(base, other);
    const writerOf = (field: string): Question => (merged.editedAt[field] === base.editedAt[field] ? base : other);
    return withChangesCounted({
      ...merged,
      ...pictures,
      text: textWith(writerOf('text'), pictures.pieces),
      answerSource: writerOf('correctAnswer').answerSource,
      autoClassified: base.autoClassified && other.autoClassified,
      editedFields: CONTENT_FIELDS.filter((field) => edited.includes(field)),
      updatedAt: (offered.updatedAt > held.updatedAt ? offered : held).updatedAt,
    });
  },

  emptied: (question) => ({
    ...question,
    ...DEFAULTS,
    ...countsOf(question),
    text: '',
    myAnswer: '',
    correctAnswer: '',
    explanation: '',
    note: '',
    strokes: [],
  }),

  fromWhole(record, held) {
    // With the counts of `held`, it would seem to have removed the pictures that it has not heard of.
    const question = withAddedFields(DEFAULTS, record, held && { ...held, pictureChanges: {} });
    const own = (['note', 'strokes'] as const).filter(
      (field) => question[field].length > 0 || question.editedAt[field],
    );
    return stamp(question, differingFields(question, held, [...question.editedFields, ...own]), question.updatedAt);
  },

  restamp: restampFields,
};
