import type { SqlDriver } from '../../src/clients/sqlDriver';
import { createOpSqliteDriver } from '../../src/infrastructures/createOpSqliteDriver';
import { useDevState } from '../devState';

/** Only one tab can have the database's file open, so each tab holds this lock until it closes. */
const waitForOtherTabs = async (): Promise<void> => {
  const slow = setTimeout(() => useDevState.setState({ waitingForTab: true }), 1000);
  await new Promise((granted) => navigator.locks.request('backtime-database', () => new Promise(granted)));
  clearTimeout(slow);
  useDevState.setState({ waitingForTab: false });
};

const ownTurn = waitForOtherTabs();

let opening: Promise<SqlDriver> | null = null;

const open = async (): Promise<SqlDriver> => {
  await ownTurn;
  const driver = await createOpSqliteDriver('backtime.sqlite');

  return {
    // Failing at COMMIT leaves the app a whole change to roll back.
    execute: async (sql, params) => {
      if (sql === 'COMMIT' && useDevState.getState().failNextWrite) {
        useDevState.setState({ failNextWrite: false });
        throw new Error('This write was told to fail');
      }
      return driver.execute(sql, params);
    },
    close: () => {
      opening = null;
      return driver.close();
    },
  };
};

/** op-sqlite's own web build: real SQLite, kept in the browser's private file system. */
export const openBrowserDatabase = (): Promise<SqlDriver> => (opening ??= open());
