import { DIFFICULTIES, ERROR_TYPES, MAX, type QuestionEdit, SUBJECTS } from '@notebook/domain';
import type { ReactElement } from 'react';
import { useCommonStrings } from '../../i18n/index.ts';
import { ChoiceChips, Column } from '../../ui/index.ts';
import { FormulaField } from './formula-field.tsx';
import { useQuestionStrings } from './strings.ts';

export type QuestionFormValue = Required<Omit<QuestionEdit, 'strokes'>>;

interface QuestionFormProps {
  value: QuestionFormValue;
  /** With only the field that changed. */
  onChange(edit: QuestionEdit): void;
}

export function QuestionForm({ value, onChange }: QuestionFormProps): ReactElement {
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
      <FormulaField {...field('explanation', MAX.textLength)} />
      <FormulaField {...field('note', MAX.textLength)} autoCapitalize="sentences" autoCorrect />
    </Column>
  );
}
