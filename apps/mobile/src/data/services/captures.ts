import type {
  Capture,
  CaptureFailure,
  CaptureMode,
  CapturePhoto,
  Crop,
  Draft,
  Instant,
  Language,
  Limit,
  MediaKey,
  Piece,
  RestoredPage,
  Size,
  Stage,
} from '@notebook/domain';
import type { Observable } from 'rxjs';
import type { LocalImage } from '../../ports/images.ts';

export interface NewCapture {
  /** Made by the caller with `newId`, so submitting twice makes one capture. */
  id: string;
  mode: CaptureMode;
  /** Compressed photos, or a stored paper's restored pages by their `pageKey`, which cost no scan. */
  photos: readonly { image: LocalImage; crop: Crop }[] | readonly { pageKey: MediaKey; size: Size; crop: Crop }[];
  /** In Paper mode, the paper to add the pages to. Without it, a new paper is made. */
  paperId?: string;
  /** The capture whose pages these are. This one takes over its unsaved review, and it is removed. */
  replaces?: string;
  language: Language;
}

/** `retrying`: an upload failed or the API is down, and the queue is backing off. */
export type WaitReason = 'guest' | 'expired' | 'offline' | `limit-${Limit}` | 'retrying' | 'uploading';

/** A capture wherever it stands: in the phone's queue or on the server. */
export interface CaptureView {
  id: string;
  mode: CaptureMode;
  createdAt: Instant;
  paperId: string | null;
  /** The paper on whose pages its questions were boxed. */
  boxedPaperId: string | null;
  photos: CapturePhoto[];
  /** `pending` until the API has it; `processing` from then on, also while it waits for a worker. */
  status: Capture['status'];
  /** Set exactly when `pending`. */
  waiting: WaitReason | null;
  stage: Stage | null;
  /** The photo being uploaded or processed, from 1 to `photos.length`. */
  page: number;
  /** Set exactly when `failed`. */
  failure: CaptureFailure | null;
  /** The photo that it failed on, where the server has named one. */
  failedPhotoId: string | null;
  pages: RestoredPage[];
  /** The first restored page's thumbnail, or else the first photo. */
  thumbnailKey: MediaKey;
  /** How many questions the server read. */
  draftCount: number;
  tutorPending: boolean;
  /** `markReviewed` was called on this phone, or the notebook has a question from it. */
  reviewed: boolean;
}

export interface CaptureService {
  /** Resolves once the photos, the queue row and, in Paper mode, the paper's pending pages are on disk. */
  submit(capture: NewCapture): Promise<CaptureView>;
  observe(id: string): Observable<CaptureView | null>;
  /** Newest first. */
  observeRecent(limit: number): Observable<CaptureView[]>;
  /** Whether `observeRecent` will give any. */
  hasRecent(): boolean;
  /**
   * A Mistake capture's drafts: the server's once it is done. If it has to wait or has failed, drafts of revision 0
   * are cut from the photos, one for each box or unboxed photo, and stay until then. Null while there are neither,
   * and a photo on which nothing could be read gets none.
   */
  observeDrafts(id: string): Observable<Draft[] | null>;
  /** Whether a question or page that still waits for this capture waits in vain. */
  observeStranded(id: string): Observable<boolean>;
  /** Reads a stranded question from its own picture, which costs no scan. */
  processQuestion(questionId: string, language: Language): Promise<void>;
  /**
   * Has the boxes of a picture read, by a capture with the photo's id. Only a new photo costs a scan. Call it once the
   * pieces are in their question or review, each with its box's id and that `captureId`.
   */
  readPieces(photo: CapturePhoto, language: Language): Promise<void>;
  /** Reads a stranded piece from its own picture, for one scan. `change` puts it back, now waiting for that. */
  processPiece(piece: Piece, change: (piece: Piece) => unknown, language: Language): Promise<void>;
  /** Restores a paper's stranded pages from their photos, for one scan. */
  processPages(paperId: string, language: Language): Promise<void>;
  /** All that the user wanted of it has been saved, so a Mistake capture may go with its last question. */
  markReviewed(id: string): Promise<void>;
  /**
   * Queues a failed capture again, offline too, or ends a waiting one's back-off.
   * Pages that were removed from its paper are left out, and their removal can no longer be undone.
   */
  retry(id: string): Promise<void>;
  /** Saved questions and restored pages stay. A paper's pages that still waited for it go. */
  remove(id: string): Promise<void>;
}
