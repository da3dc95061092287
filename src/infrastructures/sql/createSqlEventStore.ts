import { Mutex } from 'async-mutex';

import type { SqlDriver, SqlRow } from '../../clients/sqlDriver';
import type { Plan } from '../../entities/plan';
import type { EventStore } from '../../repositories/eventStore';
import { inTransaction, type Statement } from './inTransaction';
import { planStatements } from './planStatements';
import { prepareDatabase } from './prepareDatabase';
import { DEPENDENCIES, EVENTS, TASKS, VENDORS, fromEventRow, type Table } from './tables';

export const createSqlEventStore = async (driver: SqlDriver): Promise<EventStore> => {
  await prepareDatabase(driver);

  // A statement joins whichever transaction is open on the connection, so reads take their turn too.
  const turns = new Mutex();
  const write = (statements: Statement[]) => turns.runExclusive(() => inTransaction(driver, statements));

  const select = async <Row extends SqlRow>({ name, columns }: Table<Row>, clauses = '', params: string[] = []) => {
    const fields = Object.entries(columns).map(([field, column]) => `${column} AS ${field}`);
    return (await driver.execute(`SELECT ${fields.join(', ')} FROM ${name} ${clauses}`, params)) as Row[];
  };

  const readPlan = async (eventId: string): Promise<Plan | null> => {
    const [[event], vendors, tasks, dependencies] = await Promise.all([
      select(EVENTS, 'WHERE id = ?', [eventId]),
      select(VENDORS, 'WHERE event_id = ? ORDER BY created_at', [eventId]),
      select(TASKS, 'WHERE event_id = ? ORDER BY created_at', [eventId]),
      select(DEPENDENCIES, 'WHERE event_id = ?', [eventId]),
    ]);
    return event ? { event: fromEventRow(event), vendors, tasks, dependencies } : null;
  };

  return {
    listEvents: async () => (await turns.runExclusive(() => select(EVENTS))).map(fromEventRow),
    loadPlan: (eventId) => turns.runExclusive(() => readPlan(eventId)),
    savePlan: (stored, next) => write(planStatements(stored, next)),
    deleteEvent: (eventId) => write([{ sql: 'DELETE FROM events WHERE id = ?', params: [eventId] }]),
    deleteAll: () => write([{ sql: 'DELETE FROM events' }]),
  };
};
