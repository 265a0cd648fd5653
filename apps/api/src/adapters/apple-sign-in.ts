import { createHash, createPrivateKey } from 'node:crypto';
import { ApiError } from '@notebook/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleSignIn } from '../ports/platform-sign-in.ts';
import { fetchJson, idTokenVerifier, type JsonReply, unexpectedReply } from './outside-service.ts';

export interface AppleSignInOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The text of the key's `.p8` file. */
  privateKey: string;
}

const SERVICE = 'Sign in with Apple';
const ISSUER = 'https://appleid.apple.com';

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });
const isInvalidGrant = ({ body }: JsonReply): boolean => invalidGrantSchema.safeParse(body).success;

export function createAppleSignIn(options: AppleSignInOptions, url = ISSUER): AppleSignIn {
  const key = createPrivateKey(options.privateKey);
  const verifyToken = idTokenVerifier({
    service: SERVICE,
    keysUrl: `${url}/auth/keys`,
    issuer: [ISSUER],
    audience: [options.bundleId],
  });

  async function post(path: string, fields: Record<string, string>): Promise<JsonReply> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setSubject(options.bundleId)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    const body = new URLSearchParams({ client_id: options.bundleId, client_secret: clientSecret, ...fields });
    return fetchJson(SERVICE, url + path, { method: 'POST', body });
  }

  return {
    async verify({ idToken, nonce, authorizationCode, displayName }) {
      const claims = await verifyToken(idToken);
      if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
        throw new ApiError('invalid-token', 'The token was made for another request');
      }

      // The code lasts five minutes and works once, so this is the only chance to get a token that can be revoked.
      const reply = await post('/auth/token', { grant_type: 'authorization_code', code: authorizationCode });
      if (isInvalidGrant(reply)) throw new ApiError('invalid-token', 'The authorization code is used or expired');
      const tokens = tokensSchema.safeParse(reply.body).data;
      if (!tokens) throw unexpectedReply(SERVICE, reply);
      if ((await verifyToken(tokens.id_token)).sub !== claims.sub) {
        throw new ApiError('invalid-token', 'The authorization code belongs to someone else');
      }
      return { subject: claims.sub, displayName, refreshToken: tokens.refresh_token };
    },

    async revoke(refreshToken) {
      const reply = await post('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
      if (reply.status !== 200 && !isInvalidGrant(reply)) throw unexpectedReply(SERVICE, reply);
    },
  };
}
