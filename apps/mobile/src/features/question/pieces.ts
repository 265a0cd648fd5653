import {
  changePieces,
  type Draft,
  isRead,
  NO_EXTRAS,
  type Piece,
  pieceSchema,
  type Question,
  type QuestionEdit,
  questionImagesSchema,
  splitInstruction,
  textWith,
  WHOLE_BOX,
} from '@notebook/domain';

const NEIGHBOURS_EACH_WAY = 6;

/** The nearest first, and the next before the last: that is where the rest of a question lies. */
export function neighboursOf<Item>(items: readonly Item[], at: number): Item[] {
  const pairs = Array.from({ length: NEIGHBOURS_EACH_WAY }, (_, far) => [items[at + far + 1], items[at - far - 1]]);
  return pairs.flat().filter((item) => item !== undefined);
}

type Whole = Omit<Piece, 'role'> & Pick<Question, 'pieces'> & { editedFields?: readonly string[] };

/** A draft or question without its own pieces, ready to be joined to another. */
export function asPiece(whole: Whole): Piece {
  const own = textWith(whole, []);
  // What looks like an instruction may be a paragraph that the user typed.
  const text = whole.editedFields?.includes('text') ? own : splitInstruction(own).words;
  return pieceSchema.parse({ ...whole, role: 'continuation', text });
}

type Written = 'myAnswer' | 'correctAnswer' | 'explanation' | 'note';

/** The edit that adds to a question what was entered on one that is joined to it. */
export function takenOver(
  question: Pick<Question, Written | 'answerPictures' | 'tags'>,
  other: QuestionEdit,
): QuestionEdit {
  const { answerPictures = [], tags = [] } = other;
  const both = (field: Written): QuestionEdit =>
    !other[field] || `\n${question[field]}\n`.includes(`\n${other[field]}\n`)
      ? {}
      : { [field]: `${question[field]}\n${other[field]}`.trim() };
  return {
    ...both('myAnswer'),
    ...both('correctAnswer'),
    ...both('explanation'),
    ...both('note'),
    ...(answerPictures.length > 0 && { answerPictures: [...question.answerPictures, ...answerPictures] }),
    ...(tags.length > 0 && { tags: [...new Set([...question.tags, ...tags])] }),
  };
}

/** Two saved questions as one. What was typed on either is kept. */
export function joinedWith(question: Question, other: Question, piece: Piece): QuestionEdit {
  const ifTyped = (field: 'correctAnswer' | 'explanation'): string =>
    other.editedFields.includes(field) ? other[field] : '';
  return {
    ...changePieces(question, [...question.pieces, piece, ...other.pieces]),
    ...takenOver(question, { ...other, correctAnswer: ifTyped('correctAnswer'), explanation: ifTyped('explanation') }),
    correction: question.correction || other.correction,
    source: question.source || other.source,
  };
}

/** A piece that was joined wrongly, to be saved as a question of its own. */
export function draftOfPiece(piece: Piece, { subject, difficulty, source }: Question): Draft {
  const unanswered = { myAnswer: '', correctAnswer: '', explanation: '', answerSource: 'none', slip: null } as const;
  return {
    id: piece.id,
    pageId: piece.id,
    box: WHOLE_BOX,
    preselected: true,
    revision: isRead(piece) ? 1 : 0,
    content: { subject, difficulty, errorType: 'unknown', text: piece.text, ...unanswered },
    images: questionImagesSchema.parse(piece),
    extras: { ...NO_EXTRAS, source },
  };
}
