import { SUBJECTS, type Subject } from '@notebook/domain';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PenLine from 'lucide-react-native/icons/pen-line';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useData } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import {
  type Action,
  type Glyph,
  Icon,
  layout,
  Menu,
  Row,
  space,
  Text,
  type Tone,
  Touchable,
  useAction,
  useToast,
  useUndoToast,
} from '../../ui/index.ts';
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
  const questionIds = [...selected];
  const count = selected.size;
  const disabled = count === 0;

  const openWith = (screen: 'Redo' | 'NewSheet') => (): void => {
    navigator.navigate(screen, { questionIds });
    onDone();
  };

  async function move(subject: Subject): Promise<void> {
    await questions.move(questionIds, subject);
    toast({ message: t('moved', { count, subject: common(`subject.${subject}`) }) });
    onDone();
  }

  async function remove(): Promise<void> {
    offerUndo(t('deleted', { count }), await questions.remove(questionIds));
    onDone();
  }

  return (
    <Row gap="xs" style={styles.bar}>
      <Tool icon={PenLine} tone="accent" label={t('redo')} disabled={disabled} onPress={openWith('Redo')} />
      <Tool icon={Printer} tone="accent" label={t('sheet')} disabled={disabled} onPress={openWith('NewSheet')} />
      <Tool icon={FolderInput} tone="accent" label={t('move')} disabled={disabled} onPress={() => setMoving(true)} />
      <Tool icon={Trash} tone="wrong" label={common('delete')} disabled={disabled} onPress={remove} />
      <Menu
        open={moving}
        title={t('moveTo')}
        onClose={() => setMoving(false)}
        items={SUBJECTS.map((subject) => ({ label: common(`subject.${subject}`), onPress: () => move(subject) }))}
      />
    </Row>
  );
}

function Tool({ icon, tone, label, disabled, onPress }: Action & { icon: Glyph; tone: Tone }): ReactElement {
  const { run, busy } = useAction(onPress);
  return (
    <Touchable disabled={disabled || busy} onPress={run} style={[layout.grow, layout.centre, styles.tool]}>
      <Icon glyph={icon} tone={tone} />
      <Text variant="caption" tone={tone} strong centred maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: -space.xs }, tool: { gap: space.xs } });
