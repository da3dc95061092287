import fc from 'fast-check';

import { createPlanner } from '../../../src/app/stores/createPlanner';
import { computeSchedule } from '../../../src/usecases/computeSchedule';
import { changeDuration } from '../../../src/usecases/edits/changeDuration';
import { deleteTask } from '../../../src/usecases/edits/deleteTask';
import { changeEvent, duplicatePlan } from '../../../src/usecases/edits/eventEdits';
import { saveTask } from '../../../src/usecases/edits/saveTask';
import { deleteVendor, saveVendor } from '../../../src/usecases/edits/vendorEdits';
import { createFakeEventStore } from '../../fakes/createFakeEventStore';
import { hasLoop } from '../../support/bruteForce';
import { openSqlStore } from '../../support/openSqlStore';
import { NOW, planOf, stamp } from '../../support/plans';
import { asContents, contentsOf } from '../../support/storedPlans';

const pickId = (records, choice) => records[choice % records.length]?.id ?? null;

const taskForm = (id, { tasks, vendors }, { n, after, before }) =>
  saveTask({
    id,
    name: `Task ${n}`,
    durationMin: n,
    vendor: n % 3 === 0 ? { name: `Crew ${n % 4}` } : { id: pickId(vendors, n) },
    predecessorIds: after.flatMap((choice) => pickId(tasks, choice) ?? []),
    successorIds: before.flatMap((choice) => pickId(tasks, choice) ?? []),
  });

/** What a planner can do to an event. `n` and the ticks choose the records and the values. */
const ACTIONS = {
  addTask: ({ change }, plan, choices) => change(plan.event.id, taskForm(null, plan, choices)),
  editTask: ({ change }, plan, choices) =>
    change(plan.event.id, taskForm(pickId(plan.tasks, choices.n), plan, choices)),
  step: ({ change }, { event, tasks }, { n }) => {
    const taskId = pickId(tasks, n % 2);
    return change(
      event.id,
      changeDuration(taskId, (minutes) => minutes + (n < 30 ? 5 : -5)),
      { runKey: taskId },
    );
  },
  deleteTask: ({ change }, { event, tasks }, { n }) =>
    change(event.id, deleteTask(pickId(tasks, n), { keepOrder: n < 30 }), { title: 'Deleted' }),
  saveVendor: ({ change }, { event, vendors }, { n }) =>
    change(event.id, saveVendor({ id: n < 30 ? null : pickId(vendors, n), name: `Crew ${n % 4}`, colour: '#b3d94a' })),
  deleteVendor: ({ change }, { event, vendors }, { n }) =>
    change(event.id, deleteVendor(pickId(vendors, n)), { title: 'Deleted' }),
  editEvent: ({ change }, { event }, { n }) => change(event.id, changeEvent({ name: `Event ${n}`, clashWindowMin: n })),
  undo: ({ undo }) => undo(),
  leave: ({ dismissChange }) => dismissChange(),
  duplicate: ({ addPlan }, plan) => addPlan(duplicatePlan(plan, plan.event, stamp)),
  deleteEvent: ({ deleteEvent }, { event }) => deleteEvent(event.id),
  deleteAll: ({ deleteAll }) => deleteAll(),
};

const WEIGHTS = { step: 10, undo: 10, editTask: 8, leave: 2, deleteEvent: 2, deleteAll: 1 };

const anyAction = fc.record({
  kind: fc.oneof(...Object.keys(ACTIONS).map((kind) => ({ weight: WEIGHTS[kind] ?? 4, arbitrary: fc.constant(kind) }))),
  event: fc.nat(2),
  n: fc.nat(60),
  after: fc.array(fc.nat(9), { maxLength: 2 }),
  before: fc.array(fc.nat(9), { maxLength: 2 }),
  // How many promise turns pass before the next action. Null waits for every write.
  pause: fc.oneof(fc.constant(null), fc.constant(0), fc.constant(0), fc.nat(40)),
});

/** For each write in turn: the statement at which it fails, if it has so many. */
const anyFaults = fc.array(fc.oneof(fc.constant(null), fc.constant(null), fc.nat(4)), { maxLength: 40, size: 'max' });

/** A store that writes to SQLite and then to the fake, which fails whenever SQLite did. */
const mirrored = (sql, fake, faults, errors) => {
  const write =
    (method) =>
    async (...args) => {
      sql.failStatement(faults.shift() ?? Infinity);
      await sql[method](...args).catch(({ message }) => {
        errors.push(message);
        fake.failNextWrite();
      });
      sql.failStatement(Infinity);
      await fake[method](...args);
    };
  return { ...sql, savePlan: write('savePlan'), deleteEvent: write('deleteEvent'), deleteAll: write('deleteAll') };
};

it('keeps SQLite, the fake and the screens in agreement, with no loop, through any edits, undos and faults', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyAction, { maxLength: 40, size: 'max' }), anyFaults, async (actions, faults) => {
      const [sql, fake, errors, writes] = [await openSqlStore(), createFakeEventStore(), [], []];
      const store = mirrored(sql, fake, [null, null, ...faults], errors);
      const { getState: planner } = await createPlanner(store, () => ({ ...stamp, now: NOW + writes.length }));
      await planner().addPlan(planOf('Gala'));
      await planner().addPlan(planOf('Two equal branches'));

      const expectAgreement = async () => {
        await Promise.all(writes);
        const shown = [...planner().plans.values()];
        const stored = await contentsOf(sql);

        expect(errors.filter((message) => message !== 'disk I/O error')).toEqual([]);
        expect(await contentsOf(fake)).toEqual(stored);
        expect(asContents(shown.map(({ plan }) => plan))).toEqual(stored);
        expect(shown.map(({ schedule }) => schedule)).toEqual(shown.map(({ plan }) => computeSchedule(plan)));
        expect(
          planner()
            .events.map(({ id, name }) => [id, name])
            .sort(),
        ).toEqual(stored.map(({ event }) => [event.id, event.name]).sort());
        expect(stored.filter(({ dependencies }) => hasLoop(dependencies))).toEqual([]);
      };

      for (const { kind, event, pause, ...choices } of actions) {
        const { plans, lastChange } = planner();
        // Undo can erase no later work while the change on offer is the one that led to the plan on screen.
        expect(!lastChange || lastChange.after === plans.get(lastChange.before.plan.event.id)).toBe(true);

        const plan = [...plans.values()][event % plans.size]?.plan;
        writes.push(plan ? ACTIONS[kind](planner(), plan, choices) : planner().addPlan(planOf('Gala')));
        if (pause === null) await expectAgreement();
        for (let turn = 0; turn < pause; turn++) await Promise.resolve();
      }
      await expectAgreement();
    }),
    { numRuns: 200 },
  );
});
