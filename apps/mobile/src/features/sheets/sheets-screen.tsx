import { FlashList } from '@shopify/flash-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type QuestionSummary, type Sheet, useDueQuestions, useQuestions, useSheets } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { type Action, Button, Card, EmptyState, type Glyph, ListRow, Menu, Screen, space } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { useSheetStrings } from './strings.ts';
import { useSheetStanding } from './use-sheet-standing.ts';

export function SheetsScreen(): ReactElement {
  const t = useSheetStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const startScan = useStartScan();
  const sheets = useSheets();
  const hasQuestions = useQuestions().length > 0;
  const due = useDueQuestions();
  const unmastered = useQuestions({ masteries: ['new', 'learning'] });
  const [choosing, setChoosing] = useState(false);

  const from = (icon: Glyph, name: 'fromDue' | 'fromUnmastered', questions: readonly QuestionSummary[]): Action => ({
    icon,
    label: t(name, { count: questions.length }),
    disabled: questions.length === 0,
    onPress: () => navigator.navigate('NewSheet', { questionIds: questions.map(({ id }) => id) }),
  });
  const sources = [
    from(CalendarCheck, 'fromDue', due),
    from(Target, 'fromUnmastered', unmastered),
    { icon: ListChecks, label: t('choose'), onPress: () => navigator.navigate('NewSheet') },
  ];
  const main = hasQuestions
    ? { icon: Plus, label: t('newSheet'), onPress: () => setChoosing(true) }
    : { label: common('scan'), onPress: startScan };

  return (
    <Screen title={t('title')} scroll={sheets.length === 0} footer={<Button {...main} />}>
      {sheets.length === 0 ? (
        <EmptyState icon={Printer} title={t('empty')} body={t(hasQuestions ? 'emptyBody' : 'scanFirst')} />
      ) : (
        <FlashList
          data={sheets}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SheetRow sheet={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      <Menu open={choosing} title={t('newSheet')} items={sources} onClose={() => setChoosing(false)} />
    </Screen>
  );
}

function SheetRow({ sheet }: { sheet: Sheet }): ReactElement {
  const navigator = useNavigator();
  const { facts, score } = useSheetStanding(sheet);
  return (
    <Card flush style={styles.row}>
      <ListRow
        icon={FileText}
        label={sheet.title}
        detail={`${facts} · ${score}`}
        onPress={() => navigator.navigate('Sheet', { sheetId: sheet.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: space.lg, marginVertical: space.xs } });
