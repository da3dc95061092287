import type { SqlDriver, SqlValue } from '../../clients/sqlDriver';

export type Statement = { sql: string; params?: SqlValue[] };

export const inTransaction = async (driver: SqlDriver, statements: Statement[]): Promise<void> => {
  try {
    await driver.execute('BEGIN IMMEDIATE');
    for (const { sql, params } of statements) await driver.execute(sql, params);
    await driver.execute('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back by itself and refuses to do it again.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
};
