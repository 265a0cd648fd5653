import {
  boxAround,
  type Capture,
  type CapturePhoto,
  type CaptureRequest,
  cornersOf,
  type Draft,
  derivedId,
  MAX,
  mediaKey,
  NO_EXTRAS,
  type QuestionBox,
  type QuestionContent,
  type RestoredPage,
  rotateSize,
  turnPlace,
  UNCLASSIFIED,
  UNEXAMINED,
  WHOLE_BOX,
} from '@notebook/domain';

/** Whether a draft with this id has been saved. */
export type IsSaved = (draftId: string) => boolean;

const UNREAD: QuestionContent = {
  ...UNCLASSIFIED,
  text: '',
  myAnswer: '',
  correctAnswer: '',
  explanation: '',
  answerSource: 'none',
  slip: null,
};

const wholePageId = (photoId: string): string => derivedId(photoId, 'whole');

function wholePage(photo: CapturePhoto): QuestionBox {
  return { id: wholePageId(photo.id), box: boxAround(photo.corners) };
}

export function isWholePage({ id, pageId }: Draft): boolean {
  return id === wholePageId(pageId);
}

/** Drafts of revision 0: one for each box, or for the whole page of a photo that has none. The phone cuts their images. */
export function unreadDrafts(captureId: string, photo: CapturePhoto): Draft[] {
  const { size, rotation } = photo;
  return (photo.boxes.length > 0 ? photo.boxes : [wholePage(photo)]).map(({ id, box }) => ({
    id,
    pageId: photo.id,
    box,
    preselected: true,
    revision: 0,
    content: UNREAD,
    extras: NO_EXTRAS,
    images: {
      ...UNEXAMINED,
      originalImageKey: mediaKey(captureId, `cut-${id}`),
      blankImageKey: null,
      thumbnailKey: null,
      imageSize: rotateSize(
        { width: Math.ceil(box.width * size.width), height: Math.ceil(box.height * size.height) },
        rotation,
      ),
      textHeightPx: null,
      place: turnPlace(cornersOf(box), rotation),
    },
  }));
}

/** Boxes the photos that were saved whole, so that the server reads each as that one question. */
export function withSavedWholePages(request: CaptureRequest, isSaved: IsSaved): CaptureRequest {
  const photos = request.photos.map((photo) =>
    photo.boxes.length === 0 && isSaved(wholePage(photo).id) ? { ...photo, boxes: [wholePage(photo)] } : photo,
  );
  return { ...request, photos };
}

/** Several answers go in the explanation: as one answer, they could get a right redo marked wrong. */
function joinedContent(parts: readonly QuestionContent[]): QuestionContent {
  const [first = UNREAD] = parts;
  if (parts.length < 2) return first;
  const join = (lines: string[]): string => lines.filter(Boolean).join('\n').slice(0, MAX.textLength);
  const answered = parts.filter(({ correctAnswer }) => correctAnswer);
  return {
    ...UNREAD,
    subject: first.subject,
    text: join(parts.map(({ text }) => text)),
    explanation: join(answered.flatMap(({ text, correctAnswer, explanation }) => [text, correctAnswer, explanation])),
    answerSource: (answered.find(({ answerSource }) => answerSource === 'tutor') ?? answered[0] ?? UNREAD).answerSource,
  };
}

/** It rises whenever that of a part does. */
function joinedRevision(parts: readonly Draft[]): number {
  return parts.reduce((sum, { revision }) => sum + revision - 1, 1);
}

/** The revisions that the tutor has raised: of drafts, and of the questions that their photos may be saved whole as. */
export function raisedRevisions({ photos, drafts }: Capture): Record<string, number> {
  const raised = drafts.filter(({ revision }) => revision > 1);
  const revisions = Object.fromEntries(raised.map(({ id, revision }) => [id, revision]));
  for (const photo of photos.filter(({ boxes }) => boxes.length === 0)) {
    const parts = raised.filter(({ pageId }) => pageId === photo.id);
    if (parts.length > 0) revisions[wholePage(photo).id] = joinedRevision(parts);
  }
  return revisions;
}

function joinedDraft(id: string, page: RestoredPage, parts: readonly Draft[]): Draft {
  return {
    id,
    pageId: page.id,
    box: WHOLE_BOX,
    preselected: true,
    revision: joinedRevision(parts),
    content: joinedContent(parts.map(({ content }) => content)),
    extras: NO_EXTRAS,
    images: {
      ...UNEXAMINED,
      originalImageKey: page.pageKey,
      blankImageKey: page.restoredPageKey,
      thumbnailKey: page.thumbnailKey,
      imageSize: page.size,
      textHeightPx: page.textHeightPx,
      place: page.place,
    },
  };
}

/** The server's drafts. Where a photo was saved whole after the server had it, its proposals are joined into that one. */
export function draftsOf({ photos, pages, drafts }: Capture, isSaved: IsSaved): Draft[] {
  return photos.flatMap((photo) => {
    const parts = drafts.filter(({ pageId }) => pageId === photo.id);
    const page = pages.find(({ id }) => id === photo.id);
    const { id } = wholePage(photo);
    if (!page || !isSaved(id) || parts.some((part) => part.id === id)) return parts;
    return [joinedDraft(id, page, parts), ...(parts.some((part) => isSaved(part.id)) ? parts : [])];
  });
}
