import { canvasOf, moveStrokes } from '@notebook/domain';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { reviewOf, useData, useDrafts, usePaper, useQuestion, withChange } from '../../data/index.ts';
import { useProblemStrings } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { blankOf, restoredOf } from '../../pictures/index.ts';
import { EmptyState, LoadingState, Screen } from '../../ui/index.ts';
import { useReviewState } from '../review/use-review-state.ts';
import { useStrings } from './strings.ts';
import { TouchUpEditor } from './touch-up-editor.tsx';

export function TouchUpScreen({ route: { params } }: ScreenProps<'TouchUp'>): ReactElement {
  if ('questionId' in params) return <OnQuestion {...params} />;
  return 'paperId' in params ? <OnPage {...params} /> : <OnDraft {...params} />;
}

/** The editor stays on the picture that it opened with, though the server's may arrive meanwhile. */
export function useFirst<Value>(value: Value | null | undefined): Value | undefined {
  const [first, setFirst] = useState(value ?? undefined);
  if (value && !first) setFirst(value);
  return first;
}

function OnQuestion({ questionId }: { questionId: string }): ReactElement {
  const { questions } = useData();
  const question = useQuestion(questionId);
  const shown = useFirst(question);
  if (!question || !shown) return <Absent loading={question !== null} />;
  return (
    <TouchUpEditor
      source={blankOf(shown)}
      onSave={(drawn) =>
        questions.edit(questionId, { strokes: moveStrokes(drawn, canvasOf(shown), canvasOf(question)) })
      }
    />
  );
}

function OnPage({ paperId, pageId }: { paperId: string; pageId: string }): ReactElement {
  const { papers } = useData();
  const page = usePaper(paperId)?.pages.find(({ id }) => id === pageId);
  const shown = useFirst(page);
  if (!page || !shown) return <Absent loading={false} />;
  return (
    <TouchUpEditor
      source={restoredOf(shown)}
      rotation={shown.rotation}
      onSave={(drawn) => papers.editPage(paperId, pageId, { strokes: moveStrokes(drawn, shown, page) })}
    />
  );
}

function OnDraft({ captureId, draftId }: { captureId: string; draftId: string }): ReactElement {
  const drafts = useDrafts(captureId);
  const [state, update] = useReviewState(captureId);
  const shown = useFirst(drafts && reviewOf(state, drafts).find(({ draft }) => draft.id === draftId));
  if (!shown) return <Absent loading={!drafts} />;
  return (
    <TouchUpEditor
      source={blankOf({ ...shown.draft.images, strokes: shown.edit.strokes })}
      onSave={(strokes) =>
        update((before, now) => withChange(before, drafts ?? [], shown.draft, { edit: { strokes } }, now))
      }
    />
  );
}

export function Absent({ loading }: { loading: boolean }): ReactElement {
  const t = useStrings();
  const problem = useProblemStrings();
  return (
    <Screen kind="modal" title={t('title')}>
      {loading ? <LoadingState /> : <EmptyState icon={ImageOff} title={problem('not-found')} />}
    </Screen>
  );
}
