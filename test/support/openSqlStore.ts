import { createSqlEventStore } from '../../src/infrastructures/sql/createSqlEventStore';
import { openSqlite } from './sqlite';

/** The SQL store on real SQLite, with a log of its statements and a way to fail any one of them. */
export const openSqlStore = async (fileBytes?) => {
  const database = await openSqlite(fileBytes);
  const statements = [];
  let failingAt = null;

  const execute = async (sql, params) => {
    const place = statements.push({ sql, params }) - 1;
    if (place === failingAt) throw new Error('disk I/O error');
    return database.execute(sql, params);
  };
  const failStatement = (passing) => {
    failingAt = statements.length + passing;
  };

  const store = await createSqlEventStore({ ...database, execute });
  return { ...store, database, statements, failStatement, failNextWrite: () => failStatement(1) };
};
