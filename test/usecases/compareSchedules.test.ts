import fc from 'fast-check';

import { compareSchedules, needsTelling } from '../../src/usecases/compareSchedules';
import { withSchedule } from '../../src/usecases/computeSchedule';
import { changeDuration } from '../../src/usecases/edits/changeDuration';
import { deleteTask } from '../../src/usecases/edits/deleteTask';
import { changeEvent } from '../../src/usecases/edits/eventEdits';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { deleteVendor } from '../../src/usecases/edits/vendorEdits';
import { bruteForceSchedule } from '../support/bruteForce';
import { at, draftFor, edited, newDraft, setDuration } from '../support/editing';
import { planOf } from '../support/plans';
import { anyDuration, anyPlanAndTask } from '../support/randomPlans';

const compare = (before, after) => compareSchedules(withSchedule(before), withSchedule(after));

it('finds the arrivals that moved and the clashes that came and went, as brute force does', () => {
  const factsOf = (plan) => {
    const { vendors } = bruteForceSchedule(plan, at('18:00'));
    return {
      arrivalOf: (id) => vendors.find(({ vendorId }) => vendorId === id)?.arrival ?? null,
      pairs: vendors.flatMap(({ vendorId, clashWith }) =>
        clashWith.filter((id) => id > vendorId).map((id) => [vendorId, id].join()),
      ),
    };
  };
  const anyEdit = fc.constantFrom(
    ({ id }, durationMin) => changeDuration(id, () => durationMin),
    ({ id }) => deleteTask(id, { keepOrder: false }),
    ({ vendorId }) => deleteVendor(vendorId),
    ({ id }, durationMin) => saveTask(newDraft({ durationMin, vendor: { name: 'AV' }, predecessorIds: [id] })),
  );

  fc.assert(
    fc.property(anyPlanAndTask, anyEdit, anyDuration, ([plan, task], editOf, durationMin) => {
      const next = edited(plan, editOf(task, durationMin));
      const [before, after] = [factsOf(plan), factsOf(next)];
      const everyone = new Set([...plan.vendors, ...next.vendors].map(({ id }) => id));

      const { arrivals, newClashes, clearedClashCount } = compare(plan, next);

      expect(arrivals.map(({ vendor, from, to }) => [vendor.id, from, to]).sort()).toEqual(
        [...everyone]
          .map((id) => [id, before.arrivalOf(id), after.arrivalOf(id)])
          .filter(([, from, to]) => from !== to)
          .sort(),
      );
      expect(newClashes.map(({ first, second }) => [first.id, second.id].sort().join()).sort()).toEqual(
        after.pairs.filter((pair) => !before.pairs.includes(pair)).sort(),
      );
      expect(clearedClashCount).toBe(before.pairs.filter((pair) => !after.pairs.includes(pair)).length);
    }),
    { numRuns: 500 },
  );
});

describe('telling the planner', () => {
  const gala = edited(planOf('Gala'), saveTask(newDraft({ name: 'Sweep' })));
  const adding = (name, durationMin) => saveTask(newDraft({ vendor: { name }, durationMin }));

  it.each([
    ['an arrival moves', setDuration(gala, 'Tables', 65)],
    ['only an unassigned task moves', setDuration(gala, 'Sweep', 35)],
    ['a new task brings its vendor earlier', adding('Florist', 60)],
    ['a new task starts the setup earlier', adding('AV', 200)],
    ['a new vendor clashes', adding('AV', 50)],
    ['a wider window makes a clash', changeEvent({ clashWindowMin: 91 })],
  ])('is needed when %s', (_when, edit) => {
    expect(needsTelling(compare(gala, edited(gala, edit)))).toBe(true);
  });

  it.each([
    ['a task is renamed', gala, saveTask(draftFor(gala, 'Tables', { name: 'Trestles' }))],
    ['a new vendor’s task moves nothing', gala, adding('AV', 30)],
    ['the first task is added', planOf({ tasks: [] }), adding('AV', 30)],
  ])('is not needed when %s', (_when, plan, edit) => {
    expect(needsTelling(compare(plan, edited(plan, edit)))).toBe(false);
  });
});
