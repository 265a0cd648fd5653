import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { type QuestionSummary, useQuestion } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { MathText } from '../../typeset/index.ts';
import {
  Card,
  Column,
  Icon,
  layout,
  Row,
  radius,
  space,
  Text,
  Touchable,
  themedStyles,
  Verdict,
} from '../../ui/index.ts';
import { answerOf } from '../question/answer.ts';
import { AnswerSourceTag } from '../question/answer-source.tsx';
import { WorkedAnswer } from '../question/question-picture.tsx';
import { Stem } from '../question/stem.tsx';
import { useSheetStrings } from './strings.ts';

interface TickRowProps {
  /** As printed. A deleted question keeps its row, so the others keep their numbers. */
  number: number;
  question: QuestionSummary | undefined;
  withAnswer: boolean;
  correct: boolean | undefined;
  saved: boolean;
  onTick(correct: boolean): void;
}

export function TickRow({ number, question, withAnswer, correct, saved, onTick }: TickRowProps): ReactElement {
  const styles = useStyles();
  const t = useSheetStrings();
  const common = useCommonStrings();
  return (
    <Card style={[layout.row, styles.row]}>
      <Text strong tabular tone="accent" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
      <Column grow gap="xs">
        {question ? <Stem question={question} /> : <Text tone="muted">{t('questionGone')}</Text>}
        {question && withAnswer && <CorrectAnswer questionId={question.id} />}
      </Column>
      {saved && <Verdict correct={correct === true} />}
      {!saved && question && (
        <Row gap="xs" role="radiogroup" aria-label={t('question', { number })}>
          {(['right', 'wrong'] as const).map((verdict) => {
            const isRight = verdict === 'right';
            const on = correct === isRight;
            return (
              <Touchable
                key={verdict}
                role="radio"
                aria-checked={on}
                onPress={() => onTick(isRight)}
                style={[layout.centre, styles.tick, on && styles[verdict]]}
              >
                <Icon glyph={isRight ? Check : X} tone={on ? verdict : 'muted'} size={20} strong={on} />
                <Text variant="caption" tone={on ? verdict : 'muted'} maxFontSizeMultiplier={1.2}>
                  {common(verdict)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
    </Card>
  );
}

function CorrectAnswer({ questionId }: { questionId: string }): ReactElement | null {
  const t = useSheetStrings();
  const language = useLanguage();
  const question = useQuestion(questionId);
  const answer = useMemo(() => question && answerOf(question, language), [question, language]);
  if (!question || !answer) return null;
  if (!answer.correctAnswer && question.answerPictures.length > 0)
    return <WorkedAnswer pictures={question.answerPictures} />;
  return (
    <View>
      <MathText variant="small" strong tone={answer.correctAnswer ? 'right' : 'muted'}>
        {answer.correctAnswer || t('noAnswer')}
      </MathText>
      <AnswerSourceTag
        source={answer.answerSource}
        question={question.text}
        answer={answer.correctAnswer}
        explanation={answer.explanation}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { marginBottom: space.sm, marginHorizontal: space.lg, padding: space.md },
  tick: { borderColor: colors.line, borderRadius: radius.sm, borderWidth: 1 },
  right: { backgroundColor: colors.rightSoft, borderColor: colors.right },
  wrong: { backgroundColor: colors.wrongSoft, borderColor: colors.wrong },
}));
