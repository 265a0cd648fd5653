import { RESTORE_REVISION_STEP, type RouteOutput, type Routes, type SyncedCollection } from '@notebook/domain';
import pLimit from 'p-limit';
import { Subject } from 'rxjs';
import type { Store } from '../store/store.ts';
import { idsOf } from '../store/table.ts';

type Report = RouteOutput<Routes['awaitChange']>;

/** Pushing is safe to repeat, and its replies name the files that the server lacks. */
async function offerEverythingAgain({ questions, papers, captures }: Store): Promise<void> {
  await questions.update(questions.summaries.keys(), (row) => ({
    ...row,
    unsent: true,
    unsentAttemptIds: idsOf(row.attempts),
  }));
  await papers.update(papers.summaries.keys(), (row) => ({ ...row, unsent: true }));
  const unfinished = captures.where(({ onServer, status }) => onServer && status !== 'done');
  await captures.update(idsOf(unfinished), (row) =>
    row.server ? { ...row, queued: row.server, server: null, errand: 'submit' } : row,
  );
}

/** Which collections the server has changed since this phone last pulled them. */
export class News {
  /** Emits when there is more to pull, and when some has been pulled. */
  readonly changed = new Subject<'more' | 'less'>();
  private readonly store: Store;
  private readonly inTurn = pLimit(1);
  /** For each collection, the revision at which it was last reported. */
  private readonly unpulled = new Map<SyncedCollection, number>();
  private heardRevision: number | undefined;
  private pulledRevision: number | undefined;

  private constructor(store: Store, pulledRevision: number | undefined) {
    this.store = store;
    this.heardRevision = pulledRevision;
    this.pulledRevision = pulledRevision;
  }

  static async open(store: Store): Promise<News> {
    return new News(store, await store.entries.get('cursor', 'account'));
  }

  get revision(): number {
    return this.heardRevision ?? 0;
  }

  /** The account's questions and papers have never all been here. */
  get firstSync(): boolean {
    if (this.pulledRevision !== undefined) return false;
    return this.heardRevision === undefined || this.has('questions', 'papers');
  }

  has(...collections: SyncedCollection[]): boolean {
    return collections.some((collection) => this.unpulled.has(collection));
  }

  hear({ revision, changed }: Report): Promise<void> {
    return this.inTurn(async () => {
      const step = revision - (this.heardRevision ?? revision - 1);
      if (step <= 0) return;
      if (step >= RESTORE_REVISION_STEP) await offerEverythingAgain(this.store);
      for (const collection of changed) this.unpulled.set(collection, revision);
      this.heardRevision = revision;
      this.changed.next('more');
      await this.saveIfAllPulled();
    });
  }

  /** Runs `pull` if any of the collections has news. News that comes meanwhile stays for the next time. */
  async take(collections: SyncedCollection[], pull: () => Promise<void>): Promise<void> {
    if (!this.has(...collections)) return;
    const revision = this.revision;
    await pull();
    for (const collection of collections) {
      if (this.unpulled.get(collection)! <= revision) this.unpulled.delete(collection);
    }
    this.changed.next('less');
    await this.saveIfAllPulled();
  }

  private async saveIfAllPulled(): Promise<void> {
    if (this.unpulled.size > 0) return;
    this.pulledRevision = this.heardRevision;
    await this.store.entries.set('cursor', 'account', this.pulledRevision);
  }
}
