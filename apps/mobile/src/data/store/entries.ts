import { DAY_MS } from '@notebook/domain';
import pLimit from 'p-limit';
import type { RxCollection, RxStorageWriteError } from 'rxdb';

export interface Entry {
  /** `kind/name`. */
  id: string;
  json: string;
}

type Kind = 'cursor' | 'query' | 'sheet' | 'snapshot' | 'state' | 'upload' | 'version';

export function throwIfRefused<Doc>({ error: [refusal] }: { error: RxStorageWriteError<Doc>[] }): void {
  if (refusal) throw new Error(`The database refused ${refusal.documentId} with status ${refusal.status}`);
}

/** JSON values that stay on this phone, by kind and name. Writes land in the order asked. */
export class Entries {
  private readonly collection: RxCollection<Entry>;
  private readonly inTurn = pLimit(1);

  constructor(collection: RxCollection<Entry>) {
    this.collection = collection;
  }

  async get<Value>(kind: Kind, name: string): Promise<Value | undefined> {
    // Past the query cache, which would keep a snapshot's megabytes of text alive.
    const [entry] = await this.collection.storageInstance.findDocumentsById([`${kind}/${name}`], false);
    return entry && JSON.parse(entry.json);
  }

  async all<Value>(kind: Kind): Promise<Map<string, Value>> {
    // `0` is the character after `/`.
    const entries = await this.collection.find({ selector: { id: { $gte: `${kind}/`, $lt: `${kind}0` } } }).exec();
    return new Map(entries.map(({ id, json }) => [id.slice(kind.length + 1), JSON.parse(json)]));
  }

  set(kind: Kind, name: string, value: unknown): Promise<void> {
    return this.setEach(kind, [name], value);
  }

  /** `undefined` removes them. */
  setEach(kind: Kind, names: readonly string[], value: unknown): Promise<void> {
    const ids = names.map((name) => `${kind}/${name}`);
    const json = JSON.stringify(value);
    return this.inTurn(async () => {
      if (value === undefined) throwIfRefused(await this.collection.bulkRemove(ids));
      else throwIfRefused(await this.collection.bulkUpsert(ids.map((id) => ({ id, json }))));
    });
  }

  /** RxDB only marks a removed entry. */
  async purgeRemoved(): Promise<void> {
    await this.collection.storageInstance.cleanup(DAY_MS);
  }

  /** Resolves once the writes asked for so far have ended. */
  settled(): Promise<void> {
    return this.inTurn(() => {});
  }
}
