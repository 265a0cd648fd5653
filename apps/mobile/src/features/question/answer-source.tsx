import { type AnswerSource, REPORT_REASONS } from '@notebook/domain';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useData } from '../../data/index.ts';
import { defineStrings } from '../../i18n/index.ts';
import { IconButton, Menu, Row, Tag, useToast } from '../../ui/index.ts';
import { useQuestionStrings } from './strings.ts';

interface Answered {
  question: string;
  answer: string;
  explanation: string;
}

/** Marks a tutor's answer as a model's, and lets the user report it. Any other needs no label. */
export function AnswerSourceTag({ source, ...answered }: Answered & { source: AnswerSource }): ReactElement | null {
  const t = useQuestionStrings();
  if (source !== 'tutor') return null;
  return (
    <Row wrap>
      <Tag icon={Sparkles} tone="notice" label={t('fromModel')} />
      <ReportButton {...answered} />
    </Row>
  );
}

function ReportButton(answered: Answered): ReactElement {
  const t = useReportStrings();
  const { api } = useData();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const reasons = REPORT_REASONS.map((reason) => ({
    label: t(reason),
    async onPress() {
      await api.reportAnswer({ body: { reason, ...answered } });
      toast({ message: t('sent') });
    },
  }));
  return (
    <>
      <IconButton icon={Flag} tone="muted" label={t('report')} onPress={() => setOpen(true)} />
      <Menu open={open} title={t('report')} items={reasons} onClose={() => setOpen(false)} />
    </>
  );
}

const useReportStrings = defineStrings('report', {
  en: {
    report: 'Report this answer',
    wrong: 'It is wrong',
    unsuitable: 'It is harmful or unfit for a child',
    sent: 'Thank you. The question and this answer were sent to us.',
  },
  zh: {
    report: '举报这个答案',
    wrong: '答案有误',
    unsuitable: '内容有害或不适合孩子',
    sent: '谢谢，题目和这个答案已发送给我们。',
  },
});
