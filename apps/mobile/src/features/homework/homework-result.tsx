import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { type CaptureView, UnreachableError, useData } from '../../data/index.ts';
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
  Screen,
} from '../../ui/index.ts';
import { useCaptureStrings } from '../captures/strings.ts';
import { useDeleteCapture } from '../captures/use-delete-capture.ts';
import { useAddToNotebook } from '../review/use-add-to-notebook.tsx';
import { ScanningTips } from '../scanner/tips.tsx';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { ItemList } from './item-list.tsx';
import { itemsIn } from './items.ts';
import { useStrings } from './strings.ts';
import { useGrade } from './use-grade.ts';

export function HomeworkResult({ capture }: { capture: CaptureView }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const captureText = useCaptureStrings();
  const navigator = useNavigator();
  const startScan = useStartScan();
  const remove = useDeleteCapture(capture);
  const { captures, questions } = useData();
  const [menuOpen, setMenuOpen] = useState(false);
  const { query, correct } = useGrade(capture.id, capture.tutorPending);
  const result = query.data;
  const items = result?.items ?? [];
  const { questionIds, add, offer } = useAddToNotebook(
    capture.id,
    items.map(({ questionId }) => questionId),
  );

  const firstSeen = result !== undefined && !capture.reviewed;
  useEffect(() => {
    if (firstSeen) captures.markReviewed(capture.id).catch(console.warn);
  }, [firstSeen, captures, capture.id]);

  function mainAction(): Action {
    if (items.length === 0) return { label: t('scanAgain'), onPress: () => startScan({ mode: 'homework' }, 'replace') };
    const candidates = itemsIn('wrong', items)
      .filter(({ questionId }) => !questionIds.has(questionId))
      .map((item) => ({
        id: item.questionId,
        text: item.question,
        myAnswer: item.detected,
        save: () => questions.addGradeItems(capture.id, [item]),
      }));
    return candidates.length > 0
      ? { label: t('addWrong'), onPress: () => add(candidates) }
      : { label: common('done'), onPress: navigator.goBack };
  }

  function content(): ReactElement {
    if (result && items.length > 0)
      return <ItemList {...{ capture, result }} added={questionIds} onCorrect={correct} />;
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
      footer={result && <Button {...mainAction()} />}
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
