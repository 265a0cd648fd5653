import { openAppData } from '../../../apps/mobile/src/data/open-app-data.ts';
import type { AppData, DataPorts, Services } from '../../../apps/mobile/src/data/services/index.ts';
import { createDisk, type EngineName } from './engines.ts';
import { lightFetch } from './light-fetch.ts';
import { MemoryDisk, memoryFiles, sharpImages } from './stand-ins.ts';

/** A function holds the reply back while it runs. */
export type Fault = 'lose-request' | 'lose-reply' | 'hang' | (() => Promise<void>) | undefined;

export class DiskError extends Error {}

/** The app's real data layer, on a phone whose network, clock and power a test controls. */
export class Phone {
  readonly disk = new MemoryDisk();
  readonly secrets = new Map<string, string>();
  /** Such as `GET /v1/account`. */
  readonly requests: string[] = [];
  fault: (request: string) => Fault = () => undefined;
  skewMs = 0;
  timeZone = 'Asia/Shanghai';
  /** After this many more writes, none succeeds until the next start, as if the app had been killed. */
  writesLeft = Number.POSITIVE_INFINITY;
  private readonly apiUrl: string;
  private readonly nowMs: () => number;
  private readonly openEngine: ReturnType<typeof createDisk>;
  private online = true;
  private onNetwork: ((online: boolean) => void) | undefined;
  private app: AppData | undefined;

  constructor(apiUrl: string, engine: EngineName, nowMs: () => number) {
    this.apiUrl = apiUrl;
    this.nowMs = nowMs;
    this.openEngine = createDisk(engine);
  }

  get data(): Services {
    return this.app!.services.value;
  }

  /** The keys of the media files on the phone. */
  get keys(): string[] {
    return this.disk.under('notebooks').flatMap((path) => path.split('/media/')[1] ?? []);
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.onNetwork?.(online);
  }

  async start(writesLeft = Number.POSITIVE_INFINITY): Promise<void> {
    this.writesLeft = writesLeft;
    this.app = await openAppData(this.ports());
  }

  async stop(): Promise<void> {
    await this.app?.close();
    this.app = undefined;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  private fetch = async (url: string, init: RequestInit): Promise<Response> => {
    const request = `${init.method} ${new URL(url).pathname}`;
    const fault = this.online && this.writesLeft >= 0 ? this.fault(request) : 'lose-request';
    if (fault === 'lose-request') throw new TypeError('Network request failed');
    if (fault === 'hang') return new Promise(() => {});
    this.requests.push(request);
    const response = await lightFetch(url, init);
    if (typeof fault === 'function') await fault();
    if (fault !== 'lose-reply') return response;
    await response.arrayBuffer();
    throw new TypeError('Network request failed');
  };

  private beforeWrite = (): void => {
    if (--this.writesLeft < 0) throw new DiskError('The disk cannot be written');
  };

  private ports(): DataPorts {
    const { secrets, beforeWrite } = this;
    return {
      apiUrl: this.apiUrl,
      fetch: this.fetch,
      database: this.openEngine((sql) => /^(COMMIT|DROP)/.test(sql) && beforeWrite()),
      files: memoryFiles(this.disk, this.fetch, beforeWrite),
      images: sharpImages(this.disk),
      device: { nowMs: () => this.nowMs() + this.skewMs, timeZone: () => this.timeZone },
      network: {
        watch: (onChange) => {
          this.onNetwork = onChange;
          onChange(this.online);
          return () => {
            this.onNetwork = undefined;
          };
        },
      },
      secrets: {
        get: async (name) => secrets.get(name) ?? null,
        async set(name, value) {
          beforeWrite();
          secrets.set(name, value);
        },
        async remove(name) {
          beforeWrite();
          secrets.delete(name);
        },
      },
    };
  }
}
