export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. Callers serialize calls. */
  execute: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
};
