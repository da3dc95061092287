import type { SqlDriver } from '../../src/clients/sqlDriver';
import { createOpSqliteDriver } from '../../src/infrastructures/createOpSqliteDriver';
import { useDevState } from '../devState';
import { waitForOtherTabs } from './waitForOtherTabs';

const ownTurn = waitForOtherTabs();

let opening: Promise<SqlDriver> | null = null;

const open = async (): Promise<SqlDriver> => {
  await ownTurn;
  const driver = await createOpSqliteDriver('backtime.sqlite');

  // SQLite's file layer for browsers never replays a rollback journal, so a tab that closed during COMMIT would
  // leave the file corrupt. It does recover a write-ahead log, which it allows only under an exclusive lock.
  await driver.execute('PRAGMA locking_mode = EXCLUSIVE');
  await driver.execute('PRAGMA journal_mode = WAL');

  return {
    execute: async (sql, params) => {
      if (sql !== 'COMMIT') return driver.execute(sql, params);

      // Failing at COMMIT leaves the app a whole change to roll back.
      if (useDevState.getState().failNextWrite) {
        useDevState.setState({ failNextWrite: false });
        throw new Error('This write was told to fail');
      }
      await driver.execute(sql);
      // Emptying the log keeps deleted text out of it.
      return driver.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    },
    close: () => {
      opening = null;
      return driver.close();
    },
  };
};

/** op-sqlite's own web build: real SQLite, kept in the browser's private file system. */
export const openBrowserDatabase = (): Promise<SqlDriver> => (opening ??= open());
