import { FlashList } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Sheet, useData, useQuestions, useSheet } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import {
  Button,
  Chip,
  Column,
  IconButton,
  RuledCard,
  Screen,
  space,
  Text,
  useDiscardGuard,
  useToast,
  useUndoToast,
} from '../../ui/index.ts';
import { useSheetStrings } from './strings.ts';
import { TickRow } from './tick-row.tsx';
import { useSheetActions } from './use-sheet-actions.ts';
import { useSheetStanding } from './use-sheet-standing.ts';

export function SheetScreen({ route }: ScreenProps<'Sheet'>): ReactElement {
  const sheet = useSheet(route.params.sheetId);
  return sheet ? <Marking sheet={sheet} /> : <Screen>{null}</Screen>;
}

/** A tick becomes an attempt, which cannot be taken back, so ticks are gathered here until they are saved. */
function Marking({ sheet }: { sheet: Sheet }): ReactElement {
  const t = useSheetStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const toast = useToast();
  const offerUndo = useUndoToast();
  const { sheets } = useData();
  const { share } = useSheetActions();
  const { facts, score } = useSheetStanding(sheet);
  const all = useQuestions();
  const byId = useMemo(() => new Map(all.map((question) => [question.id, question])), [all]);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [withAnswers, setWithAnswers] = useState(false);
  const count = Object.keys(ticks).length;
  const release = useDiscardGuard(count > 0);

  function tick(questionId: string, correct: boolean): void {
    setTicks(({ [questionId]: before, ...others }) =>
      before === correct ? others : { ...others, [questionId]: correct },
    );
  }

  async function save(): Promise<void> {
    await sheets.tick(sheet.id, ticks);
    setTicks((now) => Object.fromEntries(Object.entries(now).filter(([questionId]) => !(questionId in ticks))));
    toast({ message: t('counted', { count }) });
  }

  async function remove(): Promise<void> {
    release();
    navigator.goBack();
    offerUndo(t('deleted'), await sheets.remove(sheet.id));
  }

  const head = (
    <Column style={styles.head}>
      <RuledCard>
        <View>
          <Text variant="title" tone="accent" tabular>
            {score}
          </Text>
          <Text variant="small" tone="muted">
            {facts}
          </Text>
        </View>
      </RuledCard>
      <View style={styles.guide}>
        <Text variant="small" tone="muted">
          {t('tickHint')}
        </Text>
        <Chip
          role="checkbox"
          label={t('showAnswers')}
          trailingIcon={withAnswers ? Eye : EyeOff}
          selected={withAnswers}
          onPress={() => setWithAnswers(!withAnswers)}
        />
      </View>
    </Column>
  );

  return (
    <Screen
      title={sheet.title}
      scroll={false}
      actions={<IconButton icon={Trash} label={common('delete')} onPress={remove} />}
      footer={
        count > 0 ? (
          <Button label={t('saveTicks', { count })} onPress={save} />
        ) : (
          <Button icon={Printer} label={t('share')} onPress={() => share(sheet)} />
        )
      }
    >
      <FlashList
        data={sheet.questionIds}
        keyExtractor={(id) => id}
        renderItem={({ item: id, index }) => (
          <TickRow
            number={index + 1}
            question={byId.get(id)}
            withAnswer={withAnswers}
            saved={id in sheet.ticks}
            correct={sheet.ticks[id] ?? ticks[id]}
            onTick={(correct) => tick(id, correct)}
          />
        )}
        ListHeaderComponent={head}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  guide: { alignItems: 'flex-start' },
});
