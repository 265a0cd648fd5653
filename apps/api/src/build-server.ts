import type { FastifyInstance } from 'fastify';
import type { Core } from './core.ts';
import { createApp } from './http/create-app.ts';
import { type Authenticate, createRouter } from './http/router.ts';

export interface ServerDeps extends Core {
  /** Signs tokens and URLs. The same on every API process. */
  secret: string;
  trustedProxies?: string[];
  authenticate: Authenticate;
}

export async function buildServer(deps: ServerDeps): Promise<FastifyInstance> {
  const app = await createApp(deps);
  const router = createRouter(app, deps.authenticate);
  return router.app;
}
