import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type Capture,
  type CaptureRequest,
  errorBodySchema,
  mediaKey,
  type QuestionBox,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
  routes,
  WHOLE_FRAME,
} from '@notebook/domain';

export type ScanOptions = Partial<Omit<CaptureRequest, 'photos'>> & { boxes?: QuestionBox[] };
export type Client = ReturnType<typeof createClient>;

export async function bodyOrRefusal(response: Response): Promise<unknown> {
  const body = await response.json();
  if (response.ok) return body;
  const { code, message } = errorBodySchema.parse(body);
  throw new ApiError(code, message);
}

export function captureRequest(keys: string[], { boxes = [], ...options }: ScanOptions = {}): CaptureRequest {
  const crop = { corners: WHOLE_FRAME, rotation: 0, size: { width: 800, height: 600 } } as const;
  return {
    mode: 'mistake',
    paperId: null,
    fromStoredPages: false,
    language: 'zh',
    createdAt: new Date().toISOString(),
    photos: keys.map((imageKey, index) => ({
      id: randomUUID(),
      imageKey,
      ...crop,
      boxes: index === 0 ? boxes : boxes.map(({ box }) => ({ id: randomUUID(), box })),
    })),
    ...options,
  };
}

export const hasEnded = ({ status }: Capture) => status === 'done' || status === 'failed';

/** Calls the API over HTTP as one user. */
export function createClient(url: string, token: string) {
  async function call<Name extends RouteName>(name: Name, input: RouteInput<Routes[Name]>) {
    const route: Route = routes[name];
    const { params, query, body } = input as Record<string, Record<string, string> | undefined>;
    const path = route.path.replace(/:(\w+)/g, (_, part: string) => params![part]!);
    const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
    return (await bodyOrRefusal(response)) as RouteOutput<Routes[Name]>;
  }

  async function signedUrl(name: 'uploadUrls' | 'downloadUrls', key: string) {
    return url + (await call(name, { body: { keys: [key] } })).urls[0];
  }

  async function upload(key: string, bytes: Uint8Array) {
    await bodyOrRefusal(
      await fetch(await signedUrl('uploadUrls', key), { method: 'PUT', body: new Uint8Array(bytes) }),
    );
    return key;
  }

  /** Null when the server has no such file. */
  async function download(key: string) {
    const response = await fetch(await signedUrl('downloadUrls', key));
    if (!response.ok && response.status !== 404) await bodyOrRefusal(response);
    const bytes = Buffer.from(await response.arrayBuffer());
    return response.ok ? bytes : null;
  }

  async function submit(photos: Uint8Array[], options?: ScanOptions) {
    const id = randomUUID();
    const keys = await Promise.all(photos.map((photo, index) => upload(mediaKey(id, `photo-${index}`), photo)));
    return call('submitCapture', { params: { id }, body: captureRequest(keys, options) });
  }

  /** Follows a capture as a phone does, by waiting for the account to change. */
  async function until({ id }: { id: string }, holds: (capture: Capture) => boolean = hasEnded) {
    for (let after = 0; ;) {
      after = (await call('awaitChange', { query: { after, waitSeconds: 25 } })).revision;
      const capture = await call('capture', { params: { id } });
      if (holds(capture)) return capture;
    }
  }

  return {
    call,
    signedUrl,
    upload,
    download,
    submit,
    until,
    scan: async (photos: Uint8Array[], options?: ScanOptions) => until(await submit(photos, options)),
    usage: async () => (await call('account', {})).usage,
  };
}
