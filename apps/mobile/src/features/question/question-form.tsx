import { DIFFICULTIES, ERROR_TYPES, MAX, type QuestionEdit, SUBJECTS } from '@notebook/domain';
import type { ReactElement } from 'react';
import { useCommonStrings } from '../../i18n/index.ts';
import type { QuestionTarget } from '../../navigation/routes.ts';
import { ChoiceChips, Column } from '../../ui/index.ts';
import { FormulaField } from './formula-field.tsx';
import { SourceField, TagField } from './label-fields.tsx';
import { WorkedAnswer } from './question-picture.tsx';
import { AddWorkedAnswer, QuickAnswer } from './quick-answers.tsx';
import { useQuestionStrings } from './strings.ts';

export type QuestionFormValue = Required<QuestionEdit>;

interface QuestionFormProps {
  target: QuestionTarget;
  value: QuestionFormValue;
  nearbyTags?: readonly string[];
  /** With only the field that changed. */
  onChange(edit: QuestionEdit): void;
}

export function QuestionForm({ target, value, nearbyTags, onChange }: QuestionFormProps): ReactElement {
  const t = useQuestionStrings();
  const common = useCommonStrings();
  const field = (name: 'text' | 'myAnswer' | 'correctAnswer' | 'explanation' | 'note', maxLength: number) => ({
    label: t(`field.${name}`),
    placeholder: t(`placeholder.${name}`),
    value: value[name],
    maxLength,
    onChangeText: (text: string) => onChange({ [name]: text }),
  });
  return (
    <Column gap="lg">
      <FormulaField {...field('text', MAX.textLength)} />
      <FormulaField {...field('myAnswer', MAX.answerLength)} />
      <FormulaField {...field('correctAnswer', MAX.answerLength)} />
      <QuickAnswer question={value} onAnswer={(correctAnswer) => onChange({ correctAnswer })} />
      <WorkedAnswer pictures={value.answerPictures} onChange={(answerPictures) => onChange({ answerPictures })} />
      <AddWorkedAnswer target={target} />
      <ChoiceChips
        label={common('subject')}
        options={SUBJECTS}
        labelOf={(subject) => common(`subject.${subject}`)}
        value={value.subject}
        onChange={(subject) => onChange({ subject })}
      />
      <ChoiceChips
        label={common('difficulty')}
        options={DIFFICULTIES}
        labelOf={(difficulty) => common(`difficulty.${difficulty}`)}
        value={value.difficulty}
        onChange={(difficulty) => onChange({ difficulty })}
      />
      <ChoiceChips
        label={common('errorType')}
        options={ERROR_TYPES}
        labelOf={(errorType) => common(`errorType.${errorType}`)}
        value={value.errorType}
        onChange={(errorType) => onChange({ errorType })}
      />
      <TagField
        value={value.tags}
        subject={value.subject}
        text={value.text}
        nearby={nearbyTags}
        onChange={(tags) => onChange({ tags })}
      />
      {'questionId' in target && <SourceField value={value.source} onChange={(source) => onChange({ source })} />}
      <FormulaField {...field('explanation', MAX.textLength)} />
      <FormulaField {...field('note', MAX.textLength)} autoCapitalize="sentences" autoCorrect />
    </Column>
  );
}
