import type { Question } from '@notebook/domain';
import { similarQuestions } from '@notebook/marking';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactElement, useState } from 'react';
import { useData } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button, EmptyState, Screen } from '../../ui/index.ts';
import { WithQuestion } from '../question/with-question.tsx';
import { QuestionText } from './question-text.tsx';
import { isJudged, type Turn } from './session.ts';
import { useRedoStrings } from './strings.ts';
import { TurnScreen } from './turn-screen.tsx';

const COUNT = 3;
const FRESH: Pick<Turn, 'typed' | 'stage'> = { typed: '', stage: 'asking' };

export function SimilarScreen({ route }: ScreenProps<'Similar'>): ReactElement {
  return <WithQuestion {...route.params}>{(question) => <Practice original={question} />}</WithQuestion>;
}

/** Nothing here is recorded, so the original's schedule is left alone. */
function Practice({ original }: { original: Question }): ReactElement {
  const t = useRedoStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const navigator = useNavigator();
  const { clock } = useData();
  const [questions] = useState(() => similarQuestions(original.text, { count: COUNT, seed: clock.nowMs(), language }));
  const [turn, setTurn] = useState({ ...FRESH, at: 0 });
  const done = { label: common('done'), onPress: navigator.goBack };
  const similar = questions[turn.at];
  if (!similar) {
    return (
      <Screen kind="modal">
        <EmptyState icon={Shuffle} title={t('noSimilar')} action={done} />
      </Screen>
    );
  }
  const judge = (correct: boolean): void => setTurn({ ...turn, stage: correct ? 'right' : 'wrong' });
  const next = { label: t('next'), onPress: () => setTurn({ ...FRESH, at: turn.at + 1 }) };
  return (
    <TurnScreen
      key={turn.at}
      title={t('similarPlace', { number: turn.at + 1, total: questions.length })}
      progress={{ done: turn.at + Number(isJudged(turn)), total: questions.length }}
      question={{ text: similar.question, subject: 'math', myAnswer: '', answerPictures: [] }}
      answer={{ correctAnswer: similar.answer, explanation: similar.explanation, answerSource: 'calculation' }}
      turn={turn}
      onChange={(change) => setTurn({ ...turn, ...change })}
      onVerdict={judge}
      onOverrule={judge}
      outcome={t('onlyPractice')}
      onward={<Button grow {...(turn.at + 1 < questions.length ? next : done)} />}
    >
      <QuestionText alone text={similar.question} />
    </TurnScreen>
  );
}
