import { createHash, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { ecKeys, localServer, pem, tokenSigner } from './local-server.ts';

const ISSUER = 'https://appleid.apple.com';

/** The Sign in with Apple REST API: its key set, single-use authorization codes, and revocation. */
export async function startAppleId() {
  const signer = tokenSigner();
  const { publicKey, privateKey } = ecKeys();
  const options = { bundleId: 'test.notebook', teamId: 'TEAM123456', keyId: 'KEY1234567', privateKey: pem(privateKey) };
  const subjectOfCode = new Map();
  const subjectOfRefreshToken = new Map();
  const idToken = (claims) => signer.sign({ iss: ISSUER, aud: options.bundleId, ...claims });

  async function isOurClient(form) {
    const expected = { issuer: options.teamId, subject: options.bundleId, audience: ISSUER, requiredClaims: ['exp'] };
    const secret = await jwtVerify(form.client_secret, publicKey, expected).catch(() => null);
    return form.client_id === options.bundleId && secret?.protectedHeader.kid === options.keyId;
  }

  const service = await localServer(async ({ path, headers, body }) => {
    if (path === '/auth/keys') return [200, signer.keySet];
    if (!headers['content-type'].startsWith('application/x-www-form-urlencoded')) {
      return [400, { error: 'invalid_request' }];
    }
    const form = Object.fromEntries(new URLSearchParams(body));
    if (!(await isOurClient(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke') {
      subjectOfRefreshToken.delete(form.token);
      return [200];
    }
    if (form.grant_type !== 'authorization_code') return [400, { error: 'unsupported_grant_type' }];
    const sub = subjectOfCode.get(form.code);
    if (!subjectOfCode.delete(form.code)) return [400, { error: 'invalid_grant' }];
    const refresh_token = randomUUID();
    subjectOfRefreshToken.set(refresh_token, sub);
    return [200, { access_token: randomUUID(), expires_in: 3600, refresh_token, id_token: await idToken({ sub }) }];
  });

  return Object.assign(service, {
    options,
    isAuthorized: (sub) => [...subjectOfRefreshToken.values()].includes(sub),
    /** What an iPhone hands the app. */
    async credential(sub, claims = {}) {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      subjectOfCode.set(authorizationCode, sub);
      const token = await idToken({ sub, nonce: createHash('sha256').update(nonce).digest('hex'), ...claims });
      return { provider: 'apple', idToken: token, nonce, authorizationCode, displayName: '' };
    },
  });
}
