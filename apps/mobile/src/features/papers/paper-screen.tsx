import { clamp, type Paper } from '@notebook/domain';
import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useData, usePaper } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { BottomBar, Button, EmptyState, IconButton, Menu, Screen, useUndoToast } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { DetailsSheet } from './details-sheet.tsx';
import { PageNotices } from './page-notices.tsx';
import { PageStrip } from './page-strip.tsx';
import { ArrangeTools, PageTools } from './page-tools.tsx';
import { PageViewer } from './page-viewer.tsx';
import { useStrings } from './strings.ts';
import { useExport } from './use-export.ts';

/** It closes once its paper is gone, whichever phone deleted it. */
export function PaperScreen({ route }: ScreenProps<'Paper'>): ReactElement | null {
  const navigator = useNavigator();
  const paper = usePaper(route.params.paperId);
  const closing = useIsFocused() && !paper;
  useEffect(() => {
    if (closing) navigator.goBack();
  }, [closing, navigator]);
  return paper && <OpenPaper paper={paper} />;
}

/** The shown page stays in view when it is moved. It gives way to a new page, or to its neighbour when it is removed. */
function useShownPage({ pages }: Paper): [number, (index: number) => void] {
  const [shown, setShown] = useState({ pages, index: 0 });
  const within = (index: number): number => clamp(index, 0, Math.max(0, pages.length - 1));
  const show = (index: number): void => setShown({ pages, index: within(index) });
  if (pages === shown.pages) return [shown.index, show];
  const added = pages.findIndex(({ id }) => !shown.pages.some((before) => before.id === id));
  const moved = pages.findIndex(({ id }) => id === shown.pages[shown.index]?.id);
  const index = within([added, moved].find((found) => found >= 0) ?? shown.index);
  show(index);
  return [index, show];
}

function OpenPaper({ paper }: { paper: Paper }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { papers } = useData();
  const startScan = useStartScan();
  const undoToast = useUndoToast();
  const exporting = useExport(paper);
  const [index, show] = useShownPage(paper);
  const [arranging, setArranging] = useState(false);
  const [sheet, setSheet] = useState<'menu' | 'title' | 'subject' | null>(null);
  const page = paper.pages[index];
  const title = paper.title || t('untitled');
  const addPages = { icon: FilePlus, label: t('addPages'), onPress: () => startScan({ paperId: paper.id }) };
  return (
    <Screen
      title={title}
      scroll={false}
      actions={<IconButton icon={Ellipsis} label={common('more')} onPress={() => setSheet('menu')} />}
      footer={
        arranging ? (
          <Button kind="secondary" label={common('done')} onPress={() => setArranging(false)} />
        ) : (
          <Button {...exporting} disabled={!page} />
        )
      }
    >
      {page ? (
        <>
          {!arranging && <PageNotices paper={paper} page={page} />}
          <PageViewer
            key={`${page.pageKey} ${page.rotation}`}
            page={page}
            number={index + 1}
            onSwipe={(by) => show(index + by)}
          />
          <PageStrip pages={paper.pages} index={index} onChoose={show} onAdd={addPages.onPress} />
          <BottomBar>
            {arranging ? (
              <ArrangeTools paper={paper} index={index} />
            ) : (
              <PageTools paper={paper} index={index} onArrange={() => setArranging(true)} />
            )}
          </BottomBar>
        </>
      ) : (
        <EmptyState icon={FilePlus} title={t('pageCount', { count: 0 })} action={addPages} />
      )}
      <Menu
        open={sheet === 'menu'}
        title={title}
        onClose={() => setSheet(null)}
        items={[
          { icon: Printer, label: t('share'), disabled: !page, onPress: exporting.onPress },
          { icon: Pencil, label: t('rename'), onPress: () => setSheet('title') },
          { icon: TagIcon, label: t('changeSubject'), onPress: () => setSheet('subject') },
          addPages,
          {
            icon: Trash,
            label: t('deletePaper'),
            danger: true,
            onPress: async () => undoToast(t('deleted'), await papers.remove(paper.id)),
          },
        ]}
      />
      {sheet && sheet !== 'menu' && (
        <DetailsSheet paper={paper} renaming={sheet === 'title'} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
