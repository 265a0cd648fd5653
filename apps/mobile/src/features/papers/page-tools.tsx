import { addRotation, type Paper } from '@notebook/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Eraser from 'lucide-react-native/icons/eraser';
import Files from 'lucide-react-native/icons/files';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useData } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Tool, Toolbar, useUndoToast } from '../../ui/index.ts';
import { useCropStrings } from '../crop/strings.ts';
import { useQuestionStrings } from '../question/strings.ts';
import { useStrings } from './strings.ts';

interface ToolsProps {
  paper: Paper;
  index: number;
}

export function PageTools({ paper, index, onArrange }: ToolsProps & { onArrange(): void }): ReactElement {
  const t = useStrings();
  const crop = useCropStrings();
  const questionText = useQuestionStrings();
  const navigator = useNavigator();
  const { papers } = useData();
  const page = paper.pages[index]!;

  function boxQuestions(): void {
    const restored = paper.pages.filter(({ restoredPageKey }) => restoredPageKey);
    const pages = restored.map(({ pageKey, size, rotation }) => ({ pageKey, size, rotation }));
    navigator.navigate('BoxQuestions', { pages, startAt: restored.indexOf(page) });
  }

  return (
    <Toolbar>
      <Tool
        icon={Eraser}
        label={questionText('touchUp')}
        disabled={!page.restoredPageKey}
        onPress={() => navigator.navigate('TouchUp', { paperId: paper.id, pageId: page.id })}
      />
      <Tool icon={SquareDashed} label={t('boxQuestions')} disabled={!page.restoredPageKey} onPress={boxQuestions} />
      <Tool
        repeats
        icon={RotateCw}
        label={crop('rotate')}
        onPress={() => papers.editPage(paper.id, page.id, { rotation: addRotation(page.rotation, 90) })}
      />
      <Tool icon={Files} label={t('arrange')} onPress={onArrange} />
    </Toolbar>
  );
}

export function ArrangeTools({ paper, index }: ToolsProps): ReactElement {
  const t = useStrings();
  const { papers } = useData();
  const undoToast = useUndoToast();
  const { id, split } = paper.pages[index]!;
  const last = paper.pages.length - 1;
  return (
    <Toolbar>
      <Tool
        repeats
        icon={ArrowLeft}
        label={t('earlier')}
        disabled={index === 0}
        onPress={() => papers.movePage(paper.id, id, index - 1)}
      />
      <Tool
        repeats
        icon={ArrowRight}
        label={t('later')}
        disabled={index === last}
        onPress={() => papers.movePage(paper.id, id, index + 1)}
      />
      <Tool
        icon={Columns2}
        label={t(split ? 'keepWhole' : 'split')}
        onPress={() => papers.editPage(paper.id, id, { split: !split })}
      />
      <Tool
        icon={Trash}
        label={t('removePage')}
        disabled={last === 0}
        onPress={async () => undoToast(t('pageRemoved'), await papers.removePage(paper.id, id))}
      />
    </Toolbar>
  );
}
