import fc from 'fast-check';

import { bridgingLinks, deleteTask } from '../../../src/usecases/edits/deleteTask';
import { followersOf } from '../../support/bruteForce';
import { at, edited, idOf, linksOf, namesOf, startOf } from '../../support/editing';
import { planOf, task } from '../../support/plans';
import { anyPlanAndTask } from '../../support/randomPlans';

it.each([
  [false, '17:00', []],
  [true, '16:15', ['Tables → Centerpieces']],
])('deleting Linens from the Gala with keepOrder %s puts Tables at %s', (keepOrder, start, links) => {
  const gala = planOf('Gala');

  const plan = edited(gala, deleteTask(idOf(gala.tasks, 'Linens'), { keepOrder }));

  expect(namesOf(plan.tasks)).toEqual(['Tables', 'Centerpieces']);
  expect(linksOf(plan)).toEqual(links);
  expect(startOf(plan, 'Tables')).toBe(at(start));
});

it('has no order to keep at either end of a chain, or where a link already keeps it', () => {
  const plan = planOf({
    tasks: [
      task('Tables', null, 60),
      task('Linens', null, 30, ['Tables']),
      task('Plates', null, 5, ['Tables', 'Linens']),
    ],
  });

  expect(plan.tasks.map(({ id }) => bridgingLinks(plan, id))).toEqual([[], [], []]);
});

it('removes the task and its links, and nothing else', () => {
  fc.assert(
    fc.property(anyPlanAndTask, ([plan, { id }]) => {
      expect(edited(plan, deleteTask(id, { keepOrder: false }))).toEqual({
        ...plan,
        tasks: plan.tasks.filter((other) => other.id !== id),
        dependencies: plan.dependencies.filter((link) => !Object.values(link).includes(id)),
      });
    }),
  );
});

it('keeps exactly the order that held among the other tasks, and never doubles a link', () => {
  fc.assert(
    fc.property(anyPlanAndTask, ([plan, deleted]) => {
      const kept = edited(plan, deleteTask(deleted.id, { keepOrder: true }));
      const orderIn = ({ dependencies }) =>
        kept.tasks.map(({ id }) => [...followersOf(dependencies, id)].filter((other) => other !== deleted.id).sort());

      expect(orderIn(kept)).toEqual(orderIn(plan));
      expect(linksOf(kept)).toEqual([...new Set(linksOf(kept))]);
    }),
    { numRuns: 300 },
  );
});
