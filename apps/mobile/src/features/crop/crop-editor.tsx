import { addRotation, type Crop, MAX, type Quad, type Size, WHOLE_FRAME } from '@notebook/domain';
import CropIcon from 'lucide-react-native/icons/crop';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import SquareX from 'lucide-react-native/icons/square-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Action,
  BottomBar,
  Button,
  Column,
  layout,
  Pager,
  type PagerProps,
  Row,
  Segmented,
  space,
  Text,
  Tool,
  Toolbar,
  typeScale,
  useIsShortPhone,
} from '../../ui/index.ts';
import { CropCanvas } from './crop-canvas.tsx';
import { type CropTask, isUncropped } from './crop-edits.ts';
import { useCropStrings } from './strings.ts';

const TASK_ICONS = { boxes: SquareDashed, corners: CropIcon };

interface CropEditorProps {
  /** Tells one photo from the next. */
  photoId: string;
  photo: ReactNode;
  size: Size;
  crop: Crop;
  /** Where the page finder saw the page. */
  found?: Quad | null;
  /** Done one at a time, since a box around the first question begins right at the page's corner. */
  tasks: readonly [CropTask, ...CropTask[]];
  /** In place of the hints about questions. */
  hint?: string;
  onChange(crop: Crop): void;
  moreTools?: ReactNode;
}

function hintFor({ boxes }: Crop, task: CropTask): 'corners' | 'firstBox' | 'nextBox' | 'full' {
  if (task === 'corners') return task;
  if (boxes.length >= MAX.boxesPerPhoto) return 'full';
  return boxes.length === 0 ? 'firstBox' : 'nextBox';
}

export function CropEditor(props: CropEditorProps): ReactElement {
  const { photoId, photo, size, crop, found, tasks, hint, onChange, moreTools } = props;
  const t = useCropStrings();
  const [task, setTask] = useState(tasks[0]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isShort = useIsShortPhone();
  const otherTask = tasks.find((each) => each !== task);
  const hintSize = isShort ? 'caption' : 'small';
  const doomed = crop.boxes.find(({ id }) => id === selectedId) ?? crop.boxes.at(-1);
  const change = (part: Partial<Crop>) => () => onChange({ ...crop, ...part });
  const tools = {
    boxes: {
      icon: SquareX,
      label: t('deleteBox'),
      disabled: !doomed,
      onPress: change({ boxes: crop.boxes.filter((box) => box !== doomed) }),
    },
    corners:
      isUncropped(crop) && found
        ? { icon: ScanText, label: t('findEdges'), onPress: change({ corners: found }) }
        : {
            icon: Maximize,
            label: t('wholePhoto'),
            disabled: isUncropped(crop),
            onPress: change({ corners: WHOLE_FRAME }),
          },
  };
  return (
    <>
      <Column gap="xs" style={styles.head}>
        {otherTask && !isShort && (
          <Segmented
            label={t('task')}
            options={tasks}
            labelOf={(each) => t(`task.${each}`)}
            value={task}
            onChange={(each) => setTask(each)}
          />
        )}
        {/* Room for two lines, so that the photo stays put when the hint changes. */}
        <View style={[layout.centre, { minHeight: 2 * typeScale[hintSize].lineHeight }]}>
          <Text variant={hintSize} tone="muted" centred aria-live="polite" maxFontSizeMultiplier={1.2}>
            {hint ?? t(`hint.${hintFor(crop, task)}`, { count: crop.boxes.length })}
          </Text>
        </View>
      </Column>
      <CropCanvas
        key={`${photoId} ${crop.rotation}`}
        {...{ size, crop, task, selectedId, onChange }}
        onSelect={setSelectedId}
      >
        {photo}
      </CropCanvas>
      <BottomBar>
        <Toolbar>
          <Tool
            repeats
            icon={RotateCw}
            label={t('rotate')}
            onPress={change({ rotation: addRotation(crop.rotation, 90) })}
          />
          <Tool {...tools[task]} />
          {otherTask && isShort && (
            <Tool icon={TASK_ICONS[otherTask]} label={t(`tool.${otherTask}`)} onPress={() => setTask(otherTask)} />
          )}
          {moreTools}
        </Toolbar>
      </BottomBar>
    </>
  );
}

/** The pager shares the footer's row, which leaves its height to the photo. */
export function CropFooter({ action, ...pager }: PagerProps & { action: Action }): ReactElement {
  return (
    <Row wrap gap="xs" style={layout.centre}>
      <Pager {...pager} />
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space.lg }, action: { flexGrow: 1 } });
