import { randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { localServer, pem, rsaKeys, tokenSigner } from './local-server.ts';

const PACKAGE = 'test.notebook';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;
const refuse = (code, reason) => [code, { error: { code, message: reason, errors: [{ reason }] } }];

/** Google's key set and token service, the Play Developer API's subscriptions, and Pub/Sub pushes. */
export async function startGoogle() {
  const signer = tokenSigner();
  const { publicKey, privateKey } = rsaKeys();
  const accessToken = randomUUID();
  const purchases = new Map();
  const clientId = 'web-client.apps.googleusercontent.com';
  const idToken = (claims) => signer.sign({ iss: 'https://accounts.google.com', aud: clientId, ...claims });

  async function grant(form) {
    const { client_email, token_uri } = options.serviceAccount;
    const expected = { issuer: client_email, audience: token_uri, maxTokenAge: '1h' };
    const assertion = await jwtVerify(form.get('assertion'), publicKey, expected).catch(() => null);
    const valid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!valid) return [400, { error: 'invalid_grant' }];
    service.grants += 1;
    return [200, { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' }];
  }

  const service = await localServer(({ method, path, headers, body }) => {
    if (path === '/certs') return [200, signer.keySet];
    if (path === '/token') return grant(new URLSearchParams(body));
    if (headers.authorization !== `Bearer ${accessToken}`) return refuse(401, 'authError');
    const purchase = purchases.get(path.match(/tokens\/([^:]+)/)[1]);
    if (!purchase) return refuse(400, 'invalid');
    if (purchase.longExpired) return refuse(410, 'subscriptionNoLongerAvailable');
    const { token, ...resource } = purchase;
    if (method === 'GET' && path === `${PURCHASES}/subscriptionsv2/tokens/${token}`) return [200, resource];
    const acknowledgePath = `${PURCHASES}/subscriptions/${purchase.lineItems[0].productId}/tokens/${token}:acknowledge`;
    if (method !== 'POST' || path !== acknowledgePath) return refuse(404, 'notFound');
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [204];
  });

  const options = {
    packageName: PACKAGE,
    pushAudience: 'https://notebook.test/v1/billing/notifications/google',
    pushEmail: 'push@notebook.test',
    serviceAccount: {
      client_email: 'api@notebook.test',
      private_key: pem(privateKey),
      private_key_id: 'key-1',
      token_uri: `${service.url}/token`,
    },
  };

  return Object.assign(service, {
    options,
    clientId,
    idToken,
    grants: 0,
    urls: { api: service.url, keys: `${service.url}/certs` },
    /** The store's own record: change it to change what the store reports. */
    buy(fields = {}, item = {}) {
      const expiryTime = new Date(Date.now() + 30 * 86_400_000).toISOString();
      const purchase = {
        token: `${randomUUID()}.AO-J1O_x`,
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: 'premium.month', expiryTime, autoRenewingPlan: { autoRenewEnabled: true }, ...item }],
        ...fields,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },
    async push(notification, claims = {}) {
      const sender = { sub: '1', aud: options.pushAudience, email: options.pushEmail, email_verified: true, ...claims };
      const data = Buffer.from(JSON.stringify({ version: '1.0', packageName: PACKAGE, ...notification }));
      return {
        authorization: `Bearer ${await idToken(sender)}`,
        body: {
          message: { data: data.toString('base64'), messageId: '1' },
          subscription: 'projects/p/subscriptions/s',
        },
      };
    },
  });
}
