import { subtle } from 'node:crypto';
import { ApiError, DAY_MS, toInstant } from '@notebook/domain';
import { jwtVerify, SignJWT } from 'jose';
import { type Expression, sql } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Core } from '../../core.ts';
import { batched } from '../../db/batched.ts';
import { lastWrittenBy } from '../../db/last-written.ts';
import { listOf, precompile } from '../../db/prepared.ts';
import type { Authenticate } from '../../http/router.ts';
import { keyedHash } from './keyed-hash.ts';

/** Longer than a summer holiday. Each renewal starts it again. */
export const SESSION_TTL_MS = 90 * DAY_MS;

const REMEMBERED_TOKENS = 20_000;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

/** A token is a JWT that names a session, and is worth nothing once that row is gone. */
export interface Sessions {
  start(userId: string): Promise<string>;
  authenticate: Authenticate;
  renew(sessionId: string): Promise<string>;
  end(sessionId: string): Promise<void>;
}

/** The limit keeps each a look-up by index. Given a list, the planner would scan both tables while they are small. */
const readLive = precompile((db, ids: Expression<string[]>, at: Expression<string>) =>
  db
    .selectFrom(sql`unnest(${listOf('uuid', ids)})`.as('wanted'))
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['sessions.id', 'userId', 'authId', 'expiresAt', 'revision'])
        .select(({ ref }) => lastWrittenBy(ref('users.id')).as('lastWritten'))
        .where('sessions.id', '=', sql<string>`wanted`)
        .where('expiresAt', '>', at)
        .where('deletedAt', 'is', null)
        .limit(sql.lit(1))
        .as('live'),
    )
    .selectAll('live'),
);

export function createSessions({ db, now, secret }: Pick<Core, 'db' | 'now'> & { secret: string }): Sessions {
  const keyBytes = Buffer.from(keyedHash(secret, 'session'), 'base64url');
  const key = subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
  const nextExpiry = (): string => toInstant(now() + SESSION_TTL_MS);

  const liveSession = batched(async (ids: string[]) => {
    const live = await readLive(db, ids, toInstant(now()));
    return new Map(live.map((session) => [session.id, session]));
  });

  async function tokenOf(sessionId: string): Promise<string> {
    const session = await liveSession(sessionId);
    if (!session) throw new ApiError('signed-out', 'The session has ended');
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(session.authId)
      .setIssuedAt(new Date(now()))
      .setExpirationTime(new Date(session.expiresAt))
      .sign(await key);
  }

  // Checking a signature is among the dearest steps of a request. The session's row is still read every time.
  const verified = new LruMap<Claims>(REMEMBERED_TOKENS);
  async function verify(token: string): Promise<Claims | undefined> {
    const options = { algorithms: ['HS256'], requiredClaims: ['exp', 'sub', 'sid'], currentDate: new Date(now()) };
    const claims = (await jwtVerify<Claims>(token, await key, options).catch(() => null))?.payload;
    if (claims) verified.set(token, claims);
    return claims;
  }

  return {
    async start(userId) {
      const { id } = await db
        .insertInto('sessions')
        .values({ userId, expiresAt: nextExpiry() })
        .returning('id')
        .executeTakeFirstOrThrow();
      return tokenOf(id);
    },

    async authenticate(token) {
      const claims = verified.get(token) ?? (await verify(token));
      if (!claims || claims.exp * 1000 <= now()) return null;
      const { sub, sid: sessionId } = claims;
      const session = await liveSession(sessionId);
      if (session?.authId !== sub) return null;
      const { userId, revision, lastWritten } = session;
      return { userId, sessionId, revision, lastWritten };
    },

    async renew(sessionId) {
      await db.updateTable('sessions').set({ expiresAt: nextExpiry() }).where('id', '=', sessionId).execute();
      return tokenOf(sessionId);
    },

    async end(sessionId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    },
  };
}
