import { moveStrokes } from '../entities/brush.ts';
import {
  type AnswerPicture,
  canvasOf,
  isRead,
  PICTURE_LISTS,
  type PictureLists,
  type Piece,
  type Question,
} from '../entities/question.ts';
import { type Stamped, stamp } from '../entities/record.ts';

type List = keyof PictureLists;
type Counts = Question['pictureChanges'];

/** A review has no counts, nor has a question that an earlier release left on the phone. */
type Version = PictureLists & Stamped & { pictureChanges?: Counts };

const idOf = (picture: Piece | AnswerPicture): string => ('id' in picture ? picture.id : picture.imageKey);
const isHeld = (count = 1): boolean => count % 2 === 1;
const writtenAt = ({ editedAt }: Stamped, field: string): string => editedAt[field] ?? '';

export function pictureIdsIn(version: Partial<PictureLists>, lists: readonly List[] = PICTURE_LISTS): string[] {
  return lists.flatMap((list) => version[list]?.map(idOf) ?? []);
}

function highestOf(a: Counts = {}, b: Counts = {}): Counts {
  return Object.fromEntries(Object.keys({ ...a, ...b }).map((id) => [id, Math.max(a[id] ?? 0, b[id] ?? 0)]));
}

/** Counts each picture that the user has added or removed since `before`. A list that only a reading wrote has none. */
export function withChangesCounted<Edited extends Version>(version: Edited, before: PictureLists = version): Edited {
  const lists = PICTURE_LISTS.filter((list) => writtenAt(version, list));
  if (lists.length === 0) return version;
  const held = pictureIdsIn(version);
  const listed = [before, version].flatMap((each) => pictureIdsIn(each, lists)).map((id) => [id, 1]);
  const counts = Object.entries(highestOf(version.pictureChanges, Object.fromEntries(listed)));
  const pictureChanges = Object.fromEntries(
    counts.map(([id, count]) => [id, isHeld(count) === held.includes(id) ? count : count + 1]),
  );
  const times = lists.map((list) => writtenAt(version, list)).sort();
  return stamp({ ...version, pictureChanges }, ['pictureChanges'], times.at(-1)!);
}

/** Counts every picture of a question that is being deleted, so that its tombstone tells which its user knew of. */
export function withAllCounted(question: Question): Question {
  return withChangesCounted(stamp(question, PICTURE_LISTS, question.updatedAt));
}

/**
 * An older app's delete does not say what it knew. It is stamped later than all that it had seen, so it is taken to
 * have known the pictures of the `held` version, unless those were changed later still.
 */
export function countedAsKnown(tombstone: Question, held: Question): Question {
  if (writtenAt(tombstone, 'pictureChanges')) return tombstone;
  const pictureChanges =
    writtenAt(held, 'pictureChanges') < tombstone.updatedAt ? withAllCounted(held).pictureChanges : {};
  return stamp({ ...tombstone, pictureChanges }, ['pictureChanges'], tombstone.updatedAt);
}

/** Whether a user added a picture to `question` that its delete knew nothing of. An older tombstone does not say. */
export function missedPictureOf(tombstone: Version, question: Version): boolean {
  const countIn = ({ pictureChanges }: Version, id: string): number => pictureChanges?.[id] ?? 0;
  const isMissed = (id: string): boolean => countIn(question, id) > countIn(tombstone, id);
  return writtenAt(tombstone, 'pictureChanges') !== '' && pictureIdsIn(question).some(isMissed);
}

/**
 * An older app sends the counts back as it got them. If its list is the later one, all that it lists stays, since it
 * may have added that again. What it lacks goes if it has a count for that, or if nobody has.
 */
function countedAgainst(version: Version, other: Version): Version {
  const theirs = other.pictureChanges ?? {};
  const lists = PICTURE_LISTS.filter((list) =>
    [writtenAt(version, 'pictureChanges'), writtenAt(other, list)].every((at) => at < writtenAt(version, list)),
  );
  const decided = [...pictureIdsIn(version, lists), ...pictureIdsIn(other, lists).filter((id) => !theirs[id])];
  const counts = Object.fromEntries(decided.map((id) => [id, theirs[id] ?? 1]));
  return withChangesCounted({ ...version, pictureChanges: highestOf(version.pictureChanges, counts) });
}

/** A piece's capture is deleted once its reading is in place, so no phone could take that reading in again. */
function withReadingAmong(piece: Piece, others: readonly Piece[]): Piece {
  const read = !isRead(piece) && others.find((other) => other.id === piece.id && isRead(other));
  if (!read) return piece;
  const strokes = moveStrokes(piece.strokes, canvasOf(piece), canvasOf(read));
  return { ...read, role: piece.role, text: piece.text || read.text, strokes };
}

/**
 * A picture stays or goes as in the version that has added and removed it more often, whatever the clocks say. The
 * later list gives the order, and the pictures that both have. Where nothing decides, `base` stands.
 */
export function mergePictures(base: Version, other: Version): PictureLists & { pictureChanges: Counts } {
  const counts = highestOf(countedAgainst(base, other).pictureChanges, countedAgainst(other, base).pictureChanges);

  function merged<Picture extends Piece | AnswerPicture>(list: List, ours: Picture[], theirs: Picture[]): Picture[] {
    const [later, earlier] = writtenAt(other, list) > writtenAt(base, list) ? [theirs, ours] : [ours, theirs];
    const ids = later.map(idOf);
    const added = earlier.filter((picture) => counts[idOf(picture)] && !ids.includes(idOf(picture)));
    return [...later, ...added].filter((picture) => isHeld(counts[idOf(picture)]));
  }

  const everyPiece = [...base.pieces, ...other.pieces];
  return {
    pieces: merged('pieces', base.pieces, other.pieces).map((piece) => withReadingAmong(piece, everyPiece)),
    answerPictures: merged('answerPictures', base.answerPictures, other.answerPictures),
    pictureChanges: counts,
  };
}
