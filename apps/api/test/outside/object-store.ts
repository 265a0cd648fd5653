import dns from 'node:dns';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';

const BUCKET = 'notebook';

export const OSS = {
  host: 'oss.aliyuncs.com.test',
  onPathStyle: 'SecondLevelDomainForbidden',
  refusesConditions: true,
};
export const COS = { host: 'cos.myqcloud.com.test', onPathStyle: 'PathStyleDomainForbidden' };

/** A bucket on loopback that refuses what its vendor does. While it runs, every host name leads to loopback. */
export async function startObjectStore({ host, onPathStyle, refusesConditions = false, isReadOnly = false }) {
  const objects = new Map();

  function answer({ method, url, headers }, body) {
    const refusal = (status, code) => [status, `<Error><Code>${code}</Code><Message>${code}</Message></Error>`];
    const { pathname, searchParams } = new URL(url, 'http://bucket.test');
    const key = pathname.slice(1);
    if (!headers.host.startsWith(`${BUCKET}.`)) return refusal(403, onPathStyle);
    if (headers['content-encoding'] === 'aws-chunked') return refusal(400, 'InvalidArgument');
    if (method === 'PUT') {
      if (refusesConditions && headers['if-none-match']) return refusal(501, 'NotImplemented');
      if (isReadOnly) return refusal(403, 'AccessDenied');
      objects.set(key, body);
      return [200, ''];
    }
    if (method === 'DELETE') {
      objects.delete(key);
      return [204, ''];
    }
    if (key) return objects.has(key) ? [200, objects.get(key)] : refusal(404, 'NoSuchKey');
    const listed = [...objects.keys()].filter((each) => each.startsWith(searchParams.get('prefix')));
    const contents = listed.map((each) => `<Contents><Key>${each}</Key></Contents>`);
    return [200, `<ListBucketResult>${contents.join('')}</ListBucketResult>`];
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (!body) return;
    const [status, content] = answer(request, body);
    response.writeHead(status, { 'content-length': content.length }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { lookup } = dns;
  const names = vi.spyOn(dns, 'lookup').mockImplementation((_name, ...rest) => lookup('127.0.0.1', ...rest));
  const endpoint = `http://${host}:${server.address().port}`;
  return {
    options: { endpoint, region: 'test', bucket: BUCKET, accessKeyId: 'id', secretAccessKey: 'key' },
    async stop() {
      names.mockRestore();
      server.close().closeAllConnections();
    },
  };
}
