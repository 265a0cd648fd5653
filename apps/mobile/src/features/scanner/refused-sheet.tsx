import type { ReactElement } from 'react';
import { useProblemStrings } from '../../i18n/index.ts';
import { BottomSheet, Button, Column, Text } from '../../ui/index.ts';
import { useStrings } from './strings.ts';
import { ScanningTips } from './tips.tsx';
import type { Refused } from './use-scan.ts';

interface RefusedSheetProps extends Refused {
  onClose(): void;
  onKeep(): void;
}

export function RefusedSheet({ refusals, among, onClose, onKeep }: RefusedSheetProps): ReactElement {
  const t = useStrings();
  const problem = useProblemStrings();
  const failures = [...new Set(refusals.map(({ failure }) => failure))];
  const flawed = refusals.some(({ shot }) => shot);
  return (
    <BottomSheet
      open
      title={
        among === 1 ? t(flawed ? 'flawedOnly' : 'refusedOnly') : t('refusedSome', { refused: refusals.length, among })
      }
      onClose={onClose}
      footer={
        <>
          <Button label={t(flawed ? 'retake' : 'understood')} onPress={onClose} />
          {flawed && <Button kind="quiet" label={t('useAnyway')} onPress={onKeep} />}
        </>
      }
    >
      {failures.map((failure) => {
        const positions = refusals.filter((refusal) => refusal.failure === failure).map(({ position }) => position);
        return (
          <Column key={failure} gap="xs">
            {among > 1 && (
              <Text variant="small" tone="muted" strong>
                {t('positions', { count: positions.length, positions: positions.join(t('separator')) })}
              </Text>
            )}
            <Text>{problem(failure)}</Text>
          </Column>
        );
      })}
      {(flawed || failures.includes('image-too-small')) && <ScanningTips />}
    </BottomSheet>
  );
}
