import { Subject, type Subscription } from 'rxjs';
import { UNDO_MS, type Undo } from '../services/index.ts';

/** An Undo button that is shown for `UNDO_MS` still works as it fades. */
const MARGIN_MS = 2000;

interface Undoable {
  /** The records that it changed. */
  ids: readonly string[];
  revert(): Promise<boolean>;
  commit?(): Promise<void>;
}

/** While a change can be undone, its records are not sent and no file is removed. */
export class UndoWindows {
  readonly closed = new Subject<void>();
  private readonly timers = new Map<Undoable, ReturnType<typeof setTimeout>>();

  constructor(lifetime: Subscription) {
    lifetime.add(() => {
      for (const timer of this.timers.values()) clearTimeout(timer);
      this.timers.clear();
    });
  }

  heldIds(): Set<string> {
    return new Set([...this.timers.keys()].flatMap(({ ids }) => ids));
  }

  open(change: Undoable): Undo {
    const expire = (): Promise<void> => this.commit(change).catch(console.error);
    this.timers.set(change, setTimeout(expire, UNDO_MS + MARGIN_MS));
    return async () => {
      if (!this.timers.has(change)) return false;
      const reverted = await change.revert();
      this.close(change);
      return reverted;
    };
  }

  async commitAll(): Promise<void> {
    await Promise.all([...this.timers.keys()].map((change) => this.commit(change)));
  }

  private async commit(change: Undoable): Promise<void> {
    await change.commit?.();
    this.close(change);
  }

  private close(change: Undoable): void {
    clearTimeout(this.timers.get(change));
    this.timers.delete(change);
    this.closed.next();
  }
}
