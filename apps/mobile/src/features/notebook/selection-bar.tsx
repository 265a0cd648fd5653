import { SUBJECTS, type Subject } from '@notebook/domain';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PenLine from 'lucide-react-native/icons/pen-line';
import Printer from 'lucide-react-native/icons/printer';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useData } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Menu, Tool, Toolbar, useToast, useUndoToast } from '../../ui/index.ts';
import { LabelSheet } from './label-sheet.tsx';
import { useStrings } from './strings.ts';

interface SelectionBarProps {
  selected: ReadonlySet<string>;
  onDone(): void;
}

export function SelectionBar({ selected, onDone }: SelectionBarProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const toast = useToast();
  const offerUndo = useUndoToast();
  const { questions } = useData();
  const [moving, setMoving] = useState(false);
  const [labelling, setLabelling] = useState(false);
  const questionIds = [...selected];
  const count = selected.size;
  const disabled = count === 0;

  const openWith = (screen: 'Redo' | 'NewSheet') => (): void => {
    navigator.navigate(screen, { questionIds });
    onDone();
  };

  async function move(subject: Subject): Promise<void> {
    await questions.editEach(questionIds, () => ({ subject }));
    toast({ message: t('moved', { count, subject: common(`subject.${subject}`) }) });
    onDone();
  }

  async function remove(): Promise<void> {
    offerUndo(t('deleted', { count }), await questions.remove(questionIds));
    onDone();
  }

  return (
    <Toolbar>
      <Tool icon={PenLine} label={t('redo')} disabled={disabled} onPress={openWith('Redo')} />
      <Tool icon={Printer} label={t('sheet')} disabled={disabled} onPress={openWith('NewSheet')} />
      <Tool icon={Tags} label={t('label')} disabled={disabled} onPress={() => setLabelling(true)} />
      <Tool icon={FolderInput} label={t('move')} disabled={disabled} onPress={() => setMoving(true)} />
      <Tool icon={Trash} label={common('delete')} disabled={disabled} onPress={remove} />
      <Menu
        open={moving}
        title={t('moveTo')}
        onClose={() => setMoving(false)}
        items={SUBJECTS.map((subject) => ({ label: common(`subject.${subject}`), onPress: () => move(subject) }))}
      />
      {labelling && <LabelSheet selected={selected} onSaved={onDone} onClose={() => setLabelling(false)} />}
    </Toolbar>
  );
}
