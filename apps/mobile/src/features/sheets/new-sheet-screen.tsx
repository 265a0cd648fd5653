import { MAX } from '@notebook/domain';
import { FlashList } from '@shopify/flash-list';
import Image from 'lucide-react-native/icons/image';
import { type ComponentProps, type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalState, useQuestions, useToday } from '../../data/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import {
  Banner,
  Button,
  Column,
  Field,
  ProgressBar,
  Screen,
  Segmented,
  space,
  Text,
  toggled,
  useDiscardGuard,
} from '../../ui/index.ts';
import { QuestionRow, ROW_LIST } from '../notebook/question-row.tsx';
import { textSuffices } from '../question/face.ts';
import { mostOverdueFirst } from '../redo/session.ts';
import {
  DEFAULT_OPTIONS,
  FACES,
  MAX_SHEET_QUESTIONS,
  type SheetOptions,
  SIMILAR_COUNTS,
  WORKING_SPACES,
} from './options.ts';
import { useSheetStrings } from './strings.ts';
import { useSheetActions } from './use-sheet-actions.ts';

/** With no ids, it lists the whole notebook to choose from. */
export function NewSheetScreen({ route }: ScreenProps<'NewSheet'>): ReactElement {
  const t = useSheetStrings();
  const navigator = useNavigator();
  const today = useToday();
  const all = useQuestions();
  const { make, share } = useSheetActions();
  const questionIds = route.params?.questionIds;
  const offered = useMemo(() => {
    const wanted = new Set(questionIds);
    return questionIds ? mostOverdueFirst(all.filter(({ id }) => wanted.has(id))) : all;
  }, [all, questionIds]);

  const [ticked, setTicked] = useState(
    () => new Set(questionIds && offered.slice(0, MAX_SHEET_QUESTIONS).map(({ id }) => id)),
  );
  const toggle = useCallback((id: string) => setTicked((ids) => toggled(ids, id)), []);
  const chosen = offered.filter(({ id }) => ticked.has(id));
  const handwritten = chosen.filter(
    (each) => each.hasUnerasedPiece || (!each.blankImageKey && !each.touchedUp && !textSuffices(each)),
  ).length;
  const tooMany = chosen.length > MAX_SHEET_QUESTIONS;

  const [lastOptions, keepOptions] = useLocalState<SheetOptions>('sheet-options.1');
  const [options, setOptions] = useState({ ...DEFAULT_OPTIONS, ...lastOptions });
  const usualTitle = route.params?.title?.slice(0, MAX.titleLength) || t('usualTitle', { day: today });
  const [title, setTitle] = useState(usualTitle);
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const release = useDiscardGuard(title !== usualTitle);

  async function makePdf(): Promise<void> {
    const ids = chosen.map(({ id }) => id);
    const making = make(title.trim() || usualTitle, ids, options, (done, total) => setProgress({ done, total }));
    const sheet = await making.finally(() => setProgress(null));
    await keepOptions(options);
    // Whoever left meanwhile finds the sheet in the list.
    if (!navigator.isFocused()) return;
    release();
    navigator.replace('Sheet', { sheetId: sheet.id });
    await share(sheet);
  }

  const form = (
    <Column gap="lg" style={styles.form}>
      <Field label={t('titleField')} value={title} maxLength={MAX.titleLength} onChangeText={setTitle} />
      <OptionsForm options={options} onChange={(change) => setOptions({ ...options, ...change })} />
      {handwritten > 0 && <Banner icon={Image} message={t('handwritten', { count: handwritten })} />}
      <Text role="heading" variant="small" tone="muted" strong>
        {t('chosen', { chosen: chosen.length, offered: offered.length })}
      </Text>
    </Column>
  );

  return (
    <Screen
      title={t('newSheet')}
      scroll={false}
      footer={
        <>
          {chosen.length >= MAX_SHEET_QUESTIONS && (
            <Text role="alert" variant="small" tone={tooMany ? 'wrong' : 'muted'} centred>
              {t('atMost', { count: MAX_SHEET_QUESTIONS })}
            </Text>
          )}
          {progress && progress.total > 1 && <ProgressBar label={t('making')} {...progress} />}
          <Button
            label={t(progress ? 'making' : 'makePdf')}
            disabled={chosen.length === 0 || tooMany}
            onPress={makePdf}
          />
        </>
      }
    >
      <FlashList
        {...ROW_LIST}
        data={offered}
        renderItem={({ item }) => (
          <QuestionRow question={item} today={today} selected={ticked.has(item.id)} onOpen={toggle} onToggle={toggle} />
        )}
        ListHeaderComponent={form}
      />
    </Screen>
  );
}

interface OptionsFormProps {
  options: SheetOptions;
  onChange(change: Partial<SheetOptions>): void;
}

function OptionsForm({ options, onChange }: OptionsFormProps): ReactElement {
  const t = useSheetStrings();
  return (
    <>
      <Choice
        label={t('face')}
        hint={options.face === 'text' && t('faceHint')}
        options={FACES}
        labelOf={(face) => t(`face.${face}`)}
        value={options.face}
        onChange={(face) => onChange({ face })}
      />
      <Choice
        label={t('space')}
        options={WORKING_SPACES}
        labelOf={(size) => t(`space.${size}`)}
        value={options.workingSpace}
        onChange={(workingSpace) => onChange({ workingSpace })}
      />
      <Choice
        label={t('similar')}
        hint={options.similar > 0 && t('similarHint')}
        options={SIMILAR_COUNTS}
        labelOf={(count) => t(count ? 'similarEach' : 'noSimilar', { count })}
        value={options.similar}
        onChange={(similar) => onChange({ similar })}
      />
      <Choice
        label={t('key')}
        options={[true, false]}
        labelOf={(answers) => t(`key.${answers}`)}
        value={options.answers}
        onChange={(answers) => onChange({ answers })}
      />
    </>
  );
}

function Choice<Value>({
  hint,
  ...choice
}: ComponentProps<typeof Segmented<Value>> & { hint?: string | false }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="small" tone="muted" strong>
        {choice.label}
      </Text>
      <Segmented {...choice} />
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ form: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
