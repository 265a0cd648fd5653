import {
  ApiError,
  emptyResponse,
  errorBodySchema,
  MAX,
  type MediaKey,
  routes,
  SIGNED_URL_TTL_MS,
} from '@notebook/domain';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Core } from '../../core.ts';
import { bodyBytes } from '../../http/load-limits.ts';
import type { Router } from '../../http/router.ts';
import { filePath } from '../../ports/file-store.ts';
import { FILES_PATH, type FileGrant, signUrl, verifyUrl } from './signed-urls.ts';
import { receiveUpload } from './uploads.ts';
import { missingKeysAfter } from './uses.ts';

/** Any text will do here: only a path that the server signed gets further, and it signs only valid keys. */
const params = z.object({ userId: z.string(), folder: z.string(), name: z.string() });
const querystring = z.object({ expires: z.string(), signature: z.string() }).partial();
const fileRoute = { tags: ['media'], security: [], params, querystring };

export function serveMedia(router: Router, deps: Core & { secret: string }): void {
  const { db, files, secret, now } = deps;

  const sign = (method: FileGrant['method'], userId: string, keys: MediaKey[]): { urls: string[] } => ({
    urls: keys.map((key) => signUrl(secret, { method, userId, key }, now())),
  });
  router.serve(routes.uploadUrls, async ({ caller, body }) => sign('PUT', caller.userId, body.keys));
  router.serve(routes.downloadUrls, async ({ caller, body }) => sign('GET', caller.userId, body.keys));
  router.serve(routes.missingFiles, async ({ caller, query }) => ({
    keys: await missingKeysAfter(db, caller.userId, query.after),
  }));

  function grantOf(
    method: FileGrant['method'],
    request: { params: z.infer<typeof params>; query: z.infer<typeof querystring> },
  ): FileGrant {
    const { userId, folder, name } = request.params;
    const grant = { method, userId, key: `${folder}/${name}` };
    verifyUrl(secret, grant, request.query, now());
    return grant;
  }

  router.app.register(async (scope) => {
    const app = scope.withTypeProvider<ZodTypeProvider>();
    const url = `${FILES_PATH}/:userId/:folder/:name`;
    // The handler reads the body itself, once the signature holds.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _body, done) => done(null));

    const upload = {
      ...fileRoute,
      summary: 'Store a photo or a PDF at a signed URL. Repeating it changes nothing.',
      response: { 200: emptyResponse, default: errorBodySchema },
    };
    app.put(url, { schema: upload }, async (request, reply) => {
      const { userId, key } = grantOf('PUT', request);
      await router.awaitRoom(userId, bodyBytes(request, MAX.photoBytes), reply);
      await receiveUpload(deps, userId, key, request.raw);
      return {};
    });

    app.get(url, { schema: { ...fileRoute, summary: 'The JPEG or PDF at a signed URL' } }, async (request, reply) => {
      const { userId, key } = grantOf('GET', request);
      await router.awaitRoom(userId, 0, reply);
      const owner = db.selectFrom('users').select('id').where('id', '=', userId).where('deletedAt', 'is', null);
      const file = (await owner.executeTakeFirst()) && (await files.get(filePath(userId, key)));
      if (!file) throw new ApiError('not-found', 'No such file');
      return reply
        .type(key.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg')
        .headers({ 'content-length': file.bytes, 'cache-control': `private, max-age=${SIGNED_URL_TTL_MS / 1000}` })
        .send(file.stream);
    });
  });
}
