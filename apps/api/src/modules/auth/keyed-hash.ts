import { createHmac } from 'node:crypto';

/** The first part names the purpose, so that a hash made for one use is worthless for another. */
export function keyedHash(secret: string, ...parts: [purpose: string, ...values: string[]]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
