import { Readable } from 'node:stream';
import { ApiError, errorBodySchema, type Route, type RouteInput, type RouteOutput } from '@notebook/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { LastWritten } from '../db/last-written.ts';
import { type AwaitRoom, bodyBytes, limitLoad } from './load-limits.ts';

export interface Caller {
  userId: string;
  sessionId: string;
  /** The account's, when the request came. */
  revision: number;
  lastWritten: LastWritten;
}

/** Resolves to null when the token is not that of a live session. */
export type Authenticate = (bearerToken: string) => Promise<Caller | null>;

export type Call<R extends Route> = RouteInput<R> & {
  /** On an open route, null unless a live token came with the request. */
  caller: R extends { open: true } ? Caller | null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

interface RouteSizes {
  bodyLimit?: number;
  /** About the most of its reply that the route holds in memory, where that is large. */
  replyBytes?: number;
}

export interface Router {
  /** Implements a route of the contract, which validates its input and its output. A stream is sent as JSON text. */
  serve<R extends Route>(
    route: R,
    handle: (call: Call<R>) => Promise<RouteOutput<R> | Readable>,
    sizes?: RouteSizes,
  ): void;
  /** For the routes that the app does not call by contract, such as files and the stores' notifications. */
  app: FastifyInstance;
  awaitRoom: AwaitRoom;
}

/** A larger body is checked only up to its first fault, since describing them all could take gigabytes. */
const MAX_EXPLAINED_BYTES = 32_768;
const USUAL_BODY_LIMIT = 262_144;

function refusingLargeInvalid(schema: z.ZodType): (request: FastifyRequest) => Promise<void> {
  const compiled = z.compile(schema);
  return async ({ headers, body }) => {
    const isSmall = Number(headers['content-length']) <= MAX_EXPLAINED_BYTES;
    if (!isSmall && !z.validate(compiled, body)) {
      throw new ApiError('invalid-request', 'The body does not have the form or the size that this route takes');
    }
  };
}

export function createRouter(app: FastifyInstance, authenticate: Authenticate): Router {
  app.decorateRequest('caller', null);
  const awaitRoom = limitLoad(app);
  return {
    app,
    awaitRoom,
    serve(route, handle, { bodyLimit = USUAL_BODY_LIMIT, replyBytes = 0 } = {}) {
      const { method, path, summary, open, params, query, body, response } = route;
      app.route({
        bodyLimit,
        method,
        url: path,
        schema: {
          summary,
          tags: [path.split('/')[2]!],
          security: open ? [] : [{ session: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          response: { 200: response, default: errorBodySchema },
        },
        // Runs before the body is read, so a stranger cannot make the server parse one.
        async onRequest(request, reply) {
          const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
          const caller = token ? await authenticate(token) : null;
          if (!caller && !open) throw new ApiError('signed-out', 'Sign in to do this');
          request.setDecorator('caller', caller);
          if (caller) await awaitRoom(caller.userId, bodyBytes(request, bodyLimit) + replyBytes, reply);
        },
        preValidation: body && refusingLargeInvalid(body),
        async handler(request, reply) {
          const input = { params: request.params, query: request.query, body: request.body };
          const call = { ...input, caller: request.getDecorator('caller'), request, reply };
          const output = await handle(call as unknown as Call<typeof route>);
          if (output instanceof Readable) reply.type('application/json; charset=utf-8');
          return output;
        },
      });
    },
  };
}
