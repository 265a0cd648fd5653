import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError, type MediaKey, SIGNED_URL_TTL_MS } from '@notebook/domain';

export const FILES_PATH = '/v1/media/files';

export interface FileGrant {
  method: 'GET' | 'PUT';
  userId: string;
  key: MediaKey;
}

function sign(secret: string, { method, userId, key }: FileGrant, expires: string): string {
  return createHmac('sha256', secret).update(['file-url', method, userId, key, expires].join('\n')).digest('base64url');
}

export function signUrl(secret: string, grant: FileGrant, nowMs: number): string {
  const expires = String(nowMs + SIGNED_URL_TTL_MS);
  return `${FILES_PATH}/${grant.userId}/${grant.key}?expires=${expires}&signature=${sign(secret, grant, expires)}`;
}

export function verifyUrl(
  secret: string,
  grant: FileGrant,
  { expires = '', signature = '' }: { expires?: string; signature?: string },
  nowMs: number,
): void {
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(secret, grant, expires));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new ApiError('invalid-url', 'This URL was not signed by the server');
  }
  if (nowMs > Number(expires)) throw new ApiError('invalid-url', 'This URL has expired');
}
