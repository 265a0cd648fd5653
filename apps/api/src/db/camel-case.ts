import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/** Renames a result's columns once, not in every row, and leaves their JSON values as they are. */
export class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {});
    const names = columns.map((column) => this.camelCase(column));
    // A wide row that is built up from nothing becomes a hash table, which is slow to read.
    const emptyRow: UnknownRow = Object.fromEntries(names.map((name) => [name, null]));
    const rows = result.rows.map((row) => {
      const renamed = { ...emptyRow };
      for (let at = 0; at < names.length; at++) renamed[names[at]!] = row[columns[at]!];
      return renamed;
    });
    return { ...result, rows };
  }
}
