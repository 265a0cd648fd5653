import { routes } from '@notebook/domain';
import type { Core } from '../../core.ts';
import type { Router } from '../../http/router.ts';
import { type ConsentDeps, recordConsent } from '../auth/consents.ts';
import { accountOf } from './account.ts';
import { closeAccount, fateOf } from './deletion.ts';

export function serveAccount({ serve }: Router, deps: ConsentDeps & Pick<Core, 'jobs'>): void {
  serve(routes.account, ({ caller }) => accountOf(deps, caller.userId));

  serve(routes.updateProfile, async ({ caller: { userId }, body: { displayName, grade } }) => {
    if (displayName !== undefined || grade !== undefined) {
      const profile = { displayName: displayName?.replace(/\s+/g, ' ').trim(), grade };
      await deps.db.updateTable('users').set(profile).where('id', '=', userId).execute();
    }
    return accountOf(deps, userId);
  });

  serve(routes.giveConsent, async ({ caller: { userId }, body }) => {
    await recordConsent(deps, userId, body.consent);
    return accountOf(deps, userId);
  });

  serve(routes.accountFate, async ({ params }) => ({ fate: await fateOf(deps, params.id) }));

  serve(routes.deleteAccount, async ({ caller }) => {
    await closeAccount(deps, caller.userId);
    return {};
  });
}
