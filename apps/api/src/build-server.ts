import type { FastifyInstance } from 'fastify';
import type { Core } from './core.ts';
import { createApp } from './http/create-app.ts';
import { createRouter } from './http/router.ts';
import { serveAccount } from './modules/account/account-routes.ts';
import { type AuthDeps, serveAuth } from './modules/account/auth-routes.ts';
import { createSessions } from './modules/auth/sessions.ts';
import { serveBilling } from './modules/billing/billing-routes.ts';
import type { BillingDeps } from './modules/billing/refresh.ts';
import { serveCaptures } from './modules/captures/routes.ts';
import { serveDocuments } from './modules/documents/routes.ts';
import { serveGrades } from './modules/grades/routes.ts';
import { serveMedia } from './modules/media/routes.ts';
import { serveNotes } from './modules/notes/note-routes.ts';
import { serveReports } from './modules/reports/answer-reports.ts';
import { serveSync } from './modules/sync/routes.ts';
import { serveHealth } from './operation/health.ts';

export interface ServerDeps extends Core, AuthDeps, BillingDeps {
  /** Signs tokens and URLs. The same on every API process. */
  secret: string;
  trustedProxies?: string[];
}

export async function buildServer(deps: ServerDeps): Promise<FastifyInstance> {
  const app = await createApp(deps);
  const sessions = createSessions(deps);
  const router = createRouter(app, sessions.authenticate);
  serveAuth(router, deps, sessions);
  serveAccount(router, deps);
  serveBilling(router, deps);
  serveNotes(router, deps);
  serveReports(router, deps);
  serveMedia(router, deps);
  serveCaptures(router, deps);
  serveDocuments(router, deps);
  serveGrades(router, deps);
  serveSync(router, deps);
  serveHealth(app, deps);
  return app;
}
