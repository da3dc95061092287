import { createSqlEventStore } from '../../../src/infrastructures/sql/createSqlEventStore';
import { MIGRATIONS } from '../../../src/infrastructures/sql/migrations';
import { prepareDatabase } from '../../../src/infrastructures/sql/prepareDatabase';
import { NEWER_DATA } from '../../../src/repositories/eventStore';
import { openSqlStore } from '../../support/openSqlStore';
import { planOf } from '../../support/plans';
import { openSqlite } from '../../support/sqlite';

const versionOf = async ({ execute }) => (await execute('PRAGMA user_version'))[0].user_version;

const databaseWithGala = async () => {
  const store = await openSqlStore();
  await store.savePlan(null, planOf('Gala'));
  return store.database;
};

const launch = async (database) => (await createSqlEventStore(database)).listEvents();

it('brings a new file to the latest version, and writes nothing when it is opened again', async () => {
  const bytes = (await databaseWithGala()).fileBytes();
  const database = await openSqlite(bytes);

  expect(await launch(database)).toMatchObject([{ name: 'Gala' }]);
  expect(await versionOf(database)).toBe(MIGRATIONS.length);
  expect(database.fileBytes().equals(bytes)).toBe(true);
});

it('keeps temporary data out of files, for which older Androids have no folder', async () => {
  const IN_MEMORY = 2;
  const { database } = await openSqlStore();

  expect(await database.execute('PRAGMA temp_store')).toEqual([{ temp_store: IN_MEMORY }]);
});

it('refuses a newer version’s file, and leaves it byte for byte', async () => {
  const newer = await databaseWithGala();
  await newer.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const database = await openSqlite(newer.fileBytes());

  await expect(launch(database)).rejects.toThrow(NEWER_DATA);
  expect(database.fileBytes().equals(newer.fileBytes())).toBe(true);
});

const PAGE = 4096;
const HEADER = 100;
const VERSION_FIELD = [60, 64];

it.each([
  ['is no database', (bytes) => bytes.fill('Run sheet ')],
  ['has lost its header', (bytes) => bytes.fill(0, 0, HEADER)],
  ['has lost its version', (bytes) => bytes.fill(0, ...VERSION_FIELD)],
  ['has a damaged schema', (bytes) => bytes.fill(255, HEADER, PAGE)],
  ['has damaged tables', (bytes) => bytes.fill(255, PAGE)],
  ['is cut short', (bytes) => bytes.subarray(0, 2.5 * PAGE)],
])('refuses a file that %s, and leaves it byte for byte', async (_fault, damage) => {
  const bytes = damage((await databaseWithGala()).fileBytes());
  const database = await openSqlite(bytes);

  await expect(launch(database)).rejects.toThrow('SQLITE_');
  expect(database.fileBytes().equals(bytes)).toBe(true);
});

describe('later migrations', () => {
  const addVenue = ['ALTER TABLE events ADD COLUMN venue TEXT'];
  const fillVenue = ["UPDATE events SET venue = name || ' hall'"];

  it('run in order and once, from the file’s own version', async () => {
    const database = await databaseWithGala();

    await prepareDatabase(database, [...MIGRATIONS, addVenue, fillVenue]);
    await prepareDatabase(database, [...MIGRATIONS, addVenue, fillVenue]);

    expect(await versionOf(database)).toBe(MIGRATIONS.length + 2);
    expect(await database.execute('SELECT venue FROM events')).toEqual([{ venue: 'Gala hall' }]);
  });

  it('leave the old version whole when one of them fails', async () => {
    const database = await databaseWithGala();
    const bytes = database.fileBytes();
    const failing = ['DELETE FROM dependencies', 'UPDATE tasks SET duration_min = 0'];

    await expect(prepareDatabase(database, [...MIGRATIONS, addVenue, failing])).rejects.toThrow('SQLITE_CONSTRAINT');

    expect(await versionOf(database)).toBe(MIGRATIONS.length);
    expect(await database.execute('SELECT * FROM dependencies')).toHaveLength(2);
    expect(database.fileBytes().equals(bytes)).toBe(true);
  });
});
