import { createHash, createHmac, randomUUID } from 'node:crypto';
import { localServer } from './local-server.ts';

const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const hmac = (key, text) => createHmac('sha256', key).update(text).digest();

/** Tencent Cloud's TC3-HMAC-SHA256. */
function isSigned({ headers, body }, { secretId, secretKey }) {
  const [, id, scope, signature] = headers.authorization.match(/Credential=(\w+)\/(\S+), .*Signature=(\w+)/);
  const signedHeaders = `content-type:${headers['content-type']}\nhost:${headers.host.split(':')[0]}\n`;
  const canonical = ['POST', '/', '', signedHeaders, 'content-type;host', sha256(body)].join('\n');
  const toSign = ['TC3-HMAC-SHA256', headers['x-tc-timestamp'], scope, sha256(canonical)].join('\n');
  const key = scope.split('/').reduce((parent, part) => hmac(parent, part), `TC3${secretKey}`);
  return id === secretId && signature === hmac(key, toSign).toString('hex');
}

export async function startTencent() {
  const options = {
    secretId: 'AKIDlocal',
    secretKey: randomUUID(),
    region: 'ap-guangzhou',
    appId: '1400000001',
    signName: '错题本',
    templateId: '1001',
    abroadTemplateId: '2002',
  };
  const reply = (fields) => [200, { Response: { ...fields, RequestId: randomUUID() } }];
  const refuse = (Code) => reply({ Error: { Code, Message: Code } });

  const service = await localServer((request) => {
    if (!isSigned(request, options)) return refuse('AuthFailure.SignatureFailure');
    if (request.headers['x-tc-action'] !== 'SendSms') return refuse('InvalidAction');
    if (request.headers['x-tc-version'] !== '2021-01-11') return refuse('NoSuchVersion');
    const message = JSON.parse(request.body);
    if (service.outcome === 'Ok') service.sent.push(message);
    return reply({ SendStatusSet: [{ PhoneNumber: message.PhoneNumberSet[0], Code: service.outcome, Message: '' }] });
  });
  return Object.assign(service, { options, sent: [], outcome: 'Ok' });
}
