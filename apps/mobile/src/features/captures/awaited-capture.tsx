import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useCapture, useIsStranded } from '../../data/index.ts';
import { Banner } from '../../ui/index.ts';
import { CaptureStatus } from './capture-status.tsx';
import { useCaptureStrings } from './strings.ts';

/** How the capture that a question or page waits for is getting on. If it is gone, the photo can be processed anew. */
export function AwaitedCapture({ id, onProcess }: { id: string; onProcess(): Promise<void> }): ReactElement | null {
  const t = useCaptureStrings();
  const capture = useCapture(id);
  const action = { label: t('process'), onPress: onProcess };
  if (useIsStranded(id)) return <Banner icon={Eraser} message={t('stranded')} action={action} />;
  return capture ? <CaptureStatus capture={capture} /> : null;
}
