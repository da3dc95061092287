import type { SqlRow } from '../../clients/sqlDriver';
import type { Plan } from '../../entities/plan';
import type { Statement } from './inTransaction';
import { DEPENDENCIES, EVENTS, TASKS, VENDORS, toEventRow, type Table } from './tables';

/** Well within SQLite's 32,766 parameters. */
const ROWS_A_STATEMENT = 1000;

/** Statements that each bind `fields` for many rows. `sqlFor` is given their placeholders, "(?, ?), (?, ?)". */
const inBatches = <Row extends SqlRow>(rows: Row[], fields: (keyof Row)[], sqlFor: (values: string) => string) => {
  const placeholders = `(${fields.map(() => '?').join(', ')})`;
  const statements: Statement[] = [];
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    statements.push({
      sql: sqlFor(batch.map(() => placeholders).join(', ')),
      params: batch.flatMap((row) => fields.map((field) => row[field]!)),
    });
  }
  return statements;
};

const tableStatements = <Row extends SqlRow & { id: string }>(
  { name, columns, primaryKey }: Table<Row>,
  stored: Row[],
  next: Row[],
): Statement[] => {
  if (stored === next) return [];
  const fields = Object.keys(columns) as (keyof typeof columns)[];

  const dropped = new Map(stored.map((row) => [row.id, row]));
  const changed = next.filter((row) => {
    const old = dropped.get(row.id);
    dropped.delete(row.id);
    return old !== row && (!old || fields.some((field) => old[field] !== row[field]));
  });

  const key = primaryKey.map((field) => columns[field]).join(', ');
  const updates = fields
    .filter((field) => !primaryKey.includes(field))
    .map((field) => `${columns[field]} = excluded.${columns[field]}`)
    .join(', ');
  const deleteSql = (values: string) => `DELETE FROM ${name} WHERE (${key}) IN (SELECT * FROM (VALUES ${values}))`;
  const upsertSql = (values: string) =>
    `INSERT INTO ${name} (${Object.values(columns).join(', ')}) VALUES ${values}
     ON CONFLICT (${key}) DO UPDATE SET ${updates}`;

  return [...inBatches([...dropped.values()], primaryKey, deleteSql), ...inBatches(changed, fields, upsertSql)];
};

/** The statements that turn one stored plan into another, touching only the rows that differ. */
export const planStatements = (stored: Plan | null, next: Plan): Statement[] => [
  ...tableStatements(EVENTS, stored ? [toEventRow(stored.event)] : [], [toEventRow(next.event)]),
  ...tableStatements(VENDORS, stored?.vendors ?? [], next.vendors),
  ...tableStatements(TASKS, stored?.tasks ?? [], next.tasks),
  ...tableStatements(DEPENDENCIES, stored?.dependencies ?? [], next.dependencies),
];
