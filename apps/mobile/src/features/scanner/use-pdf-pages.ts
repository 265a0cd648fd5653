import { ApiError, type DocumentFailure, documentKey, type ImportedDocument } from '@notebook/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { newId, useData } from '../../data/index.ts';

const POLL_MS = 700;
const PASSING = { meta: { keep: false }, gcTime: 0, networkMode: 'always' } as const;

export type PdfFailure = DocumentFailure | 'too-large';

interface PdfPages {
  /** Undefined while the PDF is being sent. */
  document: ImportedDocument | undefined;
  failure: PdfFailure | null;
  /** What trying again may mend. */
  error: unknown;
  retry(): Promise<unknown>;
}

function refusalOf(error: unknown): PdfFailure | null {
  const code = error instanceof ApiError && error.code;
  if (code === 'invalid-request') return 'damaged';
  return code === 'too-large' ? code : null;
}

/** Has the server draw a PDF's pages, and delete them once the caller unmounts. */
export function usePdfPages(uri: string): PdfPages {
  const { api, media } = useData();
  const [id] = useState(newId);
  const sending = useQuery({
    ...PASSING,
    queryKey: ['document', id, 'sent'],
    staleTime: Number.POSITIVE_INFINITY,
    retry: false,
    async queryFn() {
      await media.keep(uri, documentKey(id));
      await media.upload(documentKey(id));
      return api.renderDocument({ params: { id } });
    },
  });
  const drawing = useQuery({
    ...PASSING,
    queryKey: ['document', id],
    enabled: sending.isSuccess,
    queryFn: ({ signal }) => api.document({ params: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'rendering' && POLL_MS,
  });
  // Offline, the server is left to sweep it.
  useEffect(() => () => void api.deleteDocument({ params: { id } }).catch(() => {}), [api, id]);

  return {
    document: drawing.data ?? sending.data,
    failure: drawing.data?.failure ?? refusalOf(sending.error),
    error: sending.error ?? drawing.error,
    retry: () => (sending.isSuccess ? drawing : sending).refetch(),
  };
}
