import { generateOutline } from '../../../dev/samples/generateOutline';
import { planStatements } from '../../../src/infrastructures/sql/planStatements';
import { edited, setDuration } from '../../support/editing';
import { openSqlStore } from '../../support/openSqlStore';
import { planOf } from '../../support/plans';

it.each([
  { tasks: 15, vendors: 10, links: 20 },
  { tasks: 120, vendors: 40, links: 450 },
  { tasks: 300, vendors: 100, links: 5000 },
])('writes one row for a duration change among $tasks tasks and $links links', async (size) => {
  const store = await openSqlStore();
  const rowsWritten = async () => (await store.database.execute('SELECT total_changes() AS total'))[0].total;
  const plan = planOf(generateOutline('Trade fair', size, 'rows'));
  await store.savePlan(null, plan);
  const before = await rowsWritten();

  await store.savePlan(plan, edited(plan, setDuration(plan, plan.tasks[7].name, 1)));

  expect((await rowsWritten()) - before).toBe(1);
});

it('writes nothing for an equal plan', () => {
  const plan = planOf('Garden wedding');

  expect(planStatements(plan, JSON.parse(JSON.stringify(plan)))).toEqual([]);
});

it.each([1, 5])('finds %i rows of each table to delete, and all that cascades from them, by index', async (count) => {
  const store = await openSqlStore();
  const plan = planOf('Garden wedding');
  const [vendors, tasks, dependencies] = [plan.vendors, plan.tasks, plan.dependencies].map((rows) => rows.slice(count));
  await store.savePlan(null, plan);
  await store.savePlan(plan, { ...plan, vendors, tasks, dependencies });
  await store.deleteEvent(plan.event.id);

  const lookUps = [];
  for (const { sql, params } of store.statements.filter((statement) => statement.sql.startsWith('DELETE'))) {
    const steps = await store.database.execute(`EXPLAIN QUERY PLAN ${sql}`, params);
    const onTables = steps.filter(({ detail }) => /^\w+ (events|vendors|tasks|dependencies)/.test(detail));
    lookUps.push(onTables.map(({ detail }) => detail.replace(/USING [^(]+|=\?/g, '')).sort());
  }

  expect(lookUps).toEqual([
    ['SEARCH tasks (vendor_id)', 'SEARCH vendors (event_id AND id)'],
    [
      'SEARCH dependencies (event_id AND predecessor_id)',
      'SEARCH dependencies (successor_id AND event_id)',
      'SEARCH tasks (event_id AND id)',
    ],
    ['SEARCH dependencies (event_id AND predecessor_id AND successor_id)'],
    ['SEARCH dependencies (event_id)', 'SEARCH events (id)', 'SEARCH tasks (event_id)', 'SEARCH vendors (event_id)'],
  ]);
});
