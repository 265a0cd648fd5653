import {
  ApiError,
  type Capture,
  costsScan,
  FREE_LIMITS,
  type Limit,
  type MediaKey,
  mediaKeysOf,
} from '@notebook/domain';
import pLimit from 'p-limit';
import { deepEqual } from 'rxdb';
import { Subject, Subscription } from 'rxjs';
import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';
import { offerFile } from '../media/uploads.ts';
import type { CachedAccount } from '../session/account.ts';
import { isRefusal } from '../session/api-client.ts';
import { withSavedWholePages } from '../store/capture-drafts.ts';
import { type CaptureRow, type CaptureSummary, requestOf, withServerCapture } from '../store/capture-row.ts';
import { Chore } from '../support/chore.ts';
import { hasUnsentRecords, holdsItsPlace, piecesToRead, savedOrJoinedIn } from './settle.ts';

export interface Progress {
  uploaded: Set<MediaKey>;
  /** Its last try failed. */
  retrying: boolean;
}

/** Runs each capture's errand on its own, with its own back-off, so that one that keeps failing holds up no other. */
export class CaptureQueue {
  readonly progressed = new Subject<void>();
  private readonly context: Context;
  private readonly media: Media;
  private readonly account: CachedAccount;
  private readonly sendRecords: () => Promise<void>;
  /** After a restore, every delete is owed again at once. */
  private readonly deleteInTurn = pLimit(2);
  private readonly errands = new Map<string, Progress & { chore: Chore }>();

  constructor(context: Context, media: Media, account: CachedAccount, sendRecords: () => Promise<void>) {
    this.context = context;
    this.media = media;
    this.account = account;
    this.sendRecords = sendRecords;
    context.store.captures.changes.subscribe((changes) => {
      for (const { before, after } of changes) {
        if (after.errand !== before?.errand || after.filed !== before.filed) void this.run(after.id);
      }
    });
  }

  progressOf(id: string): Progress | undefined {
    return this.errands.get(id);
  }

  async runAll(among: (capture: CaptureSummary) => unknown = () => true): Promise<void> {
    const waiting = this.context.store.captures.where((capture) => capture.errand && among(capture));
    await Promise.all(waiting.map(({ id }) => this.run(id)));
  }

  async ended(): Promise<void> {
    await Promise.all([...this.errands.values()].map(({ chore }) => chore.ended()));
  }

  async run(id: string): Promise<void> {
    if (!this.isDue(id)) return;
    if (!this.errands.has(id)) {
      const lifetime = new Subscription(() => this.errands.delete(id));
      this.context.lifetime.add(lifetime);
      const chore = new Chore(lifetime, async () => {
        if (this.isDue(id)) await this.attempt(id, this.errands.get(id)!);
        if (!this.context.store.captures.summaries.get(id)?.errand) lifetime.unsubscribe();
      });
      this.errands.set(id, { uploaded: new Set(), retrying: false, chore });
    }
    await this.errands.get(id)!.chore.run();
  }

  private isDue(id: string): boolean {
    const capture = this.context.store.captures.summaries.get(id);
    if (!capture?.errand || !capture.filed || this.context.link.value !== 'connected') return false;
    const { refusal } = capture;
    return !refusal || this.account.roomOnServer(refusal) > 0 || holdsItsPlace(this.context.store, capture);
  }

  private async attempt(id: string, progress: Progress): Promise<void> {
    try {
      const row = (await this.context.store.captures.row(id))!;
      if (row.errand === 'delete') await this.delete(row);
      else await this.send(row, progress).catch((error) => this.recordRefusal(row, error));
      progress.retrying = false;
    } catch (error) {
      progress.retrying = true;
      throw error;
    } finally {
      this.progressed.next();
    }
  }

  /** Changes the row, unless it has been given another errand meanwhile. */
  private amend({ id, errand }: CaptureRow, change: Partial<CaptureRow>): Promise<void> {
    return this.context.store.captures.update([id], (row) => (row.errand === errand ? { ...row, ...change } : row));
  }

  private async delete(row: CaptureRow): Promise<void> {
    await this.deleteInTurn(() => this.context.api.deleteCapture({ params: { id: row.id } })).catch((error) => {
      if (!isRefusal(error, 'not-found')) throw error;
    });
    await this.amend(row, { errand: null });
    void this.account.refresh();
  }

  private async send(row: CaptureRow, progress: Progress): Promise<void> {
    const { store } = this.context;
    // Stored pages, and the photos of a capture that was refused over a limit, should be on the server already.
    if (!requestOf(row)!.fromStoredPages && !row.refusal) await this.uploadPhotos(row, progress);
    // The reading frees these on this phone, while another may have made a question of one that it has not fetched.
    for (const key of new Set(mediaKeysOf(await piecesToRead(store, row.id)))) await offerFile(this.media, key);
    if (hasUnsentRecords(store, store.captures.summaries.get(row.id)!)) await this.sendRecords();
    if (store.captures.summaries.get(row.id)?.errand !== row.errand) return;
    const capture = await this.call(row).catch(async (error) => {
      if (!isRefusal(error, 'photo-missing')) throw error;
      progress.uploaded.clear();
      await this.uploadPhotos(row, progress);
      return this.call(row);
    });
    await store.captures.update([row.id], (now) => {
      const sent = now.errand === row.errand ? { ...now, errand: null, refusal: null } : now;
      // A pull that overtook the reply knows better.
      return deepEqual(now.server, row.server) ? withServerCapture(sent, capture) : sent;
    });
    if (capture.status !== 'failed' && costsScan(capture)) this.account.countScan();
  }

  private call({ id, queued }: CaptureRow): Promise<Capture> {
    const { api, store } = this.context;
    return queued
      ? api.submitCapture({ params: { id }, body: withSavedWholePages(queued, savedOrJoinedIn(store)) })
      : api.retryCapture({ params: { id } });
  }

  /** A photo that the API turns down is submitted all the same: the capture then fails with the exact reason. */
  private async uploadPhotos(row: CaptureRow, { uploaded }: Progress): Promise<void> {
    for (const { id, imageKey } of requestOf(row)!.photos) {
      if (this.context.store.captures.summaries.get(row.id)?.errand !== row.errand) return;
      const done = uploaded.has(imageKey) || row.server?.pages.some((page) => page.id === id);
      if (!done) await offerFile(this.media, imageKey);
      uploaded.add(imageKey);
      this.progressed.next();
    }
  }

  private async holdsPhotos(row: CaptureRow): Promise<boolean> {
    return (await Promise.all(requestOf(row)!.photos.map(({ imageKey }) => this.media.locate(imageKey)))).every(
      Boolean,
    );
  }

  /** Throws again what trying later may mend. */
  private async recordRefusal(row: CaptureRow, error: unknown): Promise<void> {
    const limits = Object.keys(FREE_LIMITS) as Limit[];
    const limit = limits.find((each) => error instanceof ApiError && error.code === `limit-${each}`);
    if (limit) {
      await this.amend(row, { refusal: limit });
      if (row.refusal !== limit) await this.account.refresh();
    } else if (isRefusal(error, 'photo-missing') && (await this.holdsPhotos(row))) {
      // The server has lost an upload since it answered, as in a restore.
      throw error;
    } else if (isRefusal(error, 'photo-missing', 'invalid-request', 'too-large', 'not-found')) {
      const failure = error.code === 'photo-missing' ? error.code : 'processing-error';
      await this.amend(row, { errand: null, refusal: null, failure });
    } else {
      throw error;
    }
  }
}
