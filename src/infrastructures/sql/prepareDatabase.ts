import type { SqlDriver } from '../../clients/sqlDriver';
import { NEWER_DATA } from '../../repositories/eventStore';
import { inTransaction } from './inTransaction';
import { MIGRATIONS } from './migrations';

/** Sets up a new connection and brings its schema up to date, all migrations or none. */
export const prepareDatabase = async (driver: SqlDriver, migrations: string[][] = MIGRATIONS): Promise<void> => {
  await driver.execute('PRAGMA foreign_keys = ON');
  // Deleted rows are overwritten, so that nothing a planner removes stays readable in the file.
  await driver.execute('PRAGMA secure_delete = ON');
  // Up to Android 12, SQLite finds no folder for temporary files, and a large write fails as a disk I/O error.
  await driver.execute('PRAGMA temp_store = MEMORY');

  const [header] = await driver.execute('PRAGMA user_version');
  const version = Number(header!.user_version);
  if (version > migrations.length) throw new Error(NEWER_DATA);
  if (version === migrations.length) return;

  const pending = [...migrations.slice(version).flat(), `PRAGMA user_version = ${migrations.length}`];
  await inTransaction(
    driver,
    pending.map((sql) => ({ sql })),
  );
};
