import { checkedEdit, type Draft, mediaKeysOf, type PieceRole, type QuestionEdit } from '@notebook/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CaptureView,
  isEdited,
  reviewOf,
  useData,
  usePaper,
  useQuestions,
  withChange,
  withoutSaved,
} from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { StoredImage } from '../../pictures/index.ts';
import { Banner, Button, Card, IconButton, ListRow, radius, Screen, Text } from '../../ui/index.ts';
import { CaptureStatus } from '../captures/capture-status.tsx';
import { useCaptureStrings } from '../captures/strings.ts';
import { useDeleteCapture } from '../captures/use-delete-capture.ts';
import { useQuestionStrings } from '../question/strings.ts';
import { DraftCard } from './draft-card.tsx';
import { JoinDrafts } from './join-drafts.tsx';
import { editToSave, splitOff, withoutJoined } from './joins.ts';
import { type Choice, OtherChoices, PageChoices } from './page-choices.tsx';
import { SourceRow } from './source-row.tsx';
import { useReviewStrings } from './strings.ts';
import { useAddToNotebook } from './use-add-to-notebook.tsx';
import { useReviewState } from './use-review-state.ts';

export function MistakeReview({ capture, drafts }: { capture: CaptureView; drafts: Draft[] }): ReactElement {
  const t = useReviewStrings();
  const words = useQuestionStrings();
  const common = useCommonStrings();
  const captureText = useCaptureStrings();
  const navigator = useNavigator();
  const { questions, captures, media } = useData();
  const remove = useDeleteCapture(capture);
  const [state, update] = useReviewState(capture.id);
  const [joining, setJoining] = useState<{ draftId: string; role: PieceRole } | null>(null);
  const saved = useQuestions().filter(({ captureId }) => captureId === capture.id);
  const language = useLanguage();
  const all = reviewOf(state, drafts);
  const reviewed = withoutJoined(all, saved);
  const paper = usePaper(capture.boxedPaperId ?? '');
  const source = state.source ?? (paper?.title || drafts[0]?.extras.source || '');
  const { questionIds, add, offer } = useAddToNotebook(
    capture.id,
    reviewed.map(({ draft }) => draft.id),
  );

  const choices = reviewed.map(
    (each, index): Choice => ({ ...each, number: index + 1, questionId: questionIds.get(each.draft.id) }),
  );
  const open = choices.filter(({ questionId }) => !questionId);
  const unsaved = open.filter(({ chosen }) => chosen);
  const onPage = (among: Choice[], pageId: string): Choice[] =>
    among.filter(({ draft }) => draft.pageId === pageId && drafts.includes(draft));
  const proposedPages = capture.pages.filter(
    ({ id }) =>
      onPage(choices, id).length > 1 && capture.photos.some((photo) => photo.id === id && photo.boxes.length === 0),
  );
  const others = proposedPages
    .flatMap(({ id }) => onPage(choices, id))
    .filter(({ chosen, questionId }) => !chosen && !questionId);
  const listed = choices.filter((choice) => !others.includes(choice));
  const toggle = ({ draft, chosen }: Choice): void => change(draft, { chosen: !chosen });

  /** A change that cannot be written to disk still holds in memory, and is saved from there. */
  function change(draft: Draft, what: { chosen?: boolean; edit?: QuestionEdit }): void {
    update((before, now) => withChange(before, drafts, draft, what, now)).catch(console.warn);
  }

  async function changeSource(changed: string): Promise<void> {
    await update((before) => ({ ...before, source: changed }));
    const heirs = saved.filter((question) => question.source === source).map(({ id }) => id);
    await questions.editEach(heirs, () => ({ source: changed }));
  }

  async function save(): Promise<void> {
    const candidates = unsaved.map((choice) => {
      const { draft } = choice;
      const edit = checkedEdit({ ...editToSave(choice, all, drafts, language), source });
      return {
        ...draft.content,
        ...edit,
        id: draft.id,
        edit,
        save: () => questions.saveDraft(capture.id, draft, edit),
      };
    });
    if (!(await add(candidates))) return;
    if (navigator.isFocused()) leave();
    await captures.markReviewed(capture.id);
    const joined = new Set(candidates.flatMap(({ edit }) => edit.pieces ?? []).map(({ id }) => id));
    await update((before) => withoutSaved(before, drafts, (id) => joined.has(id) || questions.savedId(id) !== null));
  }

  function leave(): void {
    if (navigator.getState().index === 1) navigator.popTo('Home', { screen: 'Notebook' });
    else navigator.goBack();
  }

  async function boxAgain(): Promise<void> {
    // Joined pieces outlive this capture, whose files the server then deletes.
    await Promise.all(mediaKeysOf(choices.map(({ edit }) => edit)).map((key) => media.uri(key)));
    const wanted = choices.filter((choice) => !choice.questionId && (choice.chosen || isEdited(choice)));
    const pages = capture.pages.map(({ id, pageKey, size }) => ({
      pageKey,
      size,
      boxes: onPage(wanted, id).map(({ draft }) => draft.box),
    }));
    navigator.navigate('BoxQuestions', { pages, replacesCaptureId: capture.id });
  }

  const finished = unsaved.length === 0 && questionIds.size > 0;
  const saveLabel = unsaved.length > 1 ? t('saveMany', { count: unsaved.length }) : common('save');
  return (
    <Screen
      title={captureText('title.mistake')}
      actions={!capture.failure && <IconButton icon={Trash} label={captureText('deleteCapture')} onPress={remove} />}
      footer={
        <Button
          label={finished ? common('done') : saveLabel}
          disabled={!finished && unsaved.length === 0}
          onPress={save}
        />
      }
    >
      <CaptureStatus capture={capture} />
      {capture.tutorPending && <Banner icon={Sparkles} tone="accent" message={t('tutorPending')} />}
      <SourceRow source={source} onChange={changeSource} />
      {proposedPages.length > 0 && (
        <Text variant="small" tone="muted">
          {t(drafts.some(({ preselected }) => preselected) ? 'chooseCrossed' : 'choose')}
        </Text>
      )}
      {proposedPages.map((page) => (
        <PageChoices key={page.id} page={page} choices={onPage(choices, page.id)} onToggle={toggle} />
      ))}
      {listed.map((choice, at) => {
        const { draft, number, questionId } = choice;
        const title = t('question', { number, total: choices.length });
        return questionId ? (
          <Card key={draft.id} flush>
            <ListRow
              icon={CircleCheck}
              label={title}
              detail={words('inNotebook')}
              trailing={
                <StoredImage
                  mediaKey={draft.images.thumbnailKey ?? draft.images.originalImageKey}
                  label={words('field.text')}
                  style={styles.thumbnail}
                />
              }
              onPress={() => navigator.navigate('Question', { questionId })}
            />
          </Card>
        ) : (
          <DraftCard
            key={draft.id}
            captureId={capture.id}
            review={choice}
            drafts={drafts}
            unsaved={open}
            previous={listed[at - 1]?.questionId ? undefined : listed[at - 1]}
            title={choices.length > 1 || !choice.chosen ? title : null}
            onChange={(what) => change(draft, what)}
            onSplit={(piece, from) => {
              for (const each of from) change(each.draft, { edit: splitOff(each, piece, drafts) });
            }}
            onJoin={(role) => setJoining({ draftId: draft.id, role })}
          />
        );
      })}
      {others.length > 0 && <OtherChoices choices={others} onToggle={toggle} />}
      {capture.status === 'done' && (
        <Button kind="secondary" icon={SquareDashed} label={t('boxAgain')} onPress={boxAgain} />
      )}
      {joining && (
        <JoinDrafts
          {...joining}
          captureId={capture.id}
          unsaved={open}
          all={all}
          drafts={drafts}
          onEdit={(draft, edit) => change(draft, { edit })}
          onClose={() => setJoining(null)}
        />
      )}
      {offer}
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radius.sm, height: 56, width: '36%' } });
