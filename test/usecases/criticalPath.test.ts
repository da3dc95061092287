import fc from 'fast-check';

import { withSchedule } from '../../src/usecases/computeSchedule';
import { criticalPath } from '../../src/usecases/criticalPath';
import { bruteForceSchedule } from '../support/bruteForce';
import { at } from '../support/editing';
import { scheduledOf } from '../support/plans';
import { anyPlan } from '../support/randomPlans';

const stepsOf = (scheduled, field = 'name') =>
  criticalPath(scheduled).map((step) => [
    step.task[field],
    step.waitsFor.map(({ task }) => task[field]),
    step.linkedToPrevious,
    step.linkedToNext,
  ]);

it('follows the wedding’s one chain of six', () => {
  expect(stepsOf(scheduledOf('Garden wedding'))).toEqual([
    ['Rig string lights', [], false, true],
    ['Set tables', ['Rig string lights'], true, true],
    ['Dress linens', ['Set tables'], true, true],
    ['Lay place settings', ['Dress linens'], true, true],
    ['Place cards and favours', ['Lay place settings'], true, true],
    ['Room photos', ['Place cards and favours'], true, false],
  ]);
});

it('draws no link between tied branches', () => {
  expect(stepsOf(scheduledOf('Two equal branches'))).toEqual([
    ['Unload', [], false, true],
    ['Left wing', ['Unload'], true, false],
    ['Right wing', ['Unload'], false, true],
    ['Sweep', ['Left wing', 'Right wing'], true, false],
  ]);
});

it('shows just the links that leave no minute between critical tasks, in whatever order they are stored', () => {
  fc.assert(
    fc.property(anyPlan, (network) => {
      // With two lengths of task, most plans have tied chains.
      const tasks = network.tasks.map((task) => ({ ...task, durationMin: task.durationMin > 20 ? 20 : 10 }));
      const plan = { ...network, tasks };
      const critical = bruteForceSchedule(plan, at('18:00'))
        .tasks.filter((times) => times.critical)
        .sort((a, b) => a.ls - b.ls);
      const holdsUp = (first, second) =>
        plan.dependencies.some((link) => link.predecessorId === first?.taskId && link.successorId === second?.taskId) &&
        first.lf === second.ls;

      expect(stepsOf(withSchedule(plan), 'id')).toEqual(
        critical.map((own, place) => [
          own.taskId,
          critical.filter((other) => holdsUp(other, own)).map(({ taskId }) => taskId),
          holdsUp(critical[place - 1], own),
          holdsUp(own, critical[place + 1]),
        ]),
      );
    }),
    { numRuns: 500 },
  );
});
