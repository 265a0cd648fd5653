import { ApiError, isPremium, routes, toInstant } from '@notebook/domain';
import type { NotNull } from 'kysely';
import type { Core } from '../../core.ts';
import type { Router } from '../../http/router.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { sanitiseNote } from './sanitise.ts';

export function serveNotes({ serve }: Router, { db, now }: Pick<Core, 'db' | 'now'>): void {
  const published = () =>
    db
      .selectFrom('notes')
      .select(['id', 'subject', 'title', 'premium', 'publishedAt'])
      .where('publishedAt', '<=', toInstant(now()))
      .$narrowType<{ publishedAt: NotNull }>();

  serve(routes.notes, async () => ({
    notes: await published().orderBy('publishedAt', 'desc').orderBy('id').execute(),
  }));

  serve(routes.note, async ({ caller, params }) => {
    const note = await published().select('bodyHtml').where('id', '=', params.id).executeTakeFirst();
    if (!note) throw new ApiError('not-found', 'There is no such note');
    if (note.premium && !(caller && isPremium(await entitlementOf(db, caller.userId, now()), now()))) {
      throw new ApiError('premium-only', 'This note is for premium accounts');
    }
    return { ...note, bodyHtml: sanitiseNote(note.bodyHtml) };
  });
}
