import type { GradeItem } from '@notebook/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { type CaptureView, contentOfItem, UnreachableError, useData, useGrade } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import {
  type Action,
  Button,
  EmptyState,
  FailedState,
  IconButton,
  LoadingState,
  Menu,
  Row,
  Screen,
} from '../../ui/index.ts';
import { useCaptureStrings } from '../captures/strings.ts';
import { useDeleteCapture } from '../captures/use-delete-capture.ts';
import { useAddToNotebook } from '../review/use-add-to-notebook.tsx';
import { ScanningTips } from '../scanner/tips.tsx';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { ItemList } from './item-list.tsx';
import { itemsIn, undecided } from './items.ts';
import { useStrings } from './strings.ts';
import { useChangeGrade } from './use-change-grade.ts';

export function HomeworkResult({ capture }: { capture: CaptureView }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const captureText = useCaptureStrings();
  const navigator = useNavigator();
  const startScan = useStartScan();
  const remove = useDeleteCapture(capture);
  const { captures, questions } = useData();
  const [menuOpen, setMenuOpen] = useState(false);
  const { result, query } = useGrade(capture.id, capture.tutorPending);
  const change = useChangeGrade(capture.id);
  const items = result?.items ?? [];
  const { questionIds, add, offer } = useAddToNotebook(
    capture.id,
    items.map(({ questionId }) => questionId),
  );

  const firstSeen = result !== undefined && !capture.reviewed;
  useEffect(() => {
    if (firstSeen) captures.markReviewed(capture.id).catch(console.warn);
  }, [firstSeen, captures, capture.id]);

  function addWrong(wrong: readonly GradeItem[]): Promise<unknown> {
    return add(
      wrong.map((item) => ({
        ...contentOfItem(item),
        id: item.questionId,
        save: () => questions.addGradeItems(capture.id, [item]),
      })),
    );
  }

  function mainAction(): Action {
    if (items.length === 0) return { label: t('scanAgain'), onPress: () => startScan({ mode: 'homework' }, 'replace') };
    const wrong = itemsIn('wrong', items).filter(({ questionId }) => !questionIds.has(questionId));
    return wrong.length > 0
      ? { label: t('addWrong'), onPress: () => addWrong(wrong) }
      : { label: common('done'), onPress: navigator.goBack };
  }

  const rest = undecided(items).map(({ index }) => index);
  const markRest = (): Promise<void> =>
    change({ kind: 'verdict', indexes: rest, correct: true }, t('restMarked', { count: rest.length }));

  function content(): ReactElement {
    if (result && items.length > 0) return <ItemList {...{ capture, result }} added={questionIds} />;
    if (result) {
      return (
        <>
          <EmptyState icon={SearchX} title={t('nothingTitle')} body={t('nothingBody')} />
          <ScanningTips />
        </>
      );
    }
    if (!query.isError && !query.isPaused) return <LoadingState />;
    return <FailedState error={query.error ?? new UnreachableError()} onRetry={() => void query.refetch()} />;
  }

  const pages = capture.pages.map(({ pageKey, size }) => ({ pageKey, size }));
  return (
    <Screen
      title={captureText('title.homework')}
      scroll={items.length === 0}
      actions={<IconButton icon={Ellipsis} label={common('more')} onPress={() => setMenuOpen(true)} />}
      footer={
        result && (
          <Row wrap>
            {rest.length > 0 && <Button grow kind="secondary" label={t('restRight')} onPress={markRest} />}
            <Button grow {...mainAction()} />
          </Row>
        )
      }
    >
      {content()}
      {offer}
      <Menu
        open={menuOpen}
        title={captureText('title.homework')}
        onClose={() => setMenuOpen(false)}
        items={[
          {
            icon: ListChecks,
            label: t('key'),
            disabled: items.length === 0,
            onPress: () => navigator.navigate('AnswerKey', { captureId: capture.id }),
          },
          {
            icon: SquareDashed,
            label: t('boxQuestions'),
            onPress: () => navigator.navigate('BoxQuestions', { pages }),
          },
          { icon: Trash, label: captureText('deleteCapture'), danger: true, onPress: remove },
        ]}
      />
    </Screen>
  );
}
