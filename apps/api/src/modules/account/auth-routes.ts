import { ApiError, type Consent, type Policies, routes, type SignedIn, signInMethodSchema } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import type { AppleSignIn, GoogleSignIn } from '../../ports/platform-sign-in.ts';
import type { SmsSender } from '../../ports/sms-sender.ts';
import { type CodeDeps, redeemCode, sendCode } from '../auth/codes.ts';
import { type ConsentDeps, recordConsent } from '../auth/consents.ts';
import { type Identity, userIdOf } from '../auth/identities.ts';
import { parsePhone } from '../auth/phone-number.ts';
import type { Sessions } from '../auth/sessions.ts';
import { releaseDeletedFiles } from '../media/deleted-files.ts';
import { accountOf } from './account.ts';

/** A service that is left out is not offered. */
export interface AuthDeps extends CodeDeps, ConsentDeps, Pick<Core, 'jobs'> {
  sms?: SmsSender;
  appleSignIn?: AppleSignIn;
  googleSignIn?: GoogleSignIn;
}

const NO_POLICIES: Policies = { privacyUrl: null, termsUrl: null, deletionUrl: null, icpNumber: null };

function offered<Service>(service: Service | undefined): Service {
  if (!service) throw new ApiError('not-offered', 'This server does not offer that way to sign in');
  return service;
}

export function serveAuth({ serve }: Router, deps: AuthDeps, sessions: Sessions): void {
  const services = { phone: deps.sms, apple: deps.appleSignIn, google: deps.googleSignIn };

  async function signIn(
    identity: Identity,
    { timeZone, consent }: { timeZone: string; consent?: Consent },
  ): Promise<SignedIn> {
    const userId = await userIdOf(deps, identity, timeZone);
    if (consent) await recordConsent(deps, userId, consent);
    return { token: await sessions.start(userId), account: await accountOf(deps, userId) };
  }

  serve(routes.policies, async () => deps.policies ?? NO_POLICIES);

  serve(routes.signInMethods, async () => ({
    methods: signInMethodSchema.options.filter((method) => services[method]),
  }));

  serve(routes.sendCode, async ({ body, request }) => {
    const sms = offered(services.phone);
    const phone = parsePhone(body.phone);
    return { phone, resendAfterSeconds: await sendCode(deps, sms, { phone, address: request.ip }) };
  });

  serve(routes.signInWithCode, async ({ body, request }) => {
    offered(services.phone);
    const phone = parsePhone(body.phone);
    await redeemCode(deps, { phone, address: request.ip }, body.code);
    return signIn({ provider: 'phone', subject: phone }, body);
  });

  serve(routes.signInWithPlatform, async ({ body: { credential, ...signingIn } }) => {
    const identity = await (credential.provider === 'apple'
      ? offered(services.apple).verify(credential)
      : offered(services.google).verify(credential));
    return signIn({ provider: credential.provider, ...identity }, signingIn);
  });

  serve(routes.renewSession, async ({ caller }) => ({ token: await sessions.renew(caller.sessionId) }));

  serve(routes.signOut, async ({ caller }) => {
    await sessions.end(caller.sessionId);
    await writeAccount(deps, caller.userId, (account) => releaseDeletedFiles(account, deps.jobs));
    return {};
  });
}
