import { sameQuestionAs } from '@notebook/marking';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type QuestionSummary, UNCOMPARED_KEY, useData, useLocalState, useQuestions } from '../../data/index.ts';
import { Banner, useToast } from '../../ui/index.ts';
import { useReviewStrings } from './strings.ts';
import { type Repeat, WrongAgainSheet } from './wrong-again-sheet.tsx';

/** The oldest question that reads the same and was saved before it. `all` is newest first. */
function repeatOf(all: readonly QuestionSummary[], copy: QuestionSummary): Repeat[] {
  const isSame = sameQuestionAs(copy.text);
  const question = all
    .slice(all.indexOf(copy) + 1)
    .filter((other) => other.captureId !== copy.captureId && isSame(other.text))
    .at(-1);
  return question ? [{ id: copy.id, question }] : [];
}

/** Offers "wrong again" for questions that were saved before they could be read. */
export function LateRepeats(): ReactElement | null {
  const t = useReviewStrings();
  const toast = useToast();
  const { questions } = useData();
  const all = useQuestions();
  const [ids, setIds] = useLocalState<string[]>(UNCOMPARED_KEY);
  const [asked, setAsked] = useState<Repeat[] | null>(null);
  const { repeats, open } = useMemo(() => {
    const wanted = new Set(ids);
    const uncompared = wanted.size > 0 ? all.filter(({ id }) => wanted.has(id)) : [];
    const found = uncompared.flatMap((copy) => (copy.blankImageKey ? repeatOf(all, copy) : []));
    const settled = uncompared.filter((copy) => copy.blankImageKey && !found.some(({ id }) => id === copy.id));
    for (const { id } of settled) wanted.delete(id);
    return { repeats: found, open: [...wanted] };
  }, [all, ids]);
  useEffect(() => {
    if (ids && open.length < ids.length) setIds(open).catch(console.warn);
  }, [ids, open, setIds]);

  async function answer(agreed: Repeat[] | null): Promise<void> {
    setAsked(null);
    if (!agreed) return;
    for (const { id, question } of agreed) await questions.countAsRepeat(id, question.id);
    await setIds(open.filter((id) => !asked?.some((repeat) => repeat.id === id)));
    if (agreed.length > 0) toast({ message: t('counted') });
  }

  if (repeats.length === 0) return null;
  const action = { label: t('lateAction'), onPress: () => setAsked(repeats) };
  return (
    <>
      <Banner icon={Copy} tone="accent" message={t('late', { count: repeats.length })} action={action} />
      {asked && <WrongAgainSheet repeats={asked} onAnswer={answer} />}
    </>
  );
}
