import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Core } from '../core.ts';

/** `/healthz` says that the process answers, `/readyz` that its database and its file store do too. */
export function serveHealth(app: FastifyInstance, { db, files }: Pick<Core, 'db' | 'files'>): void {
  const options = { schema: { hide: true }, logLevel: 'warn' } as const;
  app.get('/healthz', options, async () => ({ alive: true }));
  app.get('/readyz', options, async (_request, reply) => {
    const checks = await Promise.allSettled([sql`select`.execute(db), files.check()]);
    const [database, fileStore] = checks.map(({ status }) => status === 'fulfilled');
    return reply.status(database && fileStore ? 200 : 503).send({ database, fileStore });
  });
}
