import pLimit from 'p-limit';
import type { RxCollection } from 'rxdb';
import { writeDocuments } from './write-documents.ts';

export interface Entry {
  /** `kind/name`. */
  id: string;
  json: string;
}

type Kind = 'cursor' | 'query' | 'sheet' | 'snapshot' | 'state' | 'upload' | 'version';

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

  /** `undefined` removes them. RxDB only marks a removed entry, so its value is emptied too. */
  setEach(kind: Kind, names: readonly string[], value: unknown): Promise<void> {
    const ids = names.map((name) => `${kind}/${name}`);
    const json = JSON.stringify(value) ?? '';
    return this.inTurn(async () => {
      const previous = await this.collection.storageInstance.findDocumentsById(ids, json !== '');
      const written = json ? [...new Set(ids)] : previous.map(({ id }) => id);
      await writeDocuments(
        this.collection,
        written.map((id) => ({ id, json, _deleted: !json })),
        previous,
      );
    });
  }

  async purgeRemoved(): Promise<void> {
    await this.inTurn(() => this.collection.storageInstance.cleanup(0));
  }

  /** Resolves once the writes asked for so far have ended. */
  settled(): Promise<void> {
    return this.inTurn(() => {});
  }
}
