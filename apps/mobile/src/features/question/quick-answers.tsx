import { ERROR_TYPES, type ErrorType, type Question } from '@notebook/domain';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings } from '../../i18n/index.ts';
import { type QuestionTarget, useNavigator } from '../../navigation/routes.ts';
import { MathText } from '../../typeset/index.ts';
import { Button, Chip, ChipGroup, ChoiceChips, Column, Icon, Row, space, Text, toggled } from '../../ui/index.ts';
import { choicesOf, correctionOf } from './choices.ts';
import { usePieceStrings } from './piece-strings.ts';
import { useQuestionStrings } from './strings.ts';

interface QuickAnswerProps {
  question: Pick<Question, 'text' | 'myAnswer' | 'correctAnswer' | 'correction'>;
  onAnswer(correctAnswer: string): unknown;
}

/** The ways to give the correct answer with one tap. It shows nothing where there is none. */
export function QuickAnswer(props: QuickAnswerProps): ReactElement {
  return (
    <>
      <CorrectionOffer {...props} />
      <AnswerChips {...props} />
    </>
  );
}

/** Handwriting may be misread, so a correction judges no redo until the user has taken it. */
function CorrectionOffer({ question, onAnswer }: QuickAnswerProps): ReactElement | null {
  const t = useQuestionStrings();
  const correction = correctionOf(question);
  if (!correction || question.correctAnswer) return null;
  return (
    <Row wrap>
      <Icon glyph={PenLine} tone="muted" size={20} />
      <Column style={styles.correction}>
        <Text variant="caption" tone="muted">
          {t('fromMarker')}
        </Text>
        <MathText strong>{correction}</MathText>
      </Column>
      <Button kind="secondary" label={t('takeCorrection')} onPress={() => onAnswer(correction)} />
    </Row>
  );
}

function AnswerChips({ question, onAnswer }: QuickAnswerProps): ReactElement | null {
  const t = useQuestionStrings();
  const { options, several } = choicesOf(question);
  if (options.length === 0) return null;
  const given = [...question.correctAnswer.trim()];
  const chosen = given.every((each) => options.includes(each)) ? given : [];
  function choose(option: string): void {
    const next = toggled(several ? chosen : chosen.filter((each) => each === option), option);
    onAnswer([...next].sort().join(''));
  }
  return (
    <ChipGroup role={several ? 'group' : 'radiogroup'} label={t('tapAnswer')}>
      {options.map((option) => (
        <Chip
          key={option}
          role={several ? 'checkbox' : 'radio'}
          label={option}
          selected={chosen.includes(option)}
          onPress={() => choose(option)}
        />
      ))}
    </ChipGroup>
  );
}

export function AddWorkedAnswer({ target }: { target: QuestionTarget }): ReactElement {
  const navigator = useNavigator();
  return (
    <Button
      kind="secondary"
      icon={Camera}
      label={usePieceStrings()('add.answer')}
      onPress={() => navigator.navigate('AddPicture', { target, role: 'answer' })}
    />
  );
}

const KNOWN_ERROR_TYPES: ErrorType[] = ERROR_TYPES.filter((errorType) => errorType !== 'unknown');

export function QuickErrorType(props: { value: ErrorType; onChange(errorType: ErrorType): void }): ReactElement {
  const common = useCommonStrings();
  return (
    <ChoiceChips
      label={useQuestionStrings()('whyWrong')}
      options={KNOWN_ERROR_TYPES}
      labelOf={(errorType) => common(`errorType.${errorType}`)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ correction: { flexBasis: 2 * space.huge, flexGrow: 1, gap: 0 } });
