import { MAX_SESSION_QUESTIONS } from '@notebook/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type QuestionSummary, useQuestions, useToday } from '../../data/index.ts';
import { useCommonStrings, useFormatDay } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import {
  type Action,
  Button,
  Card,
  Divider,
  layout,
  Row,
  RuledCard,
  Screen,
  space,
  Text,
  Touchable,
  Verdict,
} from '../../ui/index.ts';
import { MasteryMark } from '../question/mastery-mark.tsx';
import { Stem } from '../question/stem.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { isJudged } from './session.ts';
import { useRedoStrings } from './strings.ts';
import type { Redoing } from './use-redo-session.ts';

export function RedoSummary({ session, unasked, startRound }: Redoing): ReactElement {
  const t = useRedoStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const all = useQuestions();
  const results = session.turns.filter(isJudged).flatMap(({ questionId, stage }) => {
    const question = all.find(({ id }) => id === questionId);
    return question ? { question, correct: stage === 'right' } : [];
  });
  const wrong = results.filter(({ correct }) => !correct).map(({ question }) => question);
  const skipped = session.turns.filter((turn) => !isJudged(turn)).length;

  const remarks = [
    wrong.length > 0 && t('wrongReturn', { count: wrong.length }),
    wrong.length === 0 && results.length > 0 && t('allRight'),
    skipped > 0 && t('skipped', { count: skipped }),
  ].filter((remark) => remark !== false);
  const steps: Action[] = [
    wrong.length > 0 && { label: t('redoWrong', { count: wrong.length }), onPress: () => startRound(wrong) },
    unasked.length > 0 && {
      label: t('nextRound', { count: Math.min(unasked.length, MAX_SESSION_QUESTIONS) }),
      onPress: () => startRound(unasked),
    },
    { label: common('done'), onPress: navigator.goBack },
  ].filter((step) => step !== false);

  return (
    <Screen
      kind="modal"
      title={t('summary')}
      footer={
        <Row wrap>
          {steps.map((step, order) => (
            <Button
              key={step.label}
              grow
              kind={order === 0 ? 'primary' : 'secondary'}
              style={order === 0 && styles.first}
              {...step}
            />
          ))}
        </Row>
      }
    >
      <RuledCard>
        <Text variant="display" tone="accent" tabular maxFontSizeMultiplier={1.5}>
          {results.length > 0
            ? t('score', { right: results.length - wrong.length, total: results.length })
            : t('noneAnswered')}
        </Text>
        <Text tone="muted">{remarks.join(' ')}</Text>
      </RuledCard>
      {results.length > 0 && (
        <Card flush>
          {results.map((result, order) => (
            <Fragment key={result.question.id}>
              {order > 0 && <Divider />}
              <Result {...result} />
            </Fragment>
          ))}
        </Card>
      )}
    </Screen>
  );
}

function Result({ question, correct }: { question: QuestionSummary; correct: boolean }): ReactElement {
  const detail = useQuestionStrings();
  const navigator = useNavigator();
  const day = useFormatDay()(question.nextDue, useToday());
  return (
    <Touchable onPress={() => navigator.navigate('Question', { questionId: question.id })} style={styles.result}>
      <Stem question={question} />
      <Row wrap gap="md" style={styles.facts}>
        <Verdict correct={correct} />
        <MasteryMark mastery={question.mastery} streak={question.streak} />
        <Text variant="caption" tone="muted" style={layout.shrink}>
          {detail('nextDue', { day })}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  first: { width: '100%' },
  result: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  facts: { rowGap: space.xs },
});
