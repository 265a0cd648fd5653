import { stemOf } from '@notebook/marking';
import type { ReactElement } from 'react';
import type { QuestionSummary } from '../../data/index.ts';
import { MathText } from '../../typeset/index.ts';
import { Text } from '../../ui/index.ts';
import { withBlanksEmptied } from './face.ts';
import { useQuestionStrings } from './strings.ts';

export function Stem({ question: { text, textMayTell } }: { question: QuestionSummary }): ReactElement {
  const line = stemOf(text);
  const stem = textMayTell ? withBlanksEmptied(line) : line;
  return stem ? <MathText numberOfLines={2}>{stem}</MathText> : <NoText />;
}

function NoText(): ReactElement {
  return <Text tone="muted">{useQuestionStrings()('photoQuestion')}</Text>;
}
