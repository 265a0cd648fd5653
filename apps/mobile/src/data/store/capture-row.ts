import {
  type Capture,
  type CaptureFailure,
  type CaptureRequest,
  costsScan,
  type Draft,
  deletionsToSpend,
  type GradeResult,
  type Instant,
  type Limit,
  type MediaKey,
  readsPieces,
} from '@notebook/domain';
import { raisedRevisions } from './capture-drafts.ts';
import { idsOf, type Summariser } from './table.ts';

/** A capture's place in the queue and its state on the server. With neither `queued` nor `server`, it is a tombstone. */
export interface CaptureRow {
  id: string;
  /** The request, until the API has it. */
  queued: CaptureRequest | null;
  server: Capture | null;
  /** The call that the API is still owed. */
  errand: 'submit' | 'retry' | 'delete' | null;
  /** The limit that the errand waits on. */
  refusal: Limit | null;
  /** Why the API would not take the photos. */
  failure: CaptureFailure | null;
  /** Set while the API may lack this finished capture, as after an import or a restore. */
  owed: { grade: GradeResult | null } | null;
  /** Cut on the phone, until the server's drafts replace them. */
  localDrafts: Draft[];
  /** False between writing this row and adding its pages to their paper. */
  filed: boolean;
  reviewed: boolean;
  /** Deleted by the user, or made here to read pieces. It lasts while saved questions or pages depend on it. */
  hidden: boolean;
}

export interface CaptureSummary extends Pick<CaptureRow, 'id' | 'errand' | 'refusal' | 'filed' | 'reviewed'> {
  createdAt: Instant;
  /** When the server last changed it. */
  updatedAt: Instant | null;
  shown: boolean;
  deleted: boolean;
  status: Capture['status'];
  onServer: boolean;
  owed: boolean;
  paperId: string | null;
  /** The paper whose pages it boxes. */
  boxedPaperId: string | null;
  deletionsToSpend: number | null;
  costsScan: boolean;
  readsPieces: boolean;
  restoredPageIds: string[];
  tutorPending: boolean;
  /** The revisions of the drafts that the tutor has added to. */
  revised: Record<string, number>;
  /** The stored pages that it has yet to be read from. All its other files are in the folder of its id. */
  borrowedKeys: MediaKey[];
}

export function captureRow(id: string, fields: Partial<CaptureRow>): CaptureRow {
  const idle = { queued: null, server: null, errand: null, refusal: null, failure: null, owed: null };
  const hidden = readsPieces({ id, photos: fields.queued?.photos ?? [] });
  return { id, ...idle, localDrafts: [], filed: true, reviewed: false, hidden, ...fields };
}

export function requestOf(row: CaptureRow): CaptureRequest | null {
  return row.server ?? row.queued;
}

export function statusOf({ errand, failure, server }: CaptureRow): Capture['status'] {
  if (failure) return 'failed';
  if (errand || !server) return 'pending';
  return server.status === 'pending' ? 'processing' : server.status;
}

export const captureSummariser: Summariser<CaptureRow, CaptureSummary> = {
  version: 11,
  summarise(row) {
    const request = requestOf(row);
    const status = statusOf(row);
    return {
      id: row.id,
      errand: row.errand,
      refusal: row.refusal,
      filed: row.filed,
      reviewed: row.reviewed,
      createdAt: request?.createdAt ?? '',
      updatedAt: row.server?.updatedAt ?? null,
      shown: request !== null && !row.hidden,
      deleted: request === null,
      status,
      onServer: row.server !== null,
      owed: row.owed !== null,
      paperId: request?.mode === 'paper' ? request.paperId : null,
      boxedPaperId: request?.mode === 'mistake' ? request.paperId : null,
      deletionsToSpend: request && deletionsToSpend(request),
      costsScan: request !== null && costsScan(request),
      readsPieces: request !== null && readsPieces({ id: row.id, photos: request.photos }),
      restoredPageIds: idsOf(row.server?.pages ?? []),
      tutorPending: row.server?.tutorPending ?? false,
      revised: row.server ? raisedRevisions(row.server) : {},
      borrowedKeys: request?.fromStoredPages && status !== 'done' ? request.photos.map(({ imageKey }) => imageKey) : [],
    };
  },
};

/** Takes in a capture as the server holds it. A Retry stays owed for as long as the failure is the same one. */
export function withServerCapture(row: CaptureRow | undefined, server: Capture): CaptureRow {
  if (server.deleted) return captureRow(server.id, {});
  if (!row) return captureRow(server.id, { server });
  if (!requestOf(row)) return { ...row, errand: 'delete' };
  const stillFailed = row.server?.status === 'failed' && server.updatedAt === row.server.updatedAt;
  return {
    ...row,
    ...(stillFailed ? {} : { errand: null, refusal: null, failure: null }),
    queued: null,
    server,
    localDrafts: server.status === 'done' ? [] : row.localDrafts,
  };
}
