import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';

/** Serves `handle`, which answers `[status, json]`. While `outage` is a status, every request gets that instead. */
export async function localServer(handle) {
  const service = { url: '', outage: null, close: () => server.close().closeAllConnections() };
  const server = createServer(async (request, response) => {
    if (service.outage) return response.writeHead(service.outage).end('<html>Service unavailable</html>');
    const { pathname } = new URL(request.url, service.url);
    const { method, headers } = request;
    const [status, json] = await handle({ method, path: pathname, headers, body: await text(request) });
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${server.address().port}`;
  return service;
}

export const pem = (privateKey) => privateKey.export({ type: 'pkcs8', format: 'pem' });
export const ecKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** An OpenID Connect issuer's signing key. A claim set to `undefined` is left out. */
export function tokenSigner(kid = 'current') {
  const { publicKey, privateKey } = rsaKeys();
  return {
    keySet: { keys: [{ ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' }] },
    sign: (claims) =>
      new SignJWT({ exp: Math.floor(Date.now() / 1000) + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(privateKey),
  };
}
