import { generateOutline } from '../../../dev/samples/generateOutline';
import { EDITED_WEDDINGS, wedding } from '../../support/kindsOfEdit';
import { openSqlStore } from '../../support/openSqlStore';
import { planOf } from '../../support/plans';
import { asContents, contentsOf } from '../../support/storedPlans';

const gala = planOf('Gala');
const fair = planOf(generateOutline('Trade fair', { tasks: 60, vendors: 20, links: 1200 }, 'faults'));

const openWithTwoEvents = async () => {
  const store = await openSqlStore();
  await store.savePlan(null, gala);
  await store.savePlan(null, wedding);
  return store;
};

/** Checks the open connection, and the file as the next launch would find it. */
const expectToHold = async (store, plans) => {
  expect(await contentsOf(store)).toEqual(asContents(plans));
  expect(await contentsOf(await openSqlStore(store.database.fileBytes()))).toEqual(asContents(plans));
};

it.each([
  ['adding an event', (store) => store.savePlan(null, fair), [gala, wedding, fair]],
  ...EDITED_WEDDINGS.map(([kind, next]) => [kind, (store) => store.savePlan(wedding, next), [gala, next]]),
  ['deleting an event', (store) => store.deleteEvent(wedding.event.id), [gala]],
  ['deleting everything', (store) => store.deleteAll(), []],
])('%s leaves nothing behind whichever statement fails, and works the next time', async (_kind, write, after) => {
  const trial = await openWithTwoEvents();
  const earlier = trial.statements.length;
  await write(trial);
  const statements = trial.statements.slice(earlier).map(({ sql }) => sql);
  expect([statements[0], statements.at(-1)]).toEqual(['BEGIN IMMEDIATE', 'COMMIT']);

  for (const passing of statements.keys()) {
    const store = await openWithTwoEvents();
    store.failStatement(passing);

    await expect(write(store)).rejects.toThrow('disk I/O error');
    await expectToHold(store, [gala, wedding]);

    await write(store);
    await expectToHold(store, after);
  }
});

it('reports a full disk, after which SQLite has rolled back by itself, and works once there is room', async () => {
  const store = await openWithTwoEvents();
  await store.database.execute('PRAGMA max_page_count = 1');

  await expect(store.savePlan(null, fair)).rejects.toThrow('SQLITE_FULL');
  await expectToHold(store, [gala, wedding]);

  await store.database.execute('PRAGMA max_page_count = 10000');
  await store.savePlan(null, fair);
  await expectToHold(store, [gala, wedding, fair]);
});

it('shows a reader nothing of a write that is about to fail', async () => {
  const store = await openWithTwoEvents();
  const dangling = { ...gala.dependencies[0], id: 'dangling', successorId: 'gone' };
  const stored = await store.loadPlan(gala.event.id);

  const writing = store.savePlan(gala, { ...gala, vendors: [], tasks: [], dependencies: [dangling] });
  while (!store.statements.some(({ sql }) => sql.startsWith('DELETE'))) await Promise.race([writing, null]);
  const reading = store.loadPlan(gala.event.id);

  await expect(writing).rejects.toThrow('FOREIGN KEY');
  expect(await reading).toEqual(stored);
});
