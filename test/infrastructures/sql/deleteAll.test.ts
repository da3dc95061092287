import fc from 'fast-check';
import seedrandom from 'seedrandom';

import { deleteTask } from '../../../src/usecases/edits/deleteTask';
import { changeEvent, newPlan } from '../../../src/usecases/edits/eventEdits';
import { saveTask } from '../../../src/usecases/edits/saveTask';
import { deleteVendor } from '../../../src/usecases/edits/vendorEdits';
import { newDraft } from '../../support/editing';
import { openSqlStore } from '../../support/openSqlStore';
import { NOW, planOf } from '../../support/plans';

const MARK = 'Hush';

/** Adds, rewrites and deletes rows of all lengths under scattered ids, so that pages split, merge and are freed. */
const churn = async (store, random) => {
  const below = (limit) => Math.floor(random() * limit);
  const anyId = (records) => records[below(records.length)]?.id ?? null;
  const text = (limit) => `${below(1000)} ${MARK.repeat(1 + below(limit / MARK.length - 1))}`;
  const details = () => ({ name: text(80), notes: text(500) });
  const stamp = { newId: () => random().toFixed(34), now: NOW };
  const plans = [];

  const addTask = () => saveTask(newDraft({ name: text(60), vendor: { name: text(60) } }));
  const edits = [
    addTask,
    addTask,
    addTask,
    ({ tasks }) => saveTask(newDraft({ id: anyId(tasks), name: text(60) })),
    ({ tasks }) => deleteTask(anyId(tasks), { keepOrder: false }),
    ({ vendors }) => deleteVendor(anyId(vendors)),
    () => changeEvent(details()),
  ];

  for (let step = 0; step < 400; step++) {
    if (step % 20 === 0) {
      plans.push(newPlan({ ...planOf('Gala').event, ...details() }, stamp));
      await store.savePlan(null, plans.at(-1));
    }
    const place = below(plans.length);
    const stored = plans[place];
    plans[place] = edits[below(edits.length)](stored)(stored, stamp);
    await store.savePlan(stored, plans[place]);
    if (step % 70 === 69) await store.deleteEvent(plans.splice(place, 1)[0].event.id);
  }
};

it('leaves no name or note readable in the file, however much was written and deleted before', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.uuid()), async (seed) => {
      const store = await openSqlStore();
      await churn(store, seedrandom(seed));
      expect(store.database.fileBytes().includes(MARK)).toBe(true);

      await store.deleteAll();

      expect(store.database.fileBytes().includes(MARK)).toBe(false);
    }),
    { numRuns: 3 },
  );
});
