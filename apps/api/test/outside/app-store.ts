import { randomInt, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { ecKeys, localServer, pem } from './local-server.ts';

export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };

function certificate(name, issuer, ext) {
  const { publicKey, privateKey } = ecKeys();
  const hex = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: randomInt(1, 1e9) },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: pem(issuer?.privateKey ?? privateKey),
  }).tohex();
  return { name, privateKey, der: Buffer.from(hex, 'hex') };
}

/** A chain shaped like Apple's, with the two marker extensions that its verifier asks for. */
export function signingChain() {
  const authority = { extname: 'basicConstraints', cA: true };
  const marker = (extname) => ({ extname, extn: '0500' });
  const root = certificate('Root', null, [authority]);
  const intermediate = certificate('Intermediate', root, [authority, marker('1.2.840.113635.100.6.2.1')]);
  const leaf = certificate('Leaf', intermediate, [marker('1.2.840.113635.100.6.11.1')]);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

/** The App Store Server API's subscription statuses, signed transactions and version 2 notifications. */
export async function startAppStore() {
  const chain = signingChain();
  const { publicKey, privateKey } = ecKeys();
  const app = { bundleId: 'test.notebook', appAppleId: 1234567890 };
  const key = { issuerId: randomUUID(), keyId: 'IAP1234567', privateKey: pem(privateKey) };
  const purchases = new Map();

  async function signedInfo(purchase, signer = chain) {
    const { status, autoRenewStatus, gracePeriodExpiresDate, ...transaction } = purchase;
    const { environment, originalTransactionId } = purchase;
    const common = { environment, originalTransactionId, signedDate: Date.now() };
    return {
      status,
      signedTransactionInfo: await signer.sign({ ...common, ...transaction }),
      signedRenewalInfo: await signer.sign({ ...common, autoRenewStatus, gracePeriodExpiresDate }),
    };
  }

  const service = await localServer(async ({ path, headers }) => {
    const expected = { issuer: key.issuerId, audience: 'appstoreconnect-v1' };
    const caller = await jwtVerify(headers.authorization.slice(7), publicKey, expected).catch(() => null);
    if (caller?.payload.bid !== app.bundleId) return [401];
    const [, environment, originalTransactionId] = path.match(/^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/);
    const purchase = purchases.get(originalTransactionId);
    if (purchase?.environment !== environment) {
      return [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];
    }
    const lastTransactions = [{ originalTransactionId, ...(await signedInfo(purchase)) }];
    return [200, { ...app, environment, data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] }];
  });

  return Object.assign(service, {
    options: { ...app, ...key, rootCertificates: [chain.root], onlineChecks: false },
    urls: { Production: `${service.url}/Production`, Sandbox: `${service.url}/Sandbox` },
    /** The store's own record: change it to change what the store reports. */
    buy(fields = {}) {
      const purchase = {
        bundleId: app.bundleId,
        environment: 'Production',
        originalTransactionId: String(randomInt(1e14)),
        productId: 'premium.month',
        type: 'Auto-Renewable Subscription',
        expiresDate: Date.now() + 30 * 86_400_000,
        status: APPLE_STATUS.active,
        autoRenewStatus: 1,
        ...fields,
      };
      purchases.set(purchase.originalTransactionId, purchase);
      return purchase;
    },
    receipt: async (purchase, signer) => (await signedInfo(purchase, signer)).signedTransactionInfo,
    async notification(notificationType, purchase, { outer = chain, inner = chain } = {}) {
      const info = purchase && (await signedInfo(purchase, inner));
      const data = { ...app, environment: purchase?.environment ?? 'Production', ...info };
      const payload = {
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        signedDate: Date.now(),
        data,
      };
      return { body: { signedPayload: await outer.sign(payload) } };
    },
  });
}
