import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '../../../src/infrastructures/sql/migrations';
import { saveTask } from '../../../src/usecases/edits/saveTask';
import { edited, newDraft } from '../../support/editing';
import { openSqlStore } from '../../support/openSqlStore';
import { openSqlite } from '../../support/sqlite';
import { asContents, contentsOf } from '../../support/storedPlans';

// version-N.sqlite is a file as schema version N wrote it, and is never written again.
// version-N.json holds the plans that the app must read from it.
const FIXTURES = path.resolve(__dirname, '../../fixtures');
const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

it('has a fixture for every schema version', () => {
  expect(
    readdirSync(FIXTURES)
      .filter((file) => file.startsWith('version-'))
      .sort(),
  ).toEqual(VERSIONS.flatMap((version) => [`version-${version}.json`, `version-${version}.sqlite`]).sort());
});

describe.each(VERSIONS)('a database from version %i', (version) => {
  const fixture = (extension) => readFileSync(path.join(FIXTURES, `version-${version}.${extension}`));

  it('is of that version', async () => {
    const { execute } = await openSqlite(fixture('sqlite'));

    expect(await execute('PRAGMA user_version')).toEqual([{ user_version: version }]);
  });

  it('opens whole', async () => {
    const store = await openSqlStore(fixture('sqlite'));

    expect(await contentsOf(store)).toEqual(asContents(JSON.parse(fixture('json'))));
    expect(await store.database.execute('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await store.database.execute('PRAGMA foreign_key_check')).toEqual([]);
  });

  it('ends up with the schema of a fresh install', async () => {
    const schemaOf = async ({ database }) =>
      (await database.execute('SELECT sql FROM sqlite_schema ORDER BY name')).map(({ sql }) =>
        sql?.replace(/\s+/g, ' '),
      );

    expect(await schemaOf(await openSqlStore(fixture('sqlite')))).toEqual(await schemaOf(await openSqlStore()));
  });

  it('takes changes to each of its events', async () => {
    const store = await openSqlStore(fixture('sqlite'));
    const plans = await contentsOf(store);
    const grown = plans.map((plan) =>
      edited(plan, saveTask(newDraft({ vendor: { name: 'Valet' }, predecessorIds: plan.tasks.map(({ id }) => id) }))),
    );

    await Promise.all(plans.map((plan, index) => store.savePlan(plan, grown[index])));

    expect(await contentsOf(store)).toEqual(asContents(grown));
  });
});
