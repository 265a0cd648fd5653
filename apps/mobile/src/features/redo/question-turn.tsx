import { type Question, splitInstruction, textMayTell } from '@notebook/domain';
import { bodyOf } from '@notebook/marking';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData, useToday } from '../../data/index.ts';
import { useCommonStrings, useFormatDay, useLanguage } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Banner, Button, Divider, IconButton, Menu, space, useDiscardGuard } from '../../ui/index.ts';
import { answerOf } from '../question/answer.ts';
import { Passage } from '../question/answer-view.tsx';
import { faceOf, hasHandwriting, textSuffices } from '../question/face.ts';
import { QuestionPicture } from '../question/question-picture.tsx';
import { QuickAnswer, QuickErrorType } from '../question/quick-answers.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { useQuickEdit } from '../question/use-quick-edit.ts';
import { WithPieces } from '../question/with-pieces.tsx';
import { QuestionText } from './question-text.tsx';
import { changeTurn, isJudged, leaveTurn, overruleTurn, type Turn } from './session.ts';
import { useRedoStrings } from './strings.ts';
import { TurnScreen } from './turn-screen.tsx';
import { useHasSimilar } from './use-has-similar.ts';
import type { Redoing } from './use-redo-session.ts';

interface QuestionTurnProps {
  title: string;
  question: Question;
  turn: Turn;
  redoing: Redoing;
}

export function QuestionTurn({ title, question, turn, redoing }: QuestionTurnProps): ReactElement {
  const t = useRedoStrings();
  const detail = useQuestionStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const formatDay = useFormatDay();
  const today = useToday();
  const navigator = useNavigator();
  const { questions } = useData();
  const [menuOpen, setMenuOpen] = useState(false);
  const answer = useMemo(() => answerOf(question, language), [question, language]);
  const hasSimilar = useHasSimilar(question.text);
  const { session, resumable, update } = redoing;
  const { questionId, attemptId } = turn;
  useDiscardGuard(!resumable && turn.stage === 'asking' && turn.typed !== '');

  const leave = (): void => update((current) => leaveTurn(current, attemptId));
  const open = (screen: 'EditQuestion' | 'Similar' | 'TouchUp') => () => navigator.navigate(screen, { questionId });

  async function record(correct: boolean): Promise<void> {
    await questions.recordAttempt({ id: attemptId, questionId, correct, typedAnswer: turn.typed.trim() || null });
    update((current) => changeTurn(current, attemptId, { stage: correct ? 'right' : 'wrong' }));
    // Whoever judged the answer has read it, so the turn stays only to offer similar questions.
    if (turn.stage === 'revealed' && (correct || !hasSimilar)) leave();
  }

  async function overrule(correct: boolean): Promise<void> {
    await questions.overrule(questionId, attemptId, correct);
    update((current) => overruleTurn(current, attemptId, correct));
  }

  const menu = [
    ...(isJudged(turn) ? [] : [{ icon: SkipForward, label: t('skip'), onPress: leave }]),
    turn.stage === 'asking'
      ? { icon: Eraser, label: detail('touchUp'), onPress: open('TouchUp') }
      : { icon: Pencil, label: t('editAnswer'), onPress: open('EditQuestion') },
    { icon: Flag, label: t('end'), onPress: () => update(({ turns }) => ({ turns, at: turns.length })) },
  ];

  return (
    <TurnScreen
      title={title}
      progress={{ done: session.at + Number(isJudged(turn)), total: session.turns.length }}
      question={question}
      answer={answer}
      turn={turn}
      onChange={(change) => update((current) => changeTurn(current, attemptId, change))}
      onVerdict={record}
      onOverrule={overrule}
      outcome={t(question.mastery === 'mastered' ? 'mastered' : 'dueAgain', {
        day: formatDay(question.nextDue, today),
      })}
      actions={
        <>
          <IconButton icon={Ellipsis} label={common('more')} onPress={() => setMenuOpen(true)} />
          <Menu open={menuOpen} title={title} items={menu} onClose={() => setMenuOpen(false)} />
        </>
      }
      afterAnswer={
        <AfterAnswer question={question} answered={answer.correctAnswer !== ''} onEdit={open('EditQuestion')} />
      }
      onward={
        <>
          {turn.stage === 'wrong' && hasSimilar && (
            <Button grow kind="secondary" label={detail('similar')} onPress={open('Similar')} />
          )}
          <Button grow label={t(session.at + 1 < session.turns.length ? 'next' : 'finish')} onPress={leave} />
        </>
      }
    >
      <BlankQuestion question={question} />
    </TurnScreen>
  );
}

interface AfterAnswerProps {
  question: Question;
  answered: boolean;
  onEdit(): void;
}

/** Asks for what the question still lacks. A choice stays in sight once it is made, so that a slip can be mended. */
function AfterAnswer({ question, answered, onEdit }: AfterAnswerProps): ReactElement {
  const t = useRedoStrings();
  const detail = useQuestionStrings();
  const edit = useQuickEdit(question.id);
  const [lacked] = useState({ answer: !answered, errorType: question.errorType === 'unknown' });
  const unshown = lacked.answer && question.answerPictures.length === 0;
  return (
    <>
      <Passage label={detail('field.note')} text={question.note} />
      {unshown && <QuestionPicture original question={question} />}
      {lacked.answer && <QuickAnswer question={question} onAnswer={(correctAnswer) => edit({ correctAnswer })} />}
      {unshown && !answered && <Button kind="secondary" icon={Pencil} label={t('addAnswer')} onPress={onEdit} />}
      {lacked.errorType && <QuickErrorType value={question.errorType} onChange={(errorType) => edit({ errorType })} />}
    </>
  );
}

/** The text follows the image, since a full-width line of print is small on a phone. */
function BlankQuestion({ question }: { question: Question }): ReactElement {
  const t = useRedoStrings();
  const detail = useQuestionStrings();
  const navigator = useNavigator();
  const [photoWanted, setPhotoWanted] = useState(false);
  const pictured = photoWanted || faceOf(question, 'image') === 'image';
  const text = textMayTell(question) ? splitInstruction(question.text).instruction : bodyOf(question.text);
  const touchUp = {
    label: detail('touchUp'),
    onPress: () => navigator.navigate('TouchUp', { questionId: question.id }),
  };
  const showPhoto = { label: t('showPhoto'), onPress: () => setPhotoWanted(true) };
  return (
    <>
      <WithPieces
        pieces={question.pieces.filter((piece) => pictured || piece.role !== 'continuation' || !textSuffices(piece))}
      >
        {pictured ? <QuestionPicture question={question} /> : <QuestionText text={text} alone />}
      </WithPieces>
      {pictured && text ? (
        <>
          <Divider />
          <QuestionText text={text} alone={false} />
        </>
      ) : null}
      {hasHandwriting(question) && (
        <View style={styles.notice}>
          <Banner icon={Image} tone="muted" message={detail('handwriting')} action={pictured ? touchUp : showPhoto} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.sm },
});
