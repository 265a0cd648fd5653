import { ApiError, type Instant, isPremium, routes, toInstant } from '@notebook/domain';
import type { Expression, NotNull } from 'kysely';
import type { Core } from '../../core.ts';
import type { Database } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';
import type { Router } from '../../http/router.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { sanitiseNote } from './sanitise.ts';

const published = (db: Database, at: Instant | Expression<Instant>) =>
  db
    .selectFrom('notes')
    .select(['id', 'subject', 'title', 'premium', 'publishedAt'])
    .where('publishedAt', '<=', at)
    .$narrowType<{ publishedAt: NotNull }>();

const listNotes = precompile((db, at: Expression<Instant>) =>
  published(db, at).orderBy('publishedAt', 'desc').orderBy('id'),
);

export function serveNotes({ serve }: Router, { db, now }: Pick<Core, 'db' | 'now'>): void {
  serve(routes.notes, async () => ({ notes: await listNotes(db, toInstant(now())) }));

  serve(routes.note, async ({ caller, params }) => {
    const note = await published(db, toInstant(now()))
      .select('bodyHtml')
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (!note) throw new ApiError('not-found', 'There is no such note');
    if (note.premium && !(caller && isPremium(await entitlementOf(db, caller.userId, now()), now()))) {
      throw new ApiError('premium-only', 'This note is for premium accounts');
    }
    return { ...note, bodyHtml: sanitiseNote(note.bodyHtml) };
  });
}
