import { Semaphore } from 'async-mutex';

/** A semaphore for each key, kept only while it is in use. */
export class Turns {
  private readonly capacity: number;
  private readonly lines = new Map<string, { semaphore: Semaphore; length: number }>();

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  /** How many hold a turn or wait for one. */
  length(key: string): number {
    return this.lines.get(key)?.length ?? 0;
  }

  /** Resolves, in the order of asking, to the function that ends the turn. Call that exactly once. */
  async take(key: string, weight = 1): Promise<() => void> {
    const line = this.lines.get(key) ?? { semaphore: new Semaphore(this.capacity), length: 0 };
    this.lines.set(key, line);
    line.length += 1;
    const [, release] = await line.semaphore.acquire(weight);
    return () => {
      release();
      if (--line.length === 0) this.lines.delete(key);
    };
  }
}
