import type { RxCollectionCreator, RxJsonSchema } from 'rxdb';
import { migrations } from './migrations.ts';

type Schema = RxJsonSchema<Record<string, unknown>>;

const flag = { type: 'boolean' };
const list = { type: 'array' };
const optionalText = { type: ['string', 'null'] };
const optionalObject = { type: ['object', 'null'] };

/** Records inside a row follow the domain's schemas, against which they are checked before they are written. */
function tableSchema(fields: Schema['properties']): Schema {
  const properties = {
    id: { type: 'string', maxLength: 36 },
    seq: { type: 'integer', minimum: 0, maximum: 1e15, multipleOf: 1 },
    ...fields,
  };
  return {
    version: 1,
    type: 'object',
    primaryKey: 'id',
    properties,
    required: Object.keys(properties),
    indexes: ['seq'],
  };
}

const synced = { record: { type: 'object' }, unsent: flag, refusal: optionalText, hidden: flag };

const entrySchema: Schema = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 300 }, json: { type: 'string' } },
  required: ['id', 'json'],
};

/** `openStore` runs the migrations, in larger batches than RxDB would. */
function table(name: keyof typeof migrations, fields: Schema['properties']): RxCollectionCreator {
  return { schema: tableSchema(fields), migrationStrategies: migrations[name], autoMigrate: false };
}

/** Released formats: any change to one needs a higher `version` and a migration. */
export const collections = {
  questions: table('questions', { ...synced, attempts: list, unsentAttemptIds: list }),
  papers: table('papers', synced),
  captures: table('captures', {
    queued: optionalObject,
    server: optionalObject,
    errand: optionalText,
    refusal: optionalText,
    failure: optionalText,
    localDrafts: list,
    filed: flag,
    reviewed: flag,
    hidden: flag,
  }),
  entries: { schema: entrySchema },
};
