import { MAX, type Paper, paperRules, paperSchema } from '@notebook/domain';
import { deleteCapturesOfPapers } from '../captures/lifecycle.ts';
import type { EditableCollection } from './push-editable.ts';
import { recordTable } from './rows.ts';

export const paperTable = recordTable('papers', paperSchema, paperRules, ['pages']);

export const papers: EditableCollection<Paper> = {
  kind: 'paper',
  rules: paperRules,
  isTooLarge: ({ pages }) => pages.length > MAX.pages,
  load: paperTable.load,

  async save(account, versions, jobs) {
    await paperTable.save(account, versions);
    const deletedIds = versions.flatMap(({ document }) => (document.deleted ? [document.id] : []));
    if (deletedIds.length > 0) await deleteCapturesOfPapers(account, jobs, deletedIds);
  },
};
