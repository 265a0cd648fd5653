import type { Socket } from 'node:net';
import swagger from '@fastify/swagger';
import { ApiError, SIGNED_URL_TTL_MS } from '@notebook/domain';
import { type FastifyBaseLogger, type FastifyInstance, fastify, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { sendError } from './errors.ts';

export interface HttpOptions {
  log: FastifyBaseLogger;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
}

/** Nothing here is a web page. Pictures are shown by a browser build that has another origin. */
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'cross-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** An HTTP server with validation, error bodies, security headers, a request log and `/openapi.json`. */
export async function createApp({ log, trustedProxies }: HttpOptions): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies ?? false,
    requestTimeout: SIGNED_URL_TTL_MS,
    // A phone that has lost its signal must not keep its account's room.
    connectionTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  // The provider's own serializer encodes, which zod cannot compile.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (data) => JSON.stringify(compiled.parse(data));
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not-found', 'No such route'), request, reply));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  // The route's pattern, never the URL, which may be a signed one.
  app.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'Request');
    // Closing waits for connections, and a kept-alive one would linger after its last answer.
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  // So would one that was opened ahead of need, which Node does not count as idle.
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  app.addHook('preClose', async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Scanned Mistake Notebook', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
