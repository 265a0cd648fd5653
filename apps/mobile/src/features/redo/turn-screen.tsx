import type { Point, Question } from '@notebook/domain';
import { judge } from '@notebook/marking';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCommonStrings } from '../../i18n/index.ts';
import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  ProgressBar,
  Row,
  SchemeContext,
  Screen,
  space,
} from '../../ui/index.ts';
import { type Answer, repeatsMistake } from '../question/answer.ts';
import { AnswerView } from '../question/answer-view.tsx';
import { AnswerInput } from './answer-input.tsx';
import { keysFor } from './answer-keys.ts';
import { ScratchPad } from './scratch-pad.tsx';
import { isJudged, type Turn } from './session.ts';
import { useRedoStrings } from './strings.ts';

const MIN_WORKING_SPACE = 4 * space.huge;
/** How much of the question stays in sight above its answer. */
const QUESTION_TAIL = 3 * space.huge;

type TurnState = Pick<Turn, 'typed' | 'stage'>;

interface TurnScreenProps {
  title: string;
  progress: { done: number; total: number };
  question: Pick<Question, 'text' | 'subject' | 'myAnswer' | 'answerPictures'>;
  answer: Answer;
  turn: TurnState;
  onChange(change: Partial<TurnState>): void;
  onVerdict(correct: boolean): unknown;
  onOverrule(correct: boolean): unknown;
  /** What the verdict led to. */
  outcome: string;
  /** The footer's buttons once there is a verdict. */
  onward: ReactNode;
  actions?: ReactNode;
  /** Follows the answer, in its card. */
  afterAnswer?: ReactNode;
  /** The question, as the pupil sees it. */
  children: ReactNode;
}

/** Asks one question. Give it a key, so that each question starts with a clean scratch pad. */
export function TurnScreen(props: TurnScreenProps): ReactElement {
  const { title, progress, question, answer, turn, onChange, actions, afterAnswer, children } = props;
  const t = useRedoStrings();
  const scroller = useRef<ScrollView>(null);
  const [penOn, setPenOn] = useState(false);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const asking = turn.stage === 'asking';
  const drawing = penOn && asking;
  const clean = strokes.length === 0;

  const padTools = (
    <>
      <IconButton
        repeats
        icon={Undo2}
        label={t('undoStroke')}
        disabled={clean}
        onPress={() => setStrokes(strokes.slice(0, -1))}
      />
      <IconButton icon={Eraser} label={t('clearPad')} disabled={clean} onPress={() => setStrokes([])} />
    </>
  );

  return (
    <Screen
      kind="modal"
      scroll={false}
      title={title}
      actions={
        <>
          {drawing ? padTools : actions}
          {asking && <IconButton icon={PenLine} label={t('scratchPad')} on={penOn} onPress={() => setPenOn(!penOn)} />}
        </>
      }
      footer={<Controls {...props} />}
    >
      <View style={styles.progress}>
        <ProgressBar label={t('progress')} {...progress} />
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEnabled={!drawing}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SchemeContext value="light">
          <Card flush style={asking && styles.filling}>
            {children}
            {(drawing || !clean) && <View style={styles.workingSpace} />}
            <ScratchPad
              strokes={strokes}
              drawing={drawing}
              onStroke={(points) => setStrokes((before) => [...before, points])}
            />
          </Card>
        </SchemeContext>
        {asking ? (
          <Button kind="secondary" icon={Eye} label={t('reveal')} onPress={() => onChange({ stage: 'revealed' })} />
        ) : (
          <Column
            onLayout={({ nativeEvent }) =>
              scroller.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - QUESTION_TAIL) })
            }
          >
            <VerdictBanner {...props} />
            <Card>
              <AnswerView
                question={question.text}
                answer={answer}
                given={turn.typed}
                pictures={question.answerPictures}
              />
              {afterAnswer}
            </Card>
          </Column>
        )}
      </ScrollView>
    </Screen>
  );
}

function VerdictBanner({ question, turn, answer, outcome, onOverrule }: TurnScreenProps): ReactElement {
  const t = useRedoStrings();
  const common = useCommonStrings();
  if (isJudged(turn)) {
    const correct = turn.stage === 'right';
    return (
      <Banner
        tone={correct ? 'right' : 'wrong'}
        icon={correct ? Check : X}
        message={t(correct ? 'wasRight' : 'wasWrong', { outcome })}
        action={{ label: common(correct ? 'markWrong' : 'markRight'), onPress: () => onOverrule(!correct) }}
      />
    );
  }
  if (!answer.correctAnswer && repeatsMistake(question, turn.typed)) {
    return <Banner icon={Repeat} message={t('sameMistake')} />;
  }
  const hasAnswer = answer.correctAnswer || question.answerPictures.length > 0;
  const comparing = turn.typed.trim() ? 'compare' : 'markYourself';
  return <Banner tone="accent" icon={Scale} message={t(hasAnswer ? comparing : 'checkElsewhere')} />;
}

function Controls({ question, answer, turn, onChange, onVerdict, onward }: TurnScreenProps): ReactElement {
  const common = useCommonStrings();

  function check(): unknown {
    const { text, subject } = question;
    const verdict = judge({ question: text, expected: answer.correctAnswer, given: turn.typed, subject });
    return verdict === 'unsure' ? onChange({ stage: 'revealed' }) : onVerdict(verdict === 'right');
  }

  return (
    <>
      {turn.stage === 'asking' && (
        <AnswerInput
          value={turn.typed}
          keys={keysFor(question.text, question.subject)}
          onChange={(typed) => onChange({ typed })}
          onCheck={check}
        />
      )}
      {turn.stage === 'revealed' && (
        <Row wrap>
          <Button grow kind="danger" icon={X} label={common('wrong')} onPress={() => onVerdict(false)} />
          <Button grow kind="right" icon={Check} label={common('right')} onPress={() => onVerdict(true)} />
        </Row>
      )}
      {isJudged(turn) && <Row wrap>{onward}</Row>}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: space.sm, paddingHorizontal: space.lg },
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  filling: { flexGrow: 1 },
  workingSpace: { height: MIN_WORKING_SPACE },
});
