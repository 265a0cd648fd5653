import { buildServer } from './build-server.ts';
import { SIGN_IN_LIMITS } from './modules/auth/codes.ts';
import { measureCodes, measureQueues, measureRequests } from './operation/metrics.ts';
import { stopAtStart } from './operation/read-settings.ts';
import { failingAs, runService } from './run-service.ts';

await runService('api', async ({ settings, deps }) => {
  const app = await buildServer({
    ...deps,
    secret: settings.SIGNING_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    signInLimits: { allSends: { ...SIGN_IN_LIMITS.allSends, max: settings.SMS_DAILY_LIMIT } },
    countCode: measureCodes(deps.registry),
  });
  measureRequests(deps.registry, app);
  measureQueues(deps.registry, deps.jobs);
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch(failingAs('Cannot listen: check HOST and PORT'));
  return { close: () => app.close() };
}).catch(stopAtStart);
