import fc from 'fast-check';

import { arriveEarlier } from '../../src/usecases/arriveEarlier';
import { withSchedule } from '../../src/usecases/computeSchedule';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { bruteForceSchedule } from '../support/bruteForce';
import { at, draftFor, edited, idOf, manyTasks, startOf } from '../support/editing';
import { planOf, task } from '../support/plans';
import { anyPlan } from '../support/randomPlans';

const UNLOAD = 'Arrive and unload';

const offerFor = (plan, vendor) => arriveEarlier(withSchedule(plan), idOf(plan.vendors, vendor));

it.each([
  ['Florist', 5, '15:50', 'Place centerpieces'],
  ['Bar', 15, '15:45', 'Stock the bar'],
])('offers the wedding’s %s %i minutes, to arrive by %s', (vendor, durationMin, arrival, firstTask) => {
  const wedding = planOf('Garden wedding');

  const offer = offerFor(wedding, vendor);

  expect(offer).toEqual({
    id: null,
    name: UNLOAD,
    durationMin,
    vendor: { id: idOf(wedding.vendors, vendor) },
    predecessorIds: [],
    successorIds: [idOf(wedding.tasks, firstTask)],
  });
  expect(startOf(edited(wedding, saveTask(offer)), UNLOAD)).toBe(at(arrival));
});

it('clears any vendor’s clashes in the fewest steps of 5 minutes, and moves no other arrival', () => {
  const arrivalsIn = (plan) => bruteForceSchedule(plan, at('18:00')).vendors;

  fc.assert(
    fc.property(anyPlan, fc.array(fc.boolean()), fc.nat(), (network, unloads, choice) => {
      const plan = { ...network, tasks: network.tasks.map((one, n) => (unloads[n] ? { ...one, name: UNLOAD } : one)) };
      const before = arrivalsIn(plan);
      const clashing = before.filter(({ clashWith }) => clashWith.length > 0);
      fc.pre(clashing.length > 0);
      const own = clashing[choice % clashing.length];

      const clashesAt = (time) =>
        before.some((other) => other !== own && Math.abs(other.arrival - time) < plan.event.clashWindowMin * 60_000);
      let free = own.arrival;
      while (clashesAt(free)) free -= 5 * 60_000;
      const earlierMin = (own.arrival - free) / 60_000;
      fc.pre(plan.tasks.every(({ name, durationMin }) => name !== UNLOAD || durationMin + earlierMin <= 1440));

      const after = arrivalsIn(edited(plan, saveTask(arriveEarlier(withSchedule(plan), own.vendorId))));

      expect(after).toMatchObject(
        before.map((vendor) => (vendor === own ? { arrival: free, clashWith: [] } : { arrival: vendor.arrival })),
      );
    }),
    { numRuns: 300 },
  );
});

describe('for a vendor who already begins by unloading', () => {
  const florist = (after = []) => [task(UNLOAD, 'Florist', 7, after), task('Flowers', 'Florist', 53, [UNLOAD])];
  const bar = task('Stock', 'Bar', 62);

  it('lengthens that task', () => {
    const plan = planOf({ tasks: [...florist(), bar] });

    expect(offerFor(plan, 'Florist')).toEqual(draftFor(plan, UNLOAD, { durationMin: 22 }));
  });

  it('lengthens it in a full event too', () => {
    const plan = planOf({ tasks: [...florist(), bar, ...manyTasks(297)] });

    expect(offerFor(plan, 'Florist')).toEqual(draftFor(plan, UNLOAD, { durationMin: 22 }));
  });

  it('adds another when something precedes it, which would move too', () => {
    const plan = planOf({ tasks: [task('Open gates', 'Venue', 60), ...florist(['Open gates']), bar] });

    expect(offerFor(plan, 'Florist')).toMatchObject({
      id: null,
      durationMin: 15,
      successorIds: [idOf(plan.tasks, UNLOAD)],
    });
  });
});

it('says so when the event is full', () => {
  expect(offerFor(planOf({ tasks: manyTasks(300, 2) }), 'Crew 1').refusal).toMatch('300 tasks');
});

it('offers up to 1,440 minutes, and says so when that is not enough', () => {
  // Others arrive with the Florist and then every 220 minutes before, the first of them 1,320 minutes before.
  const queueWith = (firstMin) => {
    const shifts = [firstMin, 220, 220, 220, 220, 220, 30].map((durationMin, n) =>
      task(`Shift ${n}`, `Crew ${n}`, durationMin, n === 0 ? [] : [`Shift ${n - 1}`]),
    );
    return planOf({ clashWindowMin: 120, tasks: [...shifts, task('Flowers', 'Florist', 30)] });
  };

  expect(offerFor(queueWith(220), 'Florist').durationMin).toBe(1440);
  expect(offerFor(queueWith(221), 'Florist').refusal).toMatch('1,440');
});

it('never lengthens the unloading beyond 1,440 minutes', () => {
  const both = (durationMin) =>
    planOf({ tasks: [task(UNLOAD, 'Tent', durationMin), task('Dig', 'Crew', durationMin)] });

  expect(offerFor(both(1430), 'Tent').durationMin).toBe(1440);
  expect(offerFor(both(1431), 'Tent').refusal).toMatch('1,440');
});
