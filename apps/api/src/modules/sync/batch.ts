import type { ErrorCode, MediaKey } from '@notebook/domain';
import { z } from 'zod';

export interface Refusal {
  id: string;
  code: ErrorCode;
}

export interface PushResult<Document> {
  conflicts: Document[];
  refused: Refusal[];
  missingKeys: MediaKey[];
}

export interface Batch<Document> {
  documents: Document[];
  stamped: boolean;
  refused: Refusal[];
}

export interface PushBody {
  documents: { id: string }[];
  stamped?: boolean;
}

/**
 * Sorts pushed documents into valid and refused. The compiled check stops at the first fault,
 * whereas parsing would describe each of a million bad brush points.
 */
export function batchReader<Document>(schema: z.ZodType<Document>): (body: PushBody) => Batch<Document> {
  const compiled = z.compile(schema);
  return ({ documents: pushed, stamped = false }) => {
    const batch: Batch<Document> = { documents: [], stamped, refused: [] };
    for (const document of pushed) {
      const { id } = document;
      if (z.validate(compiled, document)) batch.documents.push(compiled.parse(document));
      else batch.refused.push({ id, code: 'invalid-request' });
    }
    return batch;
  };
}
