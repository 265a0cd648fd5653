import { MAX, type QuestionEdit } from '@notebook/domain';
import { sameQuestionAs } from '@notebook/marking';
import { type ReactElement, useState } from 'react';
import { carriedOver, repeatAttemptId, useData, useSavedIds } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { useToast } from '../../ui/index.ts';
import { useReviewStrings } from './strings.ts';
import { useReviewState } from './use-review-state.ts';
import { type Repeat, WrongAgainSheet } from './wrong-again-sheet.tsx';

/** A draft or a homework item on its way into the notebook. */
export interface Candidate {
  id: string;
  text: string;
  myAnswer: string;
  edit?: QuestionEdit;
  save(): Promise<unknown>;
}

interface Adding {
  /** For those of the ids that have been added, or counted as wrong again, their question's id. */
  questionIds: ReadonlyMap<string, string>;
  /** Resolves to true once all are in. Past the free limit it adds those that fit, and opens the Paywall. */
  add(candidates: readonly Candidate[]): Promise<boolean>;
  /** To be rendered by the screen. */
  offer: ReactElement | null;
}

export function useAddToNotebook(captureId: string, ids: readonly string[]): Adding {
  const t = useReviewStrings();
  const toast = useToast();
  const navigator = useNavigator();
  const { questions, account } = useData();
  const [state, update] = useReviewState(captureId);
  const [asked, setAsked] = useState<{ repeats: Repeat[]; onAnswer(agreed: Repeat[] | null): void } | null>(null);
  const counted = Object.entries(state.repeats ?? {}).filter(([, questionId]) => questions.savedId(questionId));

  /** Null if the user backs out. */
  async function offerRepeats(candidates: readonly Candidate[]): Promise<Repeat[] | null> {
    const repeats = candidates.flatMap(({ id, text }) => {
      const isSame = sameQuestionAs(text);
      const question =
        text.trim() && questions.all.value.find((other) => other.captureId !== captureId && isSame(other.text));
      return question ? [{ id, question }] : [];
    });
    if (repeats.length === 0) return [];
    return new Promise<Repeat[] | null>((onAnswer) => setAsked({ repeats, onAnswer })).finally(() => setAsked(null));
  }

  async function countAgain({ id, myAnswer, edit = {} }: Candidate, { question }: Repeat): Promise<void> {
    const typedAnswer = myAnswer.slice(0, MAX.answerLength) || null;
    await questions.editEach([question.id], (stored) => carriedOver(edit, stored));
    await questions.recordAttempt({
      id: repeatAttemptId(id),
      questionId: question.id,
      correct: false,
      typedAnswer,
    });
    await update((before) => ({ ...before, repeats: { ...before.repeats, [id]: question.id } }));
  }

  async function add(candidates: readonly Candidate[]): Promise<boolean> {
    const repeats = await offerRepeats(candidates);
    if (!repeats) return false;
    const fresh: Candidate[] = [];
    for (const candidate of candidates) {
      const repeat = repeats.find(({ id }) => id === candidate.id);
      if (repeat) await countAgain(candidate, repeat);
      else fresh.push(candidate);
    }
    const fitting = fresh.slice(0, account.standing.value.left.questions);
    for (const candidate of fitting) await candidate.save();
    if (fitting.length > 0) toast({ message: t('added', { count: fitting.length }) });
    else if (repeats.length > 0) toast({ message: t('counted') });
    if (fitting.length < fresh.length) navigator.navigate('Paywall', { reason: 'questions' });
    return fitting.length === fresh.length;
  }

  return {
    questionIds: new Map([...counted, ...useSavedIds(ids)]),
    add,
    offer: asked && <WrongAgainSheet {...asked} />,
  };
}
