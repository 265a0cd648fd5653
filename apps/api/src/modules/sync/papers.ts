import { MAX, type Paper, paperRules, paperSchema } from '@notebook/domain';
import { deleteCapturesOfPapers } from '../captures/deletion.ts';
import type { EditableCollection } from './push-editable.ts';
import { recordTable } from './rows.ts';

export const paperTable = recordTable('papers', paperSchema, paperRules, ['pages']);

export const papers: EditableCollection<Paper> = {
  kind: 'paper',
  rules: paperRules,
  isTooLarge: ({ pages }) => pages.length > MAX.pages,
  load: paperTable.load,
  save: paperTable.save,
  freeCaptures: (account, jobs, deleted) =>
    deleteCapturesOfPapers(
      account,
      jobs,
      deleted.map(({ id }) => id),
    ),
};
