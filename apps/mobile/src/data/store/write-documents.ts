import { getDefaultRevision, getDefaultRxDocumentMeta, type RxCollection, type RxDocumentData } from 'rxdb';

/** One transaction, where `bulkUpsert` would use several. RxDB fills in the revision and the write time. */
export async function writeDocuments<Doc extends { id: string }>(
  { storageInstance }: RxCollection<Doc>,
  documents: readonly (Doc & { _deleted?: boolean })[],
  previous: Iterable<RxDocumentData<Doc>>,
): Promise<void> {
  if (documents.length === 0) return;
  const stored = new Map([...previous].map((document) => [document.id, document]));
  const writes = documents.map((document) => ({
    previous: stored.get(document.id),
    document: {
      _deleted: false,
      ...document,
      _attachments: {},
      _rev: getDefaultRevision(),
      _meta: getDefaultRxDocumentMeta(),
    },
  }));
  const [refusal] = (await storageInstance.bulkWrite(writes, 'write')).error;
  if (refusal) throw new Error(`The database refused ${refusal.documentId} with status ${refusal.status}`);
}
