import type { AnswerSource } from '@notebook/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Row, Tag } from '../../ui/index.ts';
import { useQuestionStrings } from './strings.ts';

/** Marks a tutor's answer as a model's. Any other needs no label. */
export function AnswerSourceTag({ source }: { source: AnswerSource }): ReactElement | null {
  const t = useQuestionStrings();
  if (source !== 'tutor') return null;
  return (
    <Row>
      <Tag icon={Sparkles} tone="notice" label={t('fromModel')} />
    </Row>
  );
}
