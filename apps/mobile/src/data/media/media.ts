import type { MediaKey } from '@notebook/domain';
import pLimit from 'p-limit';
import { distinctUntilChanged, firstValueFrom, from, merge, Observable, retry, throwError, timeout, timer } from 'rxjs';
import { type Context, notebookFolder } from '../context.ts';
import { type MediaService, type MediaState, MediaUnavailableError, UnreachableError } from '../services/index.ts';
import { errorOfReply } from '../session/api-client.ts';
import { backoffMs } from '../support/chore.ts';

const TRANSFERS_AT_ONCE = 3;

/** A transfer that has stalled gives its place up. A PDF may be a hundred times a photo's size. */
const KINDS = {
  jpg: { mimeType: 'image/jpeg', timeoutMs: 120_000 },
  pdf: { mimeType: 'application/pdf', timeoutMs: 900_000 },
};

const kindOf = (key: MediaKey) => KINDS[key.endsWith('.pdf') ? 'pdf' : 'jpg'];

export function folderOf(key: MediaKey): string {
  return key.slice(0, key.indexOf('/'));
}

function transfer<Reply>(key: MediaKey, running: Promise<Reply>): Promise<Reply> {
  const limited = timeout<Reply, Observable<never>>({
    first: kindOf(key).timeoutMs,
    with: () => throwError(() => new Error('Timed out')),
  });
  return firstValueFrom(from(running).pipe(limited)).catch((cause) => {
    throw new UnreachableError(`The transfer of ${key} was cut short`, { cause });
  });
}

/** A notebook's files by key, on the phone and on the server. */
export class Media implements MediaService {
  readonly folder: string;
  /** Handed to a screen, and so not removed before the next start unless a record takes them over. */
  readonly lent = new Set<MediaKey>();
  /** Files are added, and unused ones removed, in turn: none is removed between its copy and its record's write. */
  readonly whileAdding = pLimit(1);
  private readonly context: Context;
  private readonly uris = new Map<MediaKey, string>();
  private readonly downloads = new Map<MediaKey, Promise<void>>();
  private readonly downloadInTurn = pLimit(TRANSFERS_AT_ONCE);
  private readonly uploadInTurn = pLimit(TRANSFERS_AT_ONCE);

  constructor(context: Context) {
    this.context = context;
    this.folder = `${notebookFolder(context.notebookId)}/media`;
  }

  pathOf(key: MediaKey): string {
    return `${this.folder}/${key}`;
  }

  /** The keys on the phone: all, or those of one folder. */
  async list(folder?: string): Promise<MediaKey[]> {
    const files = await this.context.ports.files.list(folder ? this.pathOf(folder) : this.folder);
    return files.map(({ path }) => path.slice(this.folder.length + 1));
  }

  async locate(key: MediaKey): Promise<string | null> {
    const uri = this.uris.get(key) ?? (await this.context.ports.files.locate(this.pathOf(key)));
    if (uri) this.uris.set(key, uri);
    return uri;
  }

  /** Call it inside `whileAdding`, and write the record there too. */
  async add(uri: string, key: MediaKey): Promise<void> {
    await this.context.ports.files.keep(uri, this.pathOf(key));
    this.uris.delete(key);
  }

  keep = (uri: string, key: MediaKey): Promise<void> => {
    this.lent.add(key);
    return this.add(uri, key);
  };

  async remove(key: MediaKey): Promise<void> {
    await this.context.ports.files.remove(this.pathOf(key));
    this.uris.delete(key);
  }

  uri = (key: MediaKey): Promise<string> => this.obtain(key, () => true);

  dataUri = async (key: MediaKey): Promise<string> => {
    await this.uri(key);
    return `data:${kindOf(key).mimeType};base64,${await this.context.ports.files.readBase64(this.pathOf(key))}`;
  };

  known = (key: MediaKey): string | undefined => this.uris.get(key);

  observe(key: MediaKey): Observable<MediaState> {
    return new Observable<MediaState>((subscriber) => {
      const show = (uri: string): void => subscriber.next({ status: 'ready', uri });
      this.obtain(key, () => !subscriber.closed).then(show, (error) => {
        subscriber.next({ status: 'unavailable', uri: null });
        subscriber.error(error);
      });
    }).pipe(
      retry({ delay: (_, failures) => merge(timer(backoffMs(failures)), this.context.reconnected) }),
      distinctUntilChanged((a, b) => a.uri === b.uri),
    );
  }

  /** A row that has scrolled away before its turn comes is no longer `wanted`, and is not fetched. */
  private async obtain(key: MediaKey, wanted: () => boolean): Promise<string> {
    let cause: unknown;
    if (!(await this.locate(key)) && this.context.link.value === 'connected') {
      cause = await this.downloadInTurn(() => (wanted() ? this.download(key) : undefined)).catch((error) => error);
    }
    const uri = await this.locate(key);
    if (!uri) throw new MediaUnavailableError(`${key} is not on this phone and cannot be fetched`, { cause });
    return uri;
  }

  /** `signedUrl` saves a request. If it has expired, a fresh one is asked for. */
  download(key: MediaKey, signedUrl?: string): Promise<void> {
    const running = this.downloads.get(key) ?? this.fetchFile(key, signedUrl).finally(() => this.downloads.delete(key));
    this.downloads.set(key, running);
    return running;
  }

  private async fetchFile(key: MediaKey, signedUrl?: string): Promise<void> {
    const { api, ports, lifetime } = this.context;
    if (await ports.files.locate(this.pathOf(key))) return;
    const url = signedUrl ?? (await api.downloadUrls({ body: { keys: [key] } })).urls[0];
    const { status } = await transfer(key, ports.files.download(ports.apiUrl + url, this.pathOf(key)));
    // A download cannot be stopped, and must not outlast a wipe.
    if (lifetime.closed) return this.remove(key);
    if (status === 403 && signedUrl) return this.fetchFile(key);
    if (status !== 200) throw new MediaUnavailableError(`Downloading ${key} gave status ${status}`);
  }

  upload = (key: MediaKey): Promise<void> =>
    this.uploadInTurn(async () => {
      const { api, ports } = this.context;
      const { urls } = await api.uploadUrls({ body: { keys: [key] } });
      const sending = ports.files.upload(this.pathOf(key), ports.apiUrl + urls[0], kindOf(key).mimeType);
      const { status, body } = await transfer(key, sending);
      if (status >= 300) throw errorOfReply(status, body);
    });
}
