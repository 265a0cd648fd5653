import type { Paper } from '@notebook/domain';
import { useState } from 'react';
import { useData } from '../../data/index.ts';
import { usePrinter } from '../../printing/index.ts';
import { useAction, useConfirm } from '../../ui/index.ts';
import { paperDocuments } from './paper-documents.ts';
import { useStrings } from './strings.ts';

/** Shares a paper's PDF: the stored one while it is current and can be had, or else a new one. */
export function useExport(paper: Paper): { label: string; busy: boolean; onPress(): void } {
  const t = useStrings();
  const { media, papers } = useData();
  const printer = usePrinter();
  const confirm = useConfirm();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);

  async function print(): Promise<string> {
    const documents = paperDocuments(media, paper.pages, (done, total) => setProgress({ done, total }));
    const printed = await printer.print(documents).finally(() => setProgress(null));
    return media.uri(await papers.storePdf(paper, printed));
  }

  const { run, busy } = useAction(async () => {
    const count = paper.pages.filter(({ restoredPageKey }) => !restoredPageKey).length;
    const question = {
      title: t('unfinishedTitle'),
      body: t('unfinishedBody', { count }),
      confirmLabel: t('exportAnyway'),
    };
    if (count > 0 && !(await confirm(question))) return;
    const stored = paper.pdfKey && (await media.uri(paper.pdfKey).catch(() => null));
    await printer.share(stored ?? (await print()), paper.title || t('untitled'));
  });
  return { label: progress ? t('exporting', progress) : t('export'), busy, onPress: run };
}
