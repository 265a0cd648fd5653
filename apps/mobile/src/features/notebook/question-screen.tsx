import type { Question } from '@notebook/domain';
import { slipName } from '@notebook/marking';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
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
import { AwaitedCapture } from '../captures/awaited-capture.tsx';
import { answerOf } from '../question/answer.ts';
import { AnswerView, Passage } from '../question/answer-view.tsx';
import { hasHandwriting, textMayTell } from '../question/face.ts';
import { QuestionPicture } from '../question/question-picture.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { WithQuestion } from '../question/with-question.tsx';
import { useHasSimilar } from '../redo/use-has-similar.ts';
import { RedoHistory } from './redo-history.tsx';
import { useStrings } from './strings.ts';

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

  async function remove(): Promise<void> {
    const undo = await questions.remove([questionId]);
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
      {question.draftRevision === 0 && (
        <AwaitedCapture id={question.captureId} onProcess={() => captures.processQuestion(questionId, language)} />
      )}
      <Classification question={question} />
      <QuestionCard question={question} withText={revealed || !textMayTell(question)} />
      {revealed && <AnswerCard question={question} />}
      {(!revealed || hasSimilar) && (
        <Card flush>
          {!revealed && <ListRow icon={Eye} label={t('showAnswer')} onPress={() => setRevealed(true)} />}
          {!revealed && hasSimilar && <Divider />}
          {hasSimilar && (
            <ListRow
              icon={Shuffle}
              label={t('similar')}
              onPress={() => navigator.navigate('Similar', { questionId })}
            />
          )}
        </Card>
      )}
      <RedoHistory question={question} withAnswers={revealed} />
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
      <Text variant="caption" tone="muted">
        {t(question.autoClassified ? 'autoClassified' : 'userClassified')}
      </Text>
    </Row>
  );
}

function QuestionCard({ question, withText }: { question: Question; withText: boolean }): ReactElement {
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
      <QuestionPicture question={question} original={view === 'original'} />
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
  return (
    <Card>
      {question.slip && (
        <Row>
          <Tag tone="wrong" label={t('slip', { slip: slipName(question.slip, language) })} />
        </Row>
      )}
      <AnswerView answer={answer} given={question.myAnswer} />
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
