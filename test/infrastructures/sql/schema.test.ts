import { openSqlStore } from '../../support/openSqlStore';
import { planOf } from '../../support/plans';

const gala = planOf('Gala');
const other = planOf('Gala');
const [tables, linens] = gala.tasks.map(({ id }) => id);
let execute;

const rowCounts = async () => {
  const counts = ['events', 'vendors', 'tasks', 'dependencies'].map(
    (name) => `(SELECT count(*) FROM ${name}) AS ${name}`,
  );
  return (await execute(`SELECT ${counts.join(', ')}`))[0];
};

// The file is opened a second time, since foreign keys are a setting of each connection.
beforeEach(async () => {
  const store = await openSqlStore();
  await store.savePlan(null, gala);
  await store.savePlan(null, other);
  ({ execute } = (await openSqlStore(store.database.fileBytes())).database);
});

it('takes an event’s vendors, tasks and links with it', async () => {
  await execute('DELETE FROM events WHERE id = ?', [gala.event.id]);

  expect(await rowCounts()).toEqual({ events: 1, vendors: 2, tasks: 3, dependencies: 2 });
});

it('takes a task’s links, both ways, with it', async () => {
  await execute('DELETE FROM tasks WHERE id = ?', [linens]);

  expect(await rowCounts()).toEqual({ events: 2, vendors: 4, tasks: 5, dependencies: 2 });
});

it('leaves a deleted vendor’s tasks unassigned', async () => {
  await execute('DELETE FROM vendors WHERE id = ?', [gala.vendors[0].id]);

  expect(await execute('SELECT name FROM tasks WHERE vendor_id IS NULL ORDER BY name')).toEqual([
    { name: 'Linens' },
    { name: 'Tables' },
  ]);
});

it.each([
  ['events', 'name', ['', 'x'.repeat(81), null]],
  ['events', 'wall_time', ['2027-06-12', '2027-06-12T18:00Z', null]],
  ['events', 'time_zone', [null]],
  ['events', 'clash_window_min', [-1, 121, 7.5, null]],
  ['events', 'notes', ['x'.repeat(501)]],
  ['vendors', 'name', ['', 'x'.repeat(61), null]],
  ['vendors', 'colour', ['blue', null]],
  ['vendors', 'event_id', ['gone']],
  ['tasks', 'name', ['', 'x'.repeat(61), null]],
  ['tasks', 'duration_min', [0, 1441, 1.5, 'long', null]],
  ['tasks', 'vendor_id', ['gone']],
  ['tasks', 'event_id', ['gone']],
])('refuses bad values of %s.%s', async (table, column, values) => {
  for (const value of values) {
    await expect(execute(`UPDATE ${table} SET ${column} = ?`, [value])).rejects.toThrow('SQLITE_CONSTRAINT');
  }
});

it.each([
  ['that exists', tables, linens],
  ['from a task to itself', tables, tables],
  ['from no task', 'gone', tables],
  ['to no task', tables, 'gone'],
  ['to another event’s task', tables, other.tasks[0].id],
])('refuses a link %s', async (_kind, from, to) => {
  const sql = 'INSERT INTO dependencies (id, event_id, predecessor_id, successor_id) VALUES (?, ?, ?, ?)';

  await expect(execute(sql, ['link', gala.event.id, from, to])).rejects.toThrow('SQLITE_CONSTRAINT');
});
