import { ApiError, errorBodySchema, type Route, routes } from '@notebook/domain';
import type { Subscription } from 'rxjs';
import { type Api, type CallOptions, type DataPorts, UnreachableError } from '../services/index.ts';
import { parseJson } from '../support/parse-json.ts';

const TIMEOUT_MS = 20_000;

export interface Credentials {
  token(): string | null;
  /** The API no longer takes this token. */
  onRefused(token: string): void;
}

interface Call extends CallOptions {
  params?: Record<string, string | number>;
  query?: Record<string, string | number>;
  body?: unknown;
}

function addressOf({ path }: Route, { params = {}, query = {} }: Call): string {
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

/** Only the API's own error body is a refusal. Anything else came from something in between. */
export function errorOfReply(status: number, body: string): ApiError | UnreachableError {
  const refusal = errorBodySchema.safeParse(parseJson(body)).data;
  return refusal
    ? new ApiError(refusal.code, refusal.message, refusal.retryAfterSeconds)
    : new UnreachableError(`A reply with status ${status} did not come from the API`);
}

export function isRefusal(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Replies are not parsed against the contract again, so an older app keeps, and sends back, fields added later. */
export function createApi(
  { apiUrl, fetch }: Pick<DataPorts, 'apiUrl' | 'fetch'>,
  credentials: Credentials,
  lifetime: Subscription,
): Api {
  async function exchange(route: Route, call: Call, token: string | null): Promise<{ status: number; body: string }> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, call.timeoutMs ?? TIMEOUT_MS);
    if (call.signal?.aborted) abort();
    call.signal?.addEventListener('abort', abort);
    lifetime.add(abort);
    try {
      const response = await fetch(apiUrl + addressOf(route, call), {
        method: route.method,
        headers: {
          ...(token ? { authorization: `Bearer ${token}` } : {}),
          ...(route.body ? { 'content-type': 'application/json' } : {}),
        },
        body: route.body ? JSON.stringify(call.body) : undefined,
        signal: controller.signal,
      });
      return { status: response.status, body: await response.text() };
    } catch (cause) {
      throw new UnreachableError(`No answer to ${route.method} ${route.path}`, { cause });
    } finally {
      clearTimeout(timer);
      call.signal?.removeEventListener('abort', abort);
      lifetime.remove(abort);
    }
  }

  async function send(route: Route, call: Call): Promise<unknown> {
    if (lifetime.closed) throw new UnreachableError('The notebook is closed');
    const token = credentials.token();
    const { status, body } = await exchange(route, call, token);
    const reply = status < 300 ? parseJson(body) : undefined;
    if (reply !== undefined) return reply;
    const error = errorOfReply(status, body);
    if (token && isRefusal(error, 'signed-out')) credentials.onRefused(token);
    throw error;
  }

  const methods = Object.entries(routes).map(([name, route]) => [name, (call: Call = {}) => send(route, call)]);
  return Object.fromEntries(methods) as Api;
}
