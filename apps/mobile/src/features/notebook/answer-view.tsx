import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MathText } from '../../typeset/index.ts';
import { Text } from '../../ui/index.ts';
import { AnswerLines } from '../review/answer-lines.tsx';
import { AnswerSourceTag } from '../review/answer-source.tsx';
import { useReviewStrings } from '../review/strings.ts';
import type { Answer } from './answer.ts';
import { useDetailStrings } from './detail-strings.ts';

interface AnswerViewProps {
  answer: Answer;
  /** The pupil's answer, shown beside the correct one. */
  given: string;
}

export function AnswerView({ answer, given }: AnswerViewProps): ReactElement {
  const t = useDetailStrings();
  const review = useReviewStrings();
  return (
    <>
      <AnswerSourceTag source={answer.answerSource} />
      <AnswerLines
        answers={[
          { label: review('field.correctAnswer'), text: answer.correctAnswer, tone: 'right' },
          { label: review('field.myAnswer'), text: given.trim(), tone: 'text' },
        ]}
      />
      {answer.correctAnswer ? null : <Text tone="muted">{t('noAnswer')}</Text>}
      <Passage label={review('field.explanation')} text={answer.explanation} />
    </>
  );
}

/** Text under its label; nothing when it is empty. */
export function Passage({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <MathText>{text}</MathText>
    </View>
  );
}
