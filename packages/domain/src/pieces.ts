import { MAX } from './bounds.ts';
import { moveStrokes } from './entities/brush.ts';
import type { Draft } from './entities/capture.ts';
import { canvasOf, isRead, type Piece, type Question, type QuestionEdit } from './entities/question.ts';
import { splitInstruction } from './instruction.ts';

type Pieced = Pick<Question, 'text' | 'pieces'>;

function continuedBy(pieces: readonly Piece[]): string[] {
  return pieces.flatMap(({ role, text }) => (role === 'continuation' && text ? text : []));
}

function wholeText(question: Pieced, pieces: readonly Piece[]): string {
  const [had, has] = [continuedBy(question.pieces), continuedBy(pieces)];
  const kept = had
    .filter((words) => !has.includes(words))
    .reduce((text, words) => {
      const at = text.lastIndexOf(words);
      return at < 0 ? text : text.slice(0, at).trimEnd() + text.slice(at + words.length);
    }, question.text);
  return [kept, ...has.filter((words) => !had.includes(words))].filter(Boolean).join('\n');
}

/** A question's text ends with its continuations' words, which come and go with them. */
export function textWith(question: Pieced, pieces: readonly Piece[]): string {
  return wholeText(question, pieces).slice(0, MAX.textLength);
}

/** The edit that joins or splits. It leaves out a text that stays as it is, so that a later reading still fills it. */
export function changePieces(question: Pieced, wanted: readonly Piece[]): QuestionEdit {
  const pieces = wanted.filter(({ id }, at) => wanted.findIndex((other) => other.id === id) === at);
  const text = wholeText(question, pieces);
  return text === question.text ? { pieces } : { pieces, text };
}

/** The edit that puts a piece in the place of its earlier self. Questions that share it may give it different roles. */
export function withPiece(pieces: readonly Piece[], changed: Piece): QuestionEdit {
  return { pieces: pieces.map((piece) => (piece.id === changed.id ? { ...changed, role: piece.role } : piece)) };
}

/** A piece that was joined unread gets its blank once it is among `drafts`, and its words unless some were typed. */
export function withReadings(pieces: readonly Piece[], drafts: readonly Draft[]): Piece[] {
  return pieces.map((piece) => {
    const draft = !isRead(piece) && drafts.find(({ id, revision }) => id === piece.id && revision > 0);
    if (!draft) return piece;
    const strokes = moveStrokes(piece.strokes, canvasOf(piece), canvasOf(draft.images));
    return { ...piece, ...draft.images, text: piece.text || splitInstruction(draft.content.text).words, strokes };
  });
}

type Found = Pick<Question, 'myAnswer' | 'correction' | 'tags'>;

export const foundOn = ({ content, extras }: Draft): Found => ({ ...content, ...extras });

/** What `own` lacks, from the first of the others that has it. */
export function lackedBy(own: Found, others: readonly Found[]): Partial<Found> {
  const lacking = (['myAnswer', 'correction', 'tags'] as const).filter((field) => own[field].length === 0);
  return Object.fromEntries(
    lacking.flatMap((field) => {
      const giver = others.find((other) => other[field].length > 0);
      return giver ? [[field, giver[field]]] : [];
    }),
  );
}

/** A question that runs on is mostly answered and corrected where it ends. */
export function foundOnContinuations(pieces: readonly Piece[], drafts: readonly Draft[]): Found[] {
  return pieces
    .flatMap(({ id, role }) => drafts.filter((draft) => role === 'continuation' && draft.id === id))
    .map(foundOn);
}
