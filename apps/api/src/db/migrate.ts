import { type Migration, Migrator } from 'kysely';
import type { Database } from './database.ts';
import * as notebook from './migrations/0001-notebook.ts';
import * as accounts from './migrations/0002-accounts.ts';
import * as pages from './migrations/0003-pages.ts';
import * as addedFields from './migrations/0004-added-fields.ts';
import * as photoBudget from './migrations/0005-photo-budget.ts';
import * as documents from './migrations/0006-documents.ts';
import * as consents from './migrations/0007-consents.ts';
import * as corrections from './migrations/0008-corrections.ts';
import * as settledPhones from './migrations/0009-settled-phones.ts';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-notebook': notebook,
  '0002-accounts': accounts,
  '0003-pages': pages,
  '0004-added-fields': addedFields,
  '0005-photo-budget': photoBudget,
  '0006-documents': documents,
  '0007-consents': consents,
  '0008-corrections': corrections,
  '0009-settled-phones': settledPhones,
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
