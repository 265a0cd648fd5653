import type { AnswerPicture } from '@notebook/domain';
import type { ReactElement } from 'react';
import { MathText } from '../../typeset/index.ts';
import { Column, Text } from '../../ui/index.ts';
import type { Answer } from './answer.ts';
import { AnswerLines } from './answer-lines.tsx';
import { AnswerSourceTag } from './answer-source.tsx';
import { WorkedAnswer } from './question-picture.tsx';
import { useQuestionStrings } from './strings.ts';

/** A `$$…$$` formula may hold line breaks of its own. */
const LINE = /(?:\$\$[^$]+\$\$|[^\r\n])+/g;

interface AnswerViewProps {
  question: string;
  answer: Answer;
  /** The pupil's answer, shown beside the correct one. */
  given: string;
  pictures?: readonly AnswerPicture[];
}

export function AnswerView({ question, answer, given, pictures = [] }: AnswerViewProps): ReactElement {
  const t = useQuestionStrings();
  return (
    <>
      <AnswerSourceTag
        source={answer.answerSource}
        question={question}
        answer={answer.correctAnswer}
        explanation={answer.explanation}
      />
      <AnswerLines
        answers={[
          { label: t('field.correctAnswer'), text: answer.correctAnswer, tone: 'right' },
          { label: t('field.myAnswer'), text: given.trim(), tone: 'text' },
        ]}
      />
      <WorkedAnswer pictures={pictures} />
      {answer.correctAnswer || pictures.length > 0 ? null : <Text tone="muted">{t('noAnswer')}</Text>}
      <Passage label={t('field.explanation')} text={answer.explanation} />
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
