import type { Core } from '../../core.ts';
import type { AppleSignIn } from '../../ports/platform-sign-in.ts';
import { sweepSignIns } from '../auth/sweep.ts';
import { type BillingDeps, refreshDueSubscriptions } from '../billing/refresh.ts';
import { sweepReports } from '../reports/answer-reports.ts';
import { forgetAccount, wipeAccount } from './deletion.ts';

export interface AccountJobDeps extends Core, BillingDeps {
  appleSignIn?: AppleSignIn;
}

export async function workOnAccounts(deps: AccountJobDeps): Promise<void> {
  const { jobs } = deps;
  await jobs.work('wipe-account', ({ data }) => wipeAccount(deps, data));
  await jobs.work('forget-account', ({ data }) => forgetAccount(deps, data.userId));
  await jobs.work('tend-accounts', async ({ signal }) => {
    await sweepSignIns(deps);
    await sweepReports(deps);
    await refreshDueSubscriptions(deps, signal);
  });
  await jobs.schedule('tend-accounts', '*/5 * * * *');
}
