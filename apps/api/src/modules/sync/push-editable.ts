import { isDeepStrictEqual } from 'node:util';
import { type Day, type EditableRecord, mediaKeysOf, type RecordRules } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { freeRoom, hasPremium } from '../limits/room.ts';
import { discardDeleted } from '../media/deleted-files.ts';
import { discardUnused, distinctKeys, type FileUser, keepLonger, missingKeys, setUses } from '../media/uses.ts';
import type { Batch, PushResult, Refusal } from './batch.ts';
import { merge, type Version } from './last-write-wins.ts';

export interface EditableCollection<Document extends EditableRecord> {
  kind: 'question' | 'paper';
  rules: RecordRules<Document>;
  /** What counts when two versions are compared, if not all. */
  editedPart?(document: Document): object;
  /** Brings days from a phone's clock into range. */
  clampDays?(document: Document, today: Day): Document;
  /** Two versions that are each within bounds may not be once merged. */
  isTooLarge?(merged: Document): boolean;
  load(account: AccountWrite, ids: string[]): Promise<Version<Document>[]>;
  /** `before` holds those that were stored already, as they were. */
  save(account: AccountWrite, versions: Version<Document>[], before: ReadonlyMap<string, Document>): Promise<void>;
  /** Deletes the captures that are needed no more, once a whole batch is stored. `before` is what it was merged into. */
  freeCaptures(account: AccountWrite, jobs: Jobs, deleted: Document[], before: Document[]): Promise<void>;
}

export async function pushEditable<Document extends EditableRecord>(
  account: AccountWrite,
  jobs: Jobs,
  collection: EditableCollection<Document>,
  batch: Batch<Document>,
  { ignoreLimit = false } = {},
): Promise<PushResult<Document>> {
  const { kind, rules, editedPart = (document) => document } = collection;
  const differ = (a: Document, b: Document): boolean => !isDeepStrictEqual(editedPart(a), editedPart(b));
  const fileUsers = (documents: Document[]): FileUser[] =>
    documents.map((document) => ({ id: document.id, keys: document.deleted ? [] : mediaKeysOf(document) }));

  const ids = batch.documents.map(({ id }) => id);
  const versions = new Map((await collection.load(account, ids)).map((version) => [version.document.id, version]));
  const before = new Map([...versions].map(([id, { document }]) => [id, document]));
  const changesFiles = (document: Document): boolean =>
    document.deleted || !isDeepStrictEqual(mediaKeysOf(document), mediaKeysOf(before.get(document.id) ?? {}));
  const written = new Map<string, Version<Document>>();
  const overLimit: Document[] = [];
  const tooLarge: Refusal[] = [];
  let room: number | undefined;

  // Deletions go first, to make room for the rest.
  for (const deleting of [true, false]) {
    written.clear();
    for (const pushed of batch.documents.filter(({ deleted }) => deleted === deleting)) {
      if (!deleting && !ignoreLimit && !versions.has(pushed.id)) {
        room ??= (await hasPremium(account)) ? Number.POSITIVE_INFINITY : await freeRoom(account, `${kind}s`);
        if (room-- <= 0) {
          overLimit.push(pushed);
          continue;
        }
      }
      const stored = versions.get(pushed.id);
      const stamped = batch.stamped ? pushed : rules.fromWhole(pushed, stored?.document);
      const version = merge(rules, stored, collection.clampDays?.(stamped, account.today) ?? stamped, account.nowMs);
      if (stored && !differ(stored.document, version.document)) continue;
      if (collection.isTooLarge?.(version.document)) {
        tooLarge.push({ id: pushed.id, code: 'too-large' });
        continue;
      }
      versions.set(pushed.id, version);
      written.set(pushed.id, version);
    }
    if (written.size === 0) continue;
    const documents = [...written.values()].map(({ document }) => document);
    const freed = await setUses(account, kind, fileUsers(documents.filter(changesFiles)));
    await collection.save(account, [...written.values()], before);
    // A stale phone's edit may yet bring back an image that this edit dropped. A PDF can be made again.
    const pdfs = freed.filter((key) => key.endsWith('.pdf'));
    if (deleting) await discardDeleted(account, jobs, freed);
    else await discardUnused(account, jobs, pdfs);
  }
  const deleted = batch.documents.filter((pushed) => pushed.deleted);
  await collection.freeCaptures(account, jobs, deleted, [...before.values()]);
  await keepLonger(account, distinctKeys(fileUsers(overLimit)));

  return {
    conflicts: batch.documents.flatMap((pushed) => {
      const held = versions.get(pushed.id)?.document;
      return held && !pushed.deleted && differ(held, pushed) ? [held] : [];
    }),
    refused: [...batch.refused, ...tooLarge, ...overLimit.map(({ id }) => ({ id, code: `limit-${kind}s` as const }))],
    missingKeys: await missingKeys(
      account,
      distinctKeys(fileUsers([...versions.values()].map(({ document }) => document))),
    ),
  };
}
