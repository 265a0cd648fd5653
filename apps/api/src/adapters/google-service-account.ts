import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { fetchJson, unexpectedReply } from './outside-service.ts';

/** The fields that we use of the JSON key that Google Cloud issues. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  private_key_id: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const SERVICE = "Google's token service";
const RENEW_EARLY_MS = 60_000;
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** OAuth's JWT bearer flow. Google's own client would also probe the cloud metadata address. */
export function accessTokens(account: ServiceAccount, scope: string): () => Promise<string> {
  const key = createPrivateKey(account.private_key);
  let held = { token: '', usableUntilMs: 0 };

  return async () => {
    if (Date.now() < held.usableUntilMs) return held.token;
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: account.private_key_id })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const reply = await fetchJson(SERVICE, account.token_uri, { method: 'POST', body });
    const grant = grantSchema.safeParse(reply.body).data;
    if (!grant) throw unexpectedReply(SERVICE, reply);
    held = { token: grant.access_token, usableUntilMs: Date.now() + grant.expires_in * 1000 - RENEW_EARLY_MS };
    return held.token;
  };
}
