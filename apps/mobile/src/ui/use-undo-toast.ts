import { UNDO_MS, type Undo } from '../data/services/live.ts';
import { useCommonStrings } from '../i18n/index.ts';
import { useToast } from './toast-context.ts';

/** The offer ends a little before the undo does, so a tap on it never comes too late. */
const OFFER_MS = UNDO_MS * 0.7;

/** Reports a delete and offers to take it back. */
export function useUndoToast(): (message: string, undo: Undo, until?: AbortSignal) => void {
  const t = useCommonStrings();
  const toast = useToast();
  return (message, undo, until) =>
    toast({ message, action: { label: t('undo'), onPress: undo }, durationMs: OFFER_MS, until });
}
