import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SchemeContext } from '../../ui/index.ts';
import { CameraStep } from './camera-step.tsx';
import { CropStep } from './crop-step.tsx';
import { PdfStep } from './pdf-step.tsx';
import { RefusedSheet } from './refused-sheet.tsx';
import { useScan } from './use-scan.ts';

/** The camera and the crop screen share one route, so shots and boxes last while the user goes between them. */
export function ScannerScreen({ route }: ScreenProps<'Scanner'>): ReactElement {
  const scan = useScan(route.params);
  const [pdfUri, setPdfUri] = useState<string | null>(null);
  if (pdfUri) {
    const addPages = (uris: string[]): Promise<void> => scan.add(uris, 'crop').then(() => setPdfUri(null));
    return (
      <SchemeContext value="dark">
        <PdfStep uri={pdfUri} room={scan.room} onPages={addPages} onBack={() => setPdfUri(null)} />
      </SchemeContext>
    );
  }
  return (
    <SchemeContext value="dark">
      {scan.cropping === null ? (
        <CameraStep scan={scan} onPdf={setPdfUri} />
      ) : (
        <CropStep scan={scan} index={scan.cropping} />
      )}
      {scan.refused && <RefusedSheet {...scan.refused} onClose={scan.dismissRefused} onKeep={scan.keepFlawed} />}
    </SchemeContext>
  );
}
