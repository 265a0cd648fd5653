import { ApiError, errorBodySchema, type Route, type RouteInput, type RouteOutput } from '@notebook/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Resolves to null when the token is not that of a live session. */
export type Authenticate = (bearerToken: string) => Promise<Caller | null>;

export type Call<R extends Route> = RouteInput<R> & {
  /** On an open route, null unless a live token came with the request. */
  caller: R extends { open: true } ? Caller | null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Router {
  /** Implements a route of the contract, which validates its input and its output. */
  serve<R extends Route>(
    route: R,
    handle: (call: Call<R>) => Promise<RouteOutput<R>>,
    options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'config'>,
  ): void;
  /** For the routes that the app does not call by contract, such as files and the stores' notifications. */
  app: FastifyInstance;
}

export function createRouter(app: FastifyInstance, authenticate: Authenticate): Router {
  app.decorateRequest('caller', null);
  return {
    app,
    serve(route, handle, options) {
      const { method, path, summary, open, params, query, body, response } = route;
      app.route({
        ...options,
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
        async onRequest(request) {
          const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
          const caller = token ? await authenticate(token) : null;
          if (!caller && !open) throw new ApiError('signed-out', 'Sign in to do this');
          request.setDecorator('caller', caller);
        },
        handler(request, reply) {
          const input = { params: request.params, query: request.query, body: request.body };
          const call = { ...input, caller: request.getDecorator('caller'), request, reply };
          return handle(call as unknown as Call<typeof route>);
        },
      });
    },
  };
}
