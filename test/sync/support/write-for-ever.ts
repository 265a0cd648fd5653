/** Rewrites every question with a rising number, all in one write, and prints each number once it is stored. */
import { writeSync } from 'node:fs';
import { aRow, openStoreAt } from './store.ts';

const { questions } = await openStoreAt(process.argv[2]!);
let round = Number([...questions.summaries.values()][0]!.note);
for (;;) {
  const note = String(++round);
  await questions.update(questions.summaries.keys(), ({ id }) => aRow(id, note));
  writeSync(1, `${note}\n`);
  await questions.saveSnapshotIfStale();
}
