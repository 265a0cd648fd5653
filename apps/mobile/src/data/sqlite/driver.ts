export type SqlValue = string | number;

/** One open connection, used by nothing else. The storage sends one statement at a time, and its own transactions. */
export interface SqlDriver {
  /** Resolves to the rows, each by column name; none for a statement that returns none. */
  execute(sql: string, params: SqlValue[]): Promise<Record<string, unknown>[]>;
}
