import type { Quad, Size } from '@notebook/domain';
import { adviseOnFrame, type FrameAdvice, findPage, type GreyGrid } from '@notebook/domain/page-finder';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, type Ref, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { frameOf, useLayoutSize } from '../../gestures/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { usePorts } from '../../ports/context.ts';
import type { CameraHandle } from '../../ports/index.ts';
import { Button, Column, EmptyState, LoadingState, layout, useColors, useIsShortPhone } from '../../ui/index.ts';
import { outlinePath } from '../crop/crop-overlay.tsx';
import { useStrings } from './strings.ts';
import { TipBar } from './tips.tsx';
import type { CameraAccess } from './use-camera-access.ts';

interface ViewfinderProps {
  access: CameraAccess;
  cameraRef: Ref<CameraHandle>;
  torch: boolean;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { device } = usePorts();
  const isShort = useIsShortPhone();
  const { state, retry } = props.access;
  if (state === 'asking') return <LoadingState />;
  if (state === 'granted') return <LiveView {...props} />;
  const action =
    state === 'denied'
      ? { label: t('openSettings'), onPress: () => device.openSettings() }
      : { label: common('retry'), onPress: retry };
  return (
    <View style={styles.notice}>
      <ScrollView tabIndex={0} style={styles.words}>
        <EmptyState icon={isShort ? null : CameraOff} title={t(`${state}.title`)} body={t(`${state}.body`)} />
      </ScrollView>
      <Button kind="secondary" {...action} style={styles.action} />
    </View>
  );
}

function LiveView({ access, cameraRef, torch }: ViewfinderProps): ReactElement {
  const { camera } = usePorts();
  const { accent, notice } = useColors();
  const [stage, onLayout] = useLayoutSize();
  const [page, setPage] = useState<{ corners: Quad; within: Size } | null>(null);
  const [advice, setAdvice] = useState<FrameAdvice | null>(null);
  const previous = useRef<{ grid: GreyGrid; advice: FrameAdvice | null } | null>(null);

  function onFrame(grid: GreyGrid): void {
    const corners = findPage(grid);
    const latest = adviseOnFrame(grid, previous.current?.grid ?? null, corners);
    // Two frames must agree, or the bar would flicker.
    if (latest === previous.current?.advice) setAdvice(latest);
    previous.current = { grid, advice: latest };
    setPage(corners && { corners, within: grid });
  }

  const color = advice ? notice : accent;
  return (
    <Column grow>
      <TipBar advice={advice} />
      <View style={layout.grow} onLayout={onLayout}>
        <camera.View
          ref={cameraRef}
          active={access.active}
          torch={torch}
          onFrame={onFrame}
          onError={access.reportFault}
        />
        {page && (
          <View aria-hidden testID="page-edges" style={[StyleSheet.absoluteFill, styles.edges]}>
            <Svg {...stage}>
              <Path
                d={outlinePath(frameOf(stage, page.within), page.corners)}
                fill={color}
                fillOpacity={0.16}
                stroke={color}
                strokeWidth={3}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center' },
  words: { flexGrow: 0 },
  action: { alignSelf: 'center' },
  edges: { pointerEvents: 'none' },
});
