import type { GradeItem, RestoredPage } from '@notebook/domain';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { instructionOf } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { MathText } from '../../typeset/index.ts';
import {
  Button,
  Card,
  Column,
  IconButton,
  Row,
  radius,
  space,
  Tag,
  Text,
  Touchable,
  themedStyles,
  useAction,
} from '../../ui/index.ts';
import { AnswerLines } from '../question/answer-lines.tsx';
import { AnswerSourceTag } from '../question/answer-source.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { Excerpt } from './excerpt.tsx';
import { ItemVerdict, useItemName } from './item-verdict.tsx';
import type { NumberedItem } from './items.ts';
import { useStrings } from './strings.ts';

interface ItemCardProps {
  item: NumberedItem;
  page: RestoredPage;
  inNotebook: boolean;
  onMark(correct: boolean): Promise<unknown>;
  onFix(): void;
}

export function ItemCard({ item, page, inNotebook, onMark, onFix }: ItemCardProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const questionText = useQuestionStrings();
  const styles = useStyles();
  const { run: overrule, busy } = useAction(() => onMark(!item.correct));
  const name = useItemName()(item);
  return (
    <Card flush role="group" aria-label={name}>
      <Row gap="xs" style={styles.heading}>
        <Row grow wrap>
          <Text variant="small" tone="muted" strong>
            {name}
          </Text>
          <ItemVerdict item={item} />
        </Row>
        {item.correct !== null && (
          <Touchable disabled={busy} onPress={overrule} style={styles.overrule}>
            <Text variant="small" tone="accent" maxFontSizeMultiplier={1.3}>
              {common(item.correct ? 'markWrong' : 'markRight')}
            </Text>
          </Touchable>
        )}
        <IconButton icon={Pencil} tone="muted" label={t('fixReading')} onPress={onFix} />
      </Row>
      <Column gap="sm" style={styles.body}>
        <Instruction item={item} />
        {!item.correct && <Excerpt page={page} item={item} />}
        {item.question ? <MathText>{item.question}</MathText> : null}
        <Solution item={item} />
        {(inNotebook || item.markedByUser) && (
          <Row wrap gap="xs">
            {inNotebook && <Tag tone="accent" icon={NotebookPen} label={questionText('inNotebook')} />}
            {item.markedByUser && <Tag label={t('byYou')} />}
          </Row>
        )}
        {item.correct === null && <VerdictButtons onMark={onMark} />}
      </Column>
    </Card>
  );
}

export function Instruction({ item }: { item: GradeItem }): ReactElement | null {
  const instruction = instructionOf(item);
  return instruction ? (
    <MathText variant="small" tone="muted">
      {instruction}
    </MathText>
  ) : null;
}

export function VerdictButtons({ onMark }: Pick<ItemCardProps, 'onMark'>): ReactElement {
  const t = useCommonStrings();
  return (
    <Row wrap>
      <Button grow kind="danger" icon={X} label={t('markWrong')} onPress={() => onMark(false)} />
      <Button grow kind="right" icon={Check} label={t('markRight')} onPress={() => onMark(true)} />
    </Row>
  );
}

export function Solution({ item }: { item: GradeItem }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { detected, expected, correct, explanation, answerSource } = item;
  // Our answer and working would go on blaming a pupil whom the user has found right.
  if (item.markedByUser && correct)
    return <AnswerLines answers={[{ label: t('detected'), text: detected, tone: 'text' }]} />;
  return (
    <>
      <AnswerLines
        answers={[
          { label: t('detected'), text: detected, tone: correct === false ? 'wrong' : 'text' },
          { label: t(answerSource === 'key' ? 'expectedByKey' : 'expected'), text: expected, tone: 'right' },
        ]}
      />
      {explanation ? (
        <View style={!correct && styles.explanation}>
          <MathText variant="small" tone={correct ? 'muted' : 'text'}>
            {explanation}
          </MathText>
        </View>
      ) : null}
      <AnswerSourceTag source={answerSource} question={item.question} answer={expected} explanation={explanation} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
  overrule: { justifyContent: 'center', paddingHorizontal: space.xs },
  body: { paddingBottom: space.lg, paddingHorizontal: space.lg },
  explanation: { backgroundColor: colors.canvas, borderRadius: radius.sm, padding: space.md },
}));
