import { openAsync } from '@op-engineering/op-sqlite';

import type { SqlDriver, SqlRow } from '../clients/sqlDriver';

export const createOpSqliteDriver = async (fileName: string): Promise<SqlDriver> => {
  const database = await openAsync({ name: fileName });

  return {
    execute: async (sql, params) => (await database.execute(sql, params)).rows as SqlRow[],
    close: () => database.closeAsync(),
  };
};
