import { ApiError, MAX } from '@notebook/domain';
import { Mutex } from 'async-mutex';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Turns } from '../turns.ts';

const MEGABYTE = 2 ** 20;
/** The largest photo, and beside it the waiting requests of many phones. */
export const ACCOUNT_BYTES = MAX.photoBytes + 5 * MEGABYTE;
const LEAST_REQUEST_BYTES = MEGABYTE / 4;
export const MAX_ACCOUNT_REQUESTS = 300;
/** Parsed, a body takes ten times its size. Phones send batches well under this. */
const LARGE_BODY_BYTES = MEGABYTE;

/** Waits, before the body is read, until the account has room for a request that holds so many bytes in memory. */
export type AwaitRoom = (userId: string, bytes: number, reply: FastifyReply) => Promise<void>;

/** The most that the request's body can come to. One that is declared too large is refused unread. */
export function bodyBytes({ headers }: FastifyRequest, limit: number): number {
  const declared = headers['transfer-encoding'] ? limit : Number(headers['content-length'] ?? 0);
  return declared > limit ? 0 : declared;
}

/** Bounds what each account has in flight in this process, and parses large bodies one at a time. */
export function limitLoad(app: FastifyInstance): AwaitRoom {
  const accounts = new Turns(ACCOUNT_BYTES);
  const largeBodies = new Mutex();

  const onAnswer = new WeakMap<FastifyRequest, (() => void)[]>();
  function whenAnswered(request: FastifyRequest, then: () => void): void {
    onAnswer.set(request, [...(onAnswer.get(request) ?? []), then]);
  }
  app.addHook('onSend', (request, _reply, _payload, done) => {
    for (const then of onAnswer.get(request)?.splice(0) ?? []) then();
    done();
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length < LARGE_BODY_BYTES) return parseJson(request, body.toString(), done);
    void largeBodies.acquire().then((release) => {
      whenAnswered(request, release);
      parseJson(request, body.toString(), done);
    });
  });

  return async (userId, bytes, { request, raw }) => {
    if (accounts.length(userId) >= MAX_ACCOUNT_REQUESTS) {
      throw new ApiError('too-many-requests', 'This account has too many requests under way', 1);
    }
    const release = await accounts.take(userId, Math.max(bytes, LEAST_REQUEST_BYTES));
    if (request.socket.destroyed) {
      release();
      throw new ApiError('invalid-request', 'The client has hung up');
    }
    const closed = new Promise((resolve) => raw.once('close', resolve));
    // Hanging up frees nothing while the handler still runs, nor does answering while the answer is still unread.
    whenAnswered(request, () => void closed.then(release));
  };
}
