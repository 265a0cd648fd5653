import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Core } from '../core.ts';

/** Each rejects while the part that it is named for cannot be used. */
export type Checks = Record<string, () => Promise<unknown>>;

/** `/healthz` says that the process answers, `/readyz` that all it needs does too. */
export function serveHealth(app: FastifyInstance, { db, files }: Pick<Core, 'db' | 'files'>, more?: Checks): void {
  const checks: Checks = { database: () => sql`select`.execute(db), fileStore: () => files.check(), ...more };
  const options = { schema: { hide: true }, logLevel: 'warn' } as const;
  app.get('/healthz', options, async () => ({ alive: true }));
  app.get('/readyz', options, async (_request, reply) => {
    const outcomes = await Promise.allSettled(Object.values(checks).map((check) => check()));
    const parts = Object.keys(checks).map((name, index) => [name, outcomes[index]!.status === 'fulfilled']);
    return reply.status(parts.every(([, works]) => works) ? 200 : 503).send(Object.fromEntries(parts));
  });
}
