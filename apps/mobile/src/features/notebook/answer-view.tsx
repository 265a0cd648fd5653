import type { ReactElement } from 'react';
import { MathText } from '../../typeset/index.ts';
import { Column, Text } from '../../ui/index.ts';
import { AnswerLines } from '../review/answer-lines.tsx';
import { AnswerSourceTag } from '../review/answer-source.tsx';
import { useReviewStrings } from '../review/strings.ts';
import type { Answer } from './answer.ts';
import { useDetailStrings } from './detail-strings.ts';

/** A `$$…$$` formula may hold line breaks of its own. */
const LINE = /(?:\$\$[^$]+\$\$|[^\r\n])+/g;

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

/** Text under its label, with its lines apart like steps of working; nothing when it is empty. */
export function Passage({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Column gap="sm">
        {text.match(LINE)?.map((line, order) => (
          <MathText key={order}>{line}</MathText>
        ))}
      </Column>
    </Column>
  );
}
