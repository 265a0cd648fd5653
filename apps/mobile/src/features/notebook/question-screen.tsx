import { type Question, textMayTell } from '@notebook/domain';
import { slipName } from '@notebook/marking';
import Combine from 'lucide-react-native/icons/combine';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { MathText } from '../../typeset/index.ts';
import {
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  ListRow,
  Row,
  Screen,
  Segmented,
  space,
  Tag,
  Text,
  useUndoToast,
} from '../../ui/index.ts';
import { AwaitedCapture, AwaitedPiece } from '../captures/awaited-capture.tsx';
import { answerOf } from '../question/answer.ts';
import { AnswerView, Passage } from '../question/answer-view.tsx';
import { hasHandwriting, lacksFigure } from '../question/face.ts';
import { NoFigureNotice } from '../question/join-sheet.tsx';
import { usePieceStrings } from '../question/piece-strings.ts';
import { QuestionPicture } from '../question/question-picture.tsx';
import { AddWorkedAnswer, QuickAnswer } from '../question/quick-answers.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { useQuickEdit } from '../question/use-quick-edit.ts';
import { WithPieces } from '../question/with-pieces.tsx';
import { WithQuestion } from '../question/with-question.tsx';
import { useHasSimilar } from '../redo/use-has-similar.ts';
import { RedoHistory } from './redo-history.tsx';
import { useStrings } from './strings.ts';
import { usePieces } from './use-pieces.tsx';

const VIEWS = ['blank', 'original'] as const;

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  return (
    <WithQuestion {...route.params}>{(question) => <Detail key={question.id} question={question} />}</WithQuestion>
  );
}

/** A pupil passes through here on the way to a redo, so all that gives the answer away waits for a tap. */
function Detail({ question }: { question: Question }): ReactElement {
  const t = useQuestionStrings();
  const notebook = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const offerUndo = useUndoToast();
  const language = useLanguage();
  const { questions, captures } = useData();
  const [revealed, setRevealed] = useState(false);
  const hasSimilar = useHasSimilar(question.text);
  const questionId = question.id;
  const pieceText = usePieceStrings();
  const { menuOf, startJoining, sheet } = usePieces(question);

  async function remove(): Promise<void> {
    const undo = await questions.remove([questionId], question);
    navigator.goBack();
    offerUndo(notebook('deleted', { count: 1 }), undo);
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={common('edit')}
            onPress={() => navigator.navigate('EditQuestion', { questionId })}
          />
          <IconButton icon={Trash} label={common('delete')} onPress={remove} />
        </>
      }
      footer={
        <Button label={notebook('redo')} onPress={() => navigator.navigate('Redo', { questionIds: [questionId] })} />
      }
    >
      {question.draftRevision === 0 ? (
        <AwaitedCapture id={question.captureId} onProcess={() => captures.processQuestion(questionId, language)} />
      ) : (
        <AwaitedPiece pieces={question.pieces} onChange={questions.changePiece} />
      )}
      <Classification question={question} />
      <QuestionCard question={question} withText={revealed || !textMayTell(question)} menuOf={menuOf} />
      {lacksFigure(question) && <NoFigureNotice onAdd={() => startJoining('figure')} />}
      {revealed && <AnswerCard question={question} />}
      <Card flush>
        {!revealed && (
          <>
            <ListRow icon={Eye} label={t('showAnswer')} onPress={() => setRevealed(true)} />
            <Divider />
          </>
        )}
        {hasSimilar && (
          <>
            <ListRow
              icon={Shuffle}
              label={t('similar')}
              onPress={() => navigator.navigate('Similar', { questionId })}
            />
            <Divider />
          </>
        )}
        <ListRow icon={Combine} label={pieceText('title')} onPress={() => startJoining('continuation')} />
      </Card>
      <RedoHistory question={question} withAnswers={revealed} />
      {sheet}
    </Screen>
  );
}

function Classification({ question }: { question: Question }): ReactElement {
  const t = useQuestionStrings();
  const common = useCommonStrings();
  return (
    <Row wrap>
      <Tag tone="accent" label={common(`subject.${question.subject}`)} />
      <Tag label={common(`difficulty.${question.difficulty}`)} />
      <Tag label={common(`errorType.${question.errorType}`)} />
      {question.tags.map((tag) => (
        <Tag key={tag} icon={Hash} label={tag} />
      ))}
      {question.source ? <Tag icon={FileText} label={question.source} /> : null}
      <Text variant="caption" tone="muted">
        {t(question.autoClassified ? 'autoClassified' : 'userClassified')}
      </Text>
    </Row>
  );
}

interface QuestionCardProps extends Pick<ComponentProps<typeof WithPieces>, 'menuOf'> {
  question: Question;
  withText: boolean;
}

function QuestionCard({ question, withText, menuOf }: QuestionCardProps): ReactElement {
  const t = useQuestionStrings();
  const navigator = useNavigator();
  const [view, setView] = useState<(typeof VIEWS)[number]>('blank');
  const touchUp = (): void => navigator.navigate('TouchUp', { questionId: question.id });
  return (
    <Card flush>
      <Row wrap style={styles.tools}>
        <View style={styles.views}>
          {hasHandwriting(question) ? (
            <Text variant="small" tone="muted" style={styles.notice}>
              {t('handwriting')}
            </Text>
          ) : (
            <Segmented
              label={t('view')}
              options={VIEWS}
              labelOf={(each: typeof view) => t(`view.${each}`)}
              value={view}
              onChange={setView}
            />
          )}
        </View>
        <Button kind="quiet" icon={Eraser} label={t('touchUp')} onPress={touchUp} />
      </Row>
      <Divider />
      <WithPieces pieces={question.pieces} original={view === 'original'} menuOf={menuOf}>
        <QuestionPicture question={question} original={view === 'original'} />
      </WithPieces>
      {withText && question.text ? (
        <>
          <Divider />
          <Column style={styles.text}>
            <MathText>{question.text}</MathText>
          </Column>
        </>
      ) : null}
    </Card>
  );
}

function AnswerCard({ question }: { question: Question }): ReactElement {
  const t = useQuestionStrings();
  const language = useLanguage();
  const answer = useMemo(() => answerOf(question, language), [question, language]);
  const [unanswered] = useState(!answer.correctAnswer);
  const edit = useQuickEdit(question.id);
  return (
    <Card>
      {question.slip && (
        <Row>
          <Tag tone="wrong" label={t('slip', { slip: slipName(question.slip, language) })} />
        </Row>
      )}
      <AnswerView
        question={question.text}
        answer={answer}
        given={question.myAnswer}
        pictures={question.answerPictures}
      />
      {unanswered && <QuickAnswer question={question} onAnswer={(correctAnswer) => edit({ correctAnswer })} />}
      {!answer.correctAnswer && question.answerPictures.length === 0 && (
        <AddWorkedAnswer target={{ questionId: question.id }} />
      )}
      <Passage label={t('field.note')} text={question.note} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { padding: space.sm, rowGap: 0 },
  views: { flexBasis: '50%', flexGrow: 1 },
  notice: { paddingLeft: space.sm },
  text: { padding: space.lg },
});
