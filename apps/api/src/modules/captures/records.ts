import { ApiError, type Capture, captureSchema } from '@notebook/domain';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Database } from '../../db/database.ts';
import type { CapturePhotosTable, CapturesTable, Tables } from '../../db/tables.ts';

export type CaptureRow = Selectable<CapturesTable>;
export type PhotoRow = Selectable<CapturePhotosTable>;
export type PhotoAddress = Pick<PhotoRow, 'captureId' | 'position'>;
export type StoredCapture = Capture & Pick<CaptureRow, 'revision' | 'bytes' | 'chargedOn'>;
type CapturesQuery<Row> = SelectQueryBuilder<Tables, 'captures', Row>;
type CaptureWithPhotos = CaptureRow & {
  parts: (Pick<PhotoRow, 'photo' | 'stage' | 'page' | 'suggestion' | 'drafts'> & { tutoring: string[] })[];
};

/** One statement, so each capture is seen as one write left it. */
export function withPhotos(query: CapturesQuery<object>): CapturesQuery<CaptureWithPhotos> {
  return query
    .selectAll('captures')
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('capturePhotos')
          .select(['photo', 'stage', 'page', 'suggestion', 'drafts', 'awaitingTutor as tutoring'])
          .whereRef('capturePhotos.userId', '=', 'captures.userId')
          .whereRef('captureId', '=', 'captures.id')
          .orderBy('position'),
      ).as('parts'),
    );
}

export function toCapture({ parts, ...capture }: CaptureWithPhotos): StoredCapture {
  const source = parts[0]!.suggestion?.title;
  // Parsing gives what an earlier release stored the defaults of the fields added since.
  const parsed = captureSchema.parse({
    ...capture,
    photos: parts.map(({ photo }) => photo),
    stage: capture.status === 'processing' ? (parts.find(({ page }) => !page)?.stage ?? null) : null,
    pages: parts.flatMap(({ page }) => page ?? []),
    drafts: parts.flatMap(({ drafts }) => drafts).map((draft) => ({ ...draft, extras: { ...draft.extras, source } })),
    suggestion: parts[0]!.suggestion,
    tutorPending: parts.some(({ tutoring }) => tutoring.length > 0),
  });
  return { ...parsed, revision: capture.revision, bytes: capture.bytes, chargedOn: capture.chargedOn };
}

export async function readCapture(db: Database, userId: string, id: string): Promise<StoredCapture> {
  const query = withPhotos(db.selectFrom('captures').where(({ and }) => and({ userId, id })));
  return toCapture(await query.executeTakeFirstOrThrow(() => new ApiError('not-found', 'No such capture')));
}

export function findCaptureRow(db: Database, userId: string, id: string): Promise<CaptureRow | undefined> {
  return db
    .selectFrom('captures')
    .selectAll()
    .where(({ and }) => and({ userId, id }))
    .executeTakeFirst();
}

export function findPhotoRow(
  db: Database,
  userId: string,
  { captureId, position }: PhotoAddress,
): Promise<PhotoRow | undefined> {
  return db
    .selectFrom('capturePhotos')
    .selectAll()
    .where(({ and }) => and({ userId, captureId, position }))
    .executeTakeFirst();
}

/** Phones pull the capture again after this, so it also follows any change to its photos or marks. */
export async function updateCapture(
  { db, userId, now, nextRevision }: AccountWrite,
  id: string,
  change: Updateable<CapturesTable> = {},
): Promise<void> {
  await db
    .updateTable('captures')
    .set({ ...change, updatedAt: now, revision: nextRevision() })
    .where(({ and }) => and({ userId, id }))
    .execute();
}

/** One photo, or with no position all the photos of a capture. */
export async function updatePhotos(
  { db, userId }: AccountWrite,
  { captureId, position }: { captureId: string; position?: number },
  change: Updateable<CapturePhotosTable>,
): Promise<void> {
  await db
    .updateTable('capturePhotos')
    .set(change)
    .where(({ and }) => and({ userId, captureId, position }))
    .execute();
}
