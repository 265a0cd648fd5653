import {
  RESTORE_REVISION_STEP,
  type RouteOutput,
  type Routes,
  SYNCED_COLLECTIONS,
  type SyncedCollection,
} from '@notebook/domain';
import pLimit from 'p-limit';
import { Subject } from 'rxjs';
import type { Store } from '../store/store.ts';

type Report = RouteOutput<Routes['awaitChange']>;

/** Which collections the server has changed since this phone last pulled them. */
export class News {
  /** Emits when there is more to pull, and when some has been pulled. */
  readonly changed = new Subject<'more' | 'less'>();
  private readonly store: Store;
  private readonly offerAgain: () => Promise<void>;
  private readonly inTurn = pLimit(1);
  /** For each collection, the revision at which it was last reported. */
  private readonly unpulled = new Map<SyncedCollection, number>();
  private heardRevision: number | undefined;
  private pulledRevision: number | undefined;

  private constructor(store: Store, offerAgain: () => Promise<void>, pulledRevision: number | undefined) {
    this.offerAgain = offerAgain;
    this.store = store;
    this.heardRevision = pulledRevision;
    this.pulledRevision = pulledRevision;
  }

  /** `offerAgain` is run when the server turns out to have lost data. */
  static async open(store: Store, offerAgain: () => Promise<void>): Promise<News> {
    return new News(store, offerAgain, await store.entries.get('cursor', 'account'));
  }

  get revision(): number {
    return this.heardRevision ?? 0;
  }

  /** The revision up to which all has been pulled, or 0 while there is more. */
  get pulledThrough(): number {
    return this.unpulled.size > 0 ? 0 : this.revision;
  }

  /** The account's questions and papers have never all been here. */
  get firstSync(): boolean {
    if (this.pulledRevision !== undefined) return false;
    return this.heardRevision === undefined || this.has('questions', 'papers');
  }

  has(...collections: SyncedCollection[]): boolean {
    return collections.some((collection) => this.unpulled.has(collection));
  }

  /** For a change that shows before the server has reported it. */
  expect(collection: SyncedCollection): void {
    this.unpulled.set(collection, this.revision);
  }

  hear({ revision, changed }: Report): Promise<void> {
    return this.inTurn(async () => {
      const step = revision - (this.heardRevision ?? revision - 1);
      if (step <= 0) return;
      if (step >= RESTORE_REVISION_STEP) await this.offerAgain();
      for (const collection of changed) this.unpulled.set(collection, revision);
      this.heardRevision = revision;
      this.changed.next('more');
      await this.saveIfAllPulled();
    });
  }

  /** For a notebook that passes to another account, whose revisions are its own. */
  startOver(): Promise<void> {
    return this.inTurn(async () => {
      await this.offerAgain();
      await this.store.entries.setEach('cursor', ['account', ...SYNCED_COLLECTIONS], undefined);
      this.unpulled.clear();
      this.heardRevision = undefined;
      this.pulledRevision = undefined;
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
