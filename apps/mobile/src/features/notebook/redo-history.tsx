import { daysBetween, type Question } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { useAttempts, useToday } from '../../data/index.ts';
import { useFormatDay } from '../../i18n/index.ts';
import { Button, Card, Divider, ListRow, Section, Verdict } from '../../ui/index.ts';
import { MasteryMark } from '../question/mastery-mark.tsx';
import { useQuestionStrings } from '../question/strings.ts';

const FIRST_SHOWN = 5;

/** What the pupil typed may be the right answer, so it shows only `withAnswers`. */
export function RedoHistory({ question, withAnswers }: { question: Question; withAnswers: boolean }): ReactElement {
  const t = useQuestionStrings();
  const formatDay = useFormatDay();
  const today = useToday();
  const attempts = [...(useAttempts(question.id) ?? [])].reverse();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? attempts : attempts.slice(0, FIRST_SHOWN);
  const daysLate = daysBetween(question.nextDue, today);
  return (
    <Section title={t('history')} aside={<MasteryMark mastery={question.mastery} streak={question.streak} />}>
      <Card flush>
        <ListRow
          label={
            daysLate > 0 ? t('overdue', { count: daysLate }) : t('nextDue', { day: formatDay(question.nextDue, today) })
          }
          detail={t('streak', { streak: question.streak, day: formatDay(question.createdOn, today) })}
        />
        {shown.length > 0 && <Divider />}
        {shown.map(({ id, answeredOn, correct, typedAnswer }) => (
          <ListRow
            key={id}
            label={formatDay(answeredOn, today)}
            detail={withAnswers && typedAnswer ? typedAnswer : undefined}
            trailing={<Verdict correct={correct} />}
          />
        ))}
        {shown.length < attempts.length && (
          <Button kind="quiet" label={t('allRedos', { count: attempts.length })} onPress={() => setExpanded(true)} />
        )}
      </Card>
    </Section>
  );
}
