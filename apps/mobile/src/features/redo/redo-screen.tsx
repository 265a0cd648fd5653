import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, useEffect } from 'react';
import { useQuestion } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { EmptyState, Screen } from '../../ui/index.ts';
import { QuestionTurn } from './question-turn.tsx';
import { RedoSummary } from './redo-summary.tsx';
import { leaveTurn, type Turn } from './session.ts';
import { useRedoStrings } from './strings.ts';
import { type Redoing, useRedoSession } from './use-redo-session.ts';

export function RedoScreen({ route }: ScreenProps<'Redo'>): ReactElement {
  const t = useRedoStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const redoing = useRedoSession(route.params);
  const { turns, at } = redoing.session;
  const turn = turns[at];
  if (turn) return <CurrentTurn key={turn.attemptId} turn={turn} redoing={redoing} />;
  if (turns.length > 0) return <RedoSummary {...redoing} />;
  return (
    <Screen kind="modal">
      <EmptyState
        icon={CalendarCheck}
        title={t('nothingDue')}
        action={{ label: common('done'), onPress: navigator.goBack }}
      />
    </Screen>
  );
}

/** A question that was deleted since the session began is passed over. */
function CurrentTurn({ turn, redoing }: { turn: Turn; redoing: Redoing }): ReactElement {
  const t = useRedoStrings();
  const question = useQuestion(turn.questionId);
  const { session, update } = redoing;
  useEffect(() => {
    if (question === null) update((current) => leaveTurn(current, turn.attemptId));
  }, [question, update, turn.attemptId]);
  const title = t('place', { number: session.at + 1, total: session.turns.length });
  if (question) return <QuestionTurn title={title} question={question} turn={turn} redoing={redoing} />;
  return (
    <Screen kind="modal" title={title}>
      {null}
    </Screen>
  );
}
