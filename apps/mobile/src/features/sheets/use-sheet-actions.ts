import { newId, type OnProgress, type Sheet, useData } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { usePorts } from '../../ports/context.ts';
import { usePrinter } from '../../printing/index.ts';
import { useQuestionStrings } from '../question/strings.ts';
import { composeSheet, type SheetWords } from './compose-sheet.ts';
import type { SheetOptions } from './options.ts';
import { useSheetStrings } from './strings.ts';

interface SheetActions {
  make(title: string, questionIds: readonly string[], options: SheetOptions, onProgress: OnProgress): Promise<Sheet>;
  share(sheet: Sheet): Promise<void>;
}

export function useSheetActions(): SheetActions {
  const t = useSheetStrings();
  const common = useCommonStrings();
  const questionText = useQuestionStrings();
  const language = useLanguage();
  const printer = usePrinter();
  const data = useData();
  const { images } = usePorts();
  const words: SheetWords = {
    fields: [t('print.name'), t('print.date'), t('print.score')],
    answers: t('print.answers'),
    noAnswer: t('noAnswer'),
    fromModel: questionText('fromModel'),
    fromMarker: t('print.fromMarker'),
    shared: (first, last) => (first === last ? t('question', { number: first }) : t('print.shared', { first, last })),
    subject: (subject) => common(`subject.${subject}`),
    page: (page, pages) => t('print.page', { page, pages }),
  };
  return {
    async make(title, ids, options, onProgress) {
      const questions = await data.questions.get(ids);
      const order = { title, questions, options, language, words, seed: data.clock.nowMs() };
      const { documents, questionIds } = await composeSheet(order, { media: data.media, images });
      const pdfUri = await printer.print(documents, onProgress);
      return data.sheets.create({ id: newId(), title, questionIds, options, pdfUri });
    },
    share: async ({ pdfKey, title }) => printer.share(await data.media.uri(pdfKey), title),
  };
}
