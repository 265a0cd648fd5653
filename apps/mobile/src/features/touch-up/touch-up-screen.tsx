import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useData, useDrafts, usePaper, useQuestion } from '../../data/index.ts';
import { useProblemStrings } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { blankOf, restoredOf } from '../../pictures/index.ts';
import { EmptyState, LoadingState, Screen } from '../../ui/index.ts';
import { reviewOf, withChange } from '../review/review-state.ts';
import { useReviewState } from '../review/use-review-state.ts';
import { useStrings } from './strings.ts';
import { TouchUpEditor } from './touch-up-editor.tsx';

/** Each editor is keyed by its image: strokes drawn on a photo do not fit the flattened page that replaces it. */
export function TouchUpScreen({ route: { params } }: ScreenProps<'TouchUp'>): ReactElement {
  if ('questionId' in params) return <OnQuestion {...params} />;
  return 'paperId' in params ? <OnPage {...params} /> : <OnDraft {...params} />;
}

function OnQuestion({ questionId }: { questionId: string }): ReactElement {
  const { questions } = useData();
  const question = useQuestion(questionId);
  if (!question) return <Absent loading={question === undefined} />;
  const source = blankOf(question);
  return (
    <TouchUpEditor key={source.key} source={source} onSave={(strokes) => questions.edit(questionId, { strokes })} />
  );
}

function OnPage({ paperId, pageId }: { paperId: string; pageId: string }): ReactElement {
  const { papers } = useData();
  const page = usePaper(paperId)?.pages.find(({ id }) => id === pageId);
  if (!page) return <Absent loading={false} />;
  return (
    <TouchUpEditor
      key={page.pageKey}
      source={restoredOf(page)}
      rotation={page.rotation}
      onSave={(strokes) => papers.editPage(paperId, pageId, { strokes })}
    />
  );
}

function OnDraft({ captureId, draftId }: { captureId: string; draftId: string }): ReactElement {
  const drafts = useDrafts(captureId);
  const [state, update] = useReviewState(captureId);
  const draft = drafts?.find(({ id }) => id === draftId);
  if (!drafts || !draft) return <Absent loading={!drafts} />;
  const source = blankOf({ ...draft.images, strokes: reviewOf(state, drafts, draft).edit.strokes });
  return (
    <TouchUpEditor
      key={source.key}
      source={source}
      onSave={(strokes) => update((before) => withChange(before, drafts, draft, { edit: { strokes } }))}
    />
  );
}

function Absent({ loading }: { loading: boolean }): ReactElement {
  const t = useStrings();
  const problem = useProblemStrings();
  return (
    <Screen kind="modal" title={t('title')}>
      {loading ? <LoadingState /> : <EmptyState icon={ImageOff} title={problem('not-found')} />}
    </Screen>
  );
}
