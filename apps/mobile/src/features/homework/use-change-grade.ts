import { type GradeChange, useData } from '../../data/index.ts';
import { useUndoToast } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** Makes a change, says what it did to the marks and to the notebook, and offers to undo it. */
export function useChangeGrade(captureId: string): (change: GradeChange, done: string) => Promise<void> {
  const t = useStrings();
  const { grades } = useData();
  const offerUndo = useUndoToast();
  return async (change, done) => {
    const { withdrawn, kept, undo } = await grades.change(captureId, change);
    const news = [done, withdrawn > 0 && t('withdrawn', { count: withdrawn }), kept > 0 && t('kept', { count: kept })];
    offerUndo(news.filter(Boolean).join('\n'), undo);
  };
}
