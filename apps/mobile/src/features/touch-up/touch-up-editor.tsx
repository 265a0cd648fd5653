import { type BrushStroke, MAX, type Point, type Rotation, rotateSize } from '@notebook/domain';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Framed, pointOn, Stage, useFingerDrawing, useViewport, ZoomButton } from '../../gestures/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Picture, type PictureSource, StoredImage } from '../../pictures/index.ts';
import {
  Button,
  Column,
  IconButton,
  layout,
  onPaper,
  radius,
  Screen,
  Segmented,
  space,
  Text,
  themedStyles,
  useDiscardGuard,
} from '../../ui/index.ts';
import { BRUSH_WIDTHS, type BrushSize, BrushSizes } from './brush-sizes.tsx';
import { useStrings } from './strings.ts';
import { brushStroke, drawn, type History, redone, undone } from './strokes.ts';

const TOOLS = ['erase', 'restore', 'move'] as const;

interface TouchUpEditorProps {
  source: PictureSource;
  rotation?: Rotation;
  onSave(strokes: BrushStroke[]): Promise<void>;
}

export function TouchUpEditor({ source, rotation = 0, onSave }: TouchUpEditorProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const navigator = useNavigator();
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('erase');
  const [size, setSize] = useState<BrushSize>('medium');
  const [saved] = useState(source.strokes);
  const [{ strokes, redoable }, setHistory] = useState<History>({ strokes: saved, redoable: [] });
  const release = useDiscardGuard(strokes.length !== saved.length || strokes.at(-1) !== saved.at(-1));
  const viewport = useViewport(rotateSize(source.size, rotation), space.md);
  const { frame } = viewport;

  const width = BRUSH_WIDTHS[size];
  const strokeOf = (line: Point[]): BrushStroke =>
    brushStroke(line, { tool: tool === 'restore' ? tool : 'erase', width }, frame, rotation);
  const { points, beginStroke } = useFingerDrawing({
    frame,
    onStroke: (line) => setHistory((before) => drawn(before, strokeOf(line))),
  });
  const full = strokes.length >= MAX.brushStrokes;
  const tip = points.length > 0 && pointOn(frame, points.at(-1)!);

  async function finish(): Promise<void> {
    await onSave([...strokes]);
    release();
    navigator.goBack();
  }

  return (
    <Screen kind="modal" title={t('title')} scroll={false} footer={<Button label={common('done')} onPress={finish} />}>
      <View style={styles.desk}>
        <View style={[layout.centre, styles.hint]}>
          <Text variant="caption" tone={full ? 'notice' : 'muted'} centred maxFontSizeMultiplier={1.3}>
            {t(full ? 'full' : `hint.${tool}`)}
          </Text>
        </View>
        <Stage
          viewport={viewport}
          beginDrag={tool === 'move' || full ? (at) => ({ move: viewport.beginPan(at) }) : beginStroke}
        >
          <Framed frame={frame} size={source.size} rotation={rotation}>
            <Picture
              source={{ ...source, strokes: tip ? [...strokes, strokeOf(points)] : strokes }}
              label={t('picture')}
            >
              {tool === 'restore' && (
                <View aria-hidden style={[StyleSheet.absoluteFill, styles.ghost]}>
                  <StoredImage mediaKey={source.originalKey} label="" style={layout.grow} />
                </View>
              )}
            </Picture>
          </Framed>
          {tip && (
            <View style={[styles.tip, { height: width, left: tip.x - width / 2, top: tip.y - width / 2, width }]} />
          )}
        </Stage>
      </View>
      <Column gap="xs" style={styles.tools}>
        <View style={layout.row}>
          <BrushSizes value={size} onChange={setSize} />
          <IconButton
            repeats
            icon={Undo2}
            label={common('undo')}
            disabled={strokes.length === 0}
            onPress={() => setHistory(undone)}
          />
          <IconButton
            repeats
            icon={Redo2}
            label={t('redo')}
            disabled={redoable.length === 0}
            onPress={() => setHistory(redone)}
          />
          <ZoomButton viewport={viewport} />
        </View>
        <Segmented
          label={t('tool')}
          options={TOOLS}
          labelOf={(each) => t(`tool.${each}`)}
          value={tool}
          onChange={(each) => setTool(each)}
        />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { backgroundColor: colors.sunken, flex: 1 },
  hint: { minHeight: 40, paddingHorizontal: space.lg, paddingTop: space.sm },
  ghost: { opacity: 0.25 },
  tip: { borderColor: onPaper.accent, borderRadius: radius.round, borderWidth: 1.5, position: 'absolute' },
  tools: { paddingBottom: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
