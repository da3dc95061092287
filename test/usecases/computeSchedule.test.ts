import fc from 'fast-check';

import { computeSchedule } from '../../src/usecases/computeSchedule';
import { bruteForceSchedule } from '../support/bruteForce';
import { at } from '../support/editing';
import { planOf, task } from '../support/plans';
import { anyPlan } from '../support/randomPlans';

const withClashesSorted = ({ vendors, ...times }) => ({
  ...times,
  vendors: vendors.map((vendor) => ({ ...vendor, clashWith: [...vendor.clashWith].sort() })),
});

it('agrees with brute force on every time, float, arrival and clash', () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      expect(withClashesSorted(computeSchedule(plan))).toEqual(
        withClashesSorted(bruteForceSchedule(plan, at('18:00'))),
      );
    }),
    { numRuns: 1000 },
  );
});

it('has no setup start and no arrivals without tasks, and idle vendors do not clash', () => {
  const plan = { ...planOf('Gala'), tasks: [], dependencies: [] };

  expect(computeSchedule(plan)).toEqual({
    eventStart: at('18:00'),
    setupStart: null,
    tasks: [],
    vendors: plan.vendors.map(({ id }) => ({ vendorId: id, arrival: null, clashWith: [] })),
  });
});

it('works back through 300 day-long tasks with every possible link', () => {
  const names = Array.from({ length: 300 }, (_, n) => `Day ${n + 1}`);
  const plan = planOf({ tasks: names.map((name, n) => task(name, 'Crew', 1440, names.slice(0, n))).reverse() });

  const { setupStart, tasks } = computeSchedule(plan);

  expect(plan.dependencies).toHaveLength(44_850);
  expect(setupStart).toBe(Date.parse('2026-08-16T18:00-05:00'));
  expect(tasks.filter(({ critical }) => critical)).toHaveLength(300);
});

it('gives no times at all for links that loop or lead nowhere', () => {
  const looping = planOf({ tasks: [task('Tables', null, 60, ['Linens']), task('Linens', null, 30, ['Tables'])] });
  const dangling = planOf({ tasks: [task('Linens', null, 30, ['Tables'])] });

  expect(() => computeSchedule(looping)).toThrow('loop');
  expect(() => computeSchedule(dangling)).toThrow('not in the plan');
});
