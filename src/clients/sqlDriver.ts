export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. `execute` takes a single statement. */
export type SqlDriver = {
  execute: (sql: string, params?: SqlValue[]) => Promise<SqlRow[]>;
  close: () => Promise<void>;
};
