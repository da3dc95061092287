import { clashNote, overlapNote, workloadNote } from '../../src/usecases/arrivalNotes';
import { withSchedule } from '../../src/usecases/computeSchedule';
import { vendorsByArrival } from '../../src/usecases/runSheet';
import { createTimeLabels } from '../../src/usecases/time/timeLabels';
import { NOW, planOf, task } from '../support/plans';

const notesOn = (plan, name) => {
  const scheduled = withSchedule(plan);
  const labels = createTimeLabels(scheduled, '24h', NOW);
  const everyone = vendorsByArrival(scheduled);
  const own = everyone.find(({ vendor }) => vendor.name === name);
  return [workloadNote(own, labels), clashNote(own, everyone), overlapNote(own, labels)];
};

it.each([
  ['Florist', '2 tasks, done by 17:00', 'Clashes with Bar, 5 min', '2 tasks at once from 16:00'],
  ['Bar', '1 task, done by 16:40', 'Clashes with Florist, 5 min', null],
  ['Caterer', '2 tasks, done by 16:25', null, null],
])('describes the wedding’s %s', (name, ...notes) => {
  expect(notesOn(planOf('Garden wedding'), name)).toEqual(notes);
});

it('says "No tasks" of an idle vendor', () => {
  expect(notesOn({ ...planOf('Gala'), tasks: [], dependencies: [] }, 'Florist')).toEqual(['No tasks', null, null]);
});

it('names the two nearest clashes and counts the rest', () => {
  const durations = { Florist: 30, Bakery: 39, Band: 22, Bar: 28, Caterer: 35, DJ: 30 };
  const plan = planOf({ tasks: Object.entries(durations).map(([name, minutes]) => task(name, name, minutes)) });

  expect(notesOn(plan, 'Florist')).toContain('Clashes with DJ, same time; Bar, 2 min and 3 more');
});

it('gives the most tasks that a vendor has at once', () => {
  const plan = planOf({
    tasks: [task('Arch', 'Florist', 60), task('Aisle', 'Florist', 45), task('Vases', 'Florist', 5)],
  });

  expect(notesOn(plan, 'Florist')).toContain('Up to 3 tasks at once from 17:15');
});
