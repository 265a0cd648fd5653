import { type Attempt, daysBetween, type Question } from '@notebook/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useAttempts, useData, useToday } from '../../data/index.ts';
import { useCommonStrings, useFormatDay } from '../../i18n/index.ts';
import { Button, Card, Divider, ListRow, Menu, Section, Verdict } from '../../ui/index.ts';
import { MasteryMark } from '../question/mastery-mark.tsx';
import { useQuestionStrings } from '../question/strings.ts';

const FIRST_SHOWN = 5;

/** What the pupil typed may be the right answer, so it shows only `withAnswers`. */
export function RedoHistory({ question, withAnswers }: { question: Question; withAnswers: boolean }): ReactElement {
  const t = useQuestionStrings();
  const common = useCommonStrings();
  const { questions } = useData();
  const formatDay = useFormatDay();
  const today = useToday();
  const attempts = [...(useAttempts(question.id) ?? [])].reverse();
  const [expanded, setExpanded] = useState(false);
  const [chosen, setChosen] = useState<Attempt | null>(null);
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
        {shown.map((attempt) => (
          <ListRow
            key={attempt.id}
            label={formatDay(attempt.answeredOn, today)}
            detail={(withAnswers && attempt.typedAnswer) || undefined}
            trailing={<Verdict correct={attempt.correct} />}
            onPress={() => setChosen(attempt)}
          />
        ))}
        {shown.length < attempts.length && (
          <Button kind="quiet" label={t('allRedos', { count: attempts.length })} onPress={() => setExpanded(true)} />
        )}
      </Card>
      {chosen && (
        <Menu
          open
          title={`${formatDay(chosen.answeredOn, today)} · ${common(chosen.correct ? 'right' : 'wrong')}`}
          onClose={() => setChosen(null)}
          items={[
            {
              icon: chosen.correct ? X : Check,
              label: common(chosen.correct ? 'markWrong' : 'markRight'),
              onPress: () => questions.overrule(question.id, chosen.id, !chosen.correct),
            },
          ]}
        />
      )}
    </Section>
  );
}
