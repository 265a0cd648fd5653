import { ApiError, type GradeItem, type GradeResult, type Language, scoreOf } from '@notebook/domain';
import { sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Database } from '../../db/database.ts';

/** An item's index is not stored: pages finish in any order, and it is known only once all have. */
export type Item = Omit<GradeItem, 'index'>;

export interface StoredItem {
  photoPosition: number;
  position: number;
  item: Item;
}

export interface Grade extends Pick<GradeResult, 'id' | 'captureId' | 'answerKey' | 'keyPhotoText'> {
  keyJobId: string | null;
  language: Language;
  items: StoredItem[];
}

/** Those of one photo, or of them all. */
export function readItems(
  db: Database,
  userId: string,
  captureId: string,
  photoPosition?: number,
): Promise<StoredItem[]> {
  return db
    .selectFrom('gradeItems')
    .select(['photoPosition', 'position', 'item'])
    .where(({ and }) => and({ userId, captureId, photoPosition }))
    .orderBy('photoPosition')
    .orderBy('position')
    .execute();
}

export async function findGrade(db: Database, userId: string, captureId: string): Promise<Grade | undefined> {
  const grade = await db
    .selectFrom('gradeResults as grade')
    .innerJoin('captures', (join) =>
      join.onRef('captures.userId', '=', 'grade.userId').onRef('captures.id', '=', 'captureId'),
    )
    .select(['grade.id', 'captureId', 'answerKey', 'keyJobId', 'keyPhotoText', 'language'])
    .where('grade.userId', '=', userId)
    .where('captureId', '=', captureId)
    .where('status', '=', 'done')
    .executeTakeFirst();
  return grade && { ...grade, items: await readItems(db, userId, captureId) };
}

export async function readGrade(db: Database, userId: string, captureId: string): Promise<Grade> {
  const grade = await findGrade(db, userId, captureId);
  if (!grade) throw new ApiError('not-found', 'No graded homework has this id');
  return grade;
}

export function toGradeResult({ id, captureId, answerKey, keyPhotoText, items }: Grade): GradeResult {
  const numbered = items.map(({ item }, index) => ({ ...item, index }));
  return { id, captureId, answerKey, keyPhotoText, items: numbered, ...scoreOf(numbered) };
}

export async function saveItems({ db, userId }: AccountWrite, captureId: string, items: StoredItem[]): Promise<void> {
  await sql`
    update grade_items set item = changed.item
    from unnest(
      ${items.map(({ photoPosition }) => photoPosition)}::smallint[],
      ${items.map(({ position }) => position)}::smallint[],
      ${items.map(({ item }) => JSON.stringify(item))}::json[]
    ) as changed (photo, place, item)
    where user_id = ${userId} and capture_id = ${captureId} and (photo_position, position) = (photo, place)`.execute(
    db,
  );
}
