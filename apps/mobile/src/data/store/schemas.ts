import type { RxJsonSchema } from 'rxdb';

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
    version: 0,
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

/** RxDB refuses a schema that has changed, and checks no row against one. So these stay, and `migrate` changes rows. */
export const collections = {
  questions: { schema: tableSchema({ ...synced, attempts: list, unsentAttemptIds: list }) },
  papers: { schema: tableSchema(synced) },
  captures: {
    schema: tableSchema({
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
  },
  entries: { schema: entrySchema },
};
