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
  cancelLabel?: string;
  danger?: boolean;
}
type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmHost above it')),
);

export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const t = useCommonStrings();
  const [asked, setAsked] = useState<(Confirmation & { resolve(agreed: boolean): void }) | null>(null);
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setAsked({ ...confirmation, resolve })),
    [],
  );
  async function answer(agreed: boolean): Promise<void> {
    setAsked(null);
    await afterSheetCloses();
    asked?.resolve(agreed);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <BottomSheet
          open
          title={asked.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                kind={asked.danger ? 'danger' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => answer(true)}
              />
              <Button kind="quiet" label={asked.cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
            </>
          }
        >
          {asked.body ? <Text tone="muted">{asked.body}</Text> : null}
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}

/** Asks before a screen with unsaved work is left. Call the result just before leaving on purpose, as after a save. */
export function useDiscardGuard(unsaved: boolean, title?: string, onDiscard?: () => void): () => void {
  const t = useCommonStrings();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = { title: title ?? t('discardTitle'), confirmLabel: t('discard'), cancelLabel: t('keepEditing') };
    if (!released.current) {
      if (!(await confirm({ ...question, danger: true }))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
