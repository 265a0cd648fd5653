import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { useCommonStrings } from '../i18n/index.ts';
import { afterSheetCloses, BottomSheet } from './bottom-sheet.tsx';
import { Button } from './button.tsx';
import { Text } from './text.tsx';

interface Confirmation {
  title: string;
  body?: string;
  confirmLabel: string;
  /** A second way to go on. */
  otherLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}
type Choice = 'confirm' | 'other' | null;
type Choose = (confirmation: Confirmation) => Promise<Choice>;

const ConfirmContext = createContext<Choose>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmHost above it')),
);

export function useChoice(): Choose {
  return use(ConfirmContext);
}

export function useConfirm(): (confirmation: Omit<Confirmation, 'otherLabel'>) => Promise<boolean> {
  const choose = useChoice();
  return useCallback(async (confirmation) => (await choose(confirmation)) === 'confirm', [choose]);
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const t = useCommonStrings();
  const [asked, setAsked] = useState<(Confirmation & { resolve(choice: Choice): void }) | null>(null);
  const confirm = useCallback<Choose>(
    (confirmation) => new Promise((resolve) => setAsked({ ...confirmation, resolve })),
    [],
  );
  async function answer(choice: Choice): Promise<void> {
    setAsked(null);
    await afterSheetCloses();
    asked?.resolve(choice);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <BottomSheet
          open
          title={asked.title}
          onClose={() => answer(null)}
          footer={
            <>
              <Button
                kind={asked.danger ? 'danger' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => answer('confirm')}
              />
              {asked.otherLabel ? (
                <Button kind="secondary" label={asked.otherLabel} onPress={() => answer('other')} />
              ) : null}
              <Button kind="quiet" label={asked.cancelLabel ?? t('cancel')} onPress={() => answer(null)} />
            </>
          }
        >
          {asked.body ? <Text tone="muted">{asked.body}</Text> : null}
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}

/** Asks whether unsaved work may be dropped. */
export function useMayDiscard(title?: string): () => Promise<boolean> {
  const t = useCommonStrings();
  const confirm = useConfirm();
  const labels = { confirmLabel: t('discard'), cancelLabel: t('keepEditing') };
  return () => confirm({ ...labels, title: title ?? t('discardTitle'), danger: true });
}

/** Asks before a screen with unsaved work is left. Call the result just before leaving on purpose, as after a save. */
export function useDiscardGuard(unsaved: boolean, title?: string, onDiscard?: () => void): () => void {
  const mayDiscard = useMayDiscard(title);
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      if (!(await mayDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
