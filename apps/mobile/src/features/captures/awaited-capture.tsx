import { type CaptureFailure, type Piece, readsPieces } from '@notebook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useCapture, useData, useIsStranded, useStanding } from '../../data/index.ts';
import { useCommonStrings, useLanguage, useProblemStrings } from '../../i18n/index.ts';
import { Banner } from '../../ui/index.ts';
import { CaptureStatus } from './capture-status.tsx';
import { useCaptureStrings } from './strings.ts';

interface AwaitedCaptureProps {
  id: string;
  /** Whether `onProcess` uses one of a free day's scans. */
  costsScan?: boolean;
  onProcess(): Promise<void>;
}

/** How the capture that a question or page waits for is getting on. If it is gone, the photo can be processed anew. */
export function AwaitedCapture({ id, costsScan, onProcess }: AwaitedCaptureProps): ReactElement | null {
  const t = useCaptureStrings();
  const capture = useCapture(id);
  const { premium } = useStanding();
  if (useIsStranded(id)) {
    const message = t(costsScan && !premium ? 'strandedForScan' : 'stranded');
    return <Banner icon={Eraser} message={message} action={{ label: t('process'), onPress: onProcess }} />;
  }
  if (capture?.failure && readsPieces(capture)) return <PieceFailure failure={capture.failure} onRetry={onProcess} />;
  return capture ? <CaptureStatus capture={capture} /> : null;
}

/** The user never sees the capture that reads a piece, so there is none to delete or retake. */
function PieceFailure({ failure, onRetry }: { failure: CaptureFailure; onRetry(): Promise<void> }): ReactElement {
  const { premium } = useStanding();
  const reason = useProblemStrings()(failure);
  const message = useCaptureStrings()(premium ? 'pieceFailed' : 'pieceFailedForScan', { reason });
  const action = { label: useCommonStrings()('retry'), onPress: onRetry };
  return <Banner icon={CircleAlert} tone="wrong" message={message} action={action} />;
}

interface AwaitedPieceProps {
  pieces: readonly Piece[];
  onChange(piece: Piece): unknown;
}

/** The same for the first of a question's pieces that still has its handwriting. */
export function AwaitedPiece({ pieces, onChange }: AwaitedPieceProps): ReactElement | null {
  const { captures } = useData();
  const language = useLanguage();
  const piece = pieces.find(({ blankImageKey }) => !blankImageKey);
  if (!piece) return null;
  const process = (): Promise<void> => captures.processPiece(piece, onChange, language);
  return <AwaitedCapture costsScan id={piece.captureId ?? piece.id} onProcess={process} />;
}
