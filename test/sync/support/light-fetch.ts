import { once } from 'node:events';
import { request } from 'node:http';

/** As much of `fetch` as the data layer uses. Node's own takes an eighth of a sync test's time. */
export async function lightFetch(url: string, { body, ...options }: RequestInit): Promise<Response> {
  const sent = request(url, options).end(body);
  // An abort during the reply also fails the reading of it.
  sent.on('error', () => {});
  const [reply] = await once(sent, 'response');
  const chunks: Buffer[] = [];
  for await (const chunk of reply) chunks.push(chunk);
  const bytes = Buffer.concat(chunks);
  return { status: reply.statusCode, text: async () => bytes.toString(), arrayBuffer: async () => bytes };
}
