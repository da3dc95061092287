import { withSchedule } from '../../src/usecases/computeSchedule';
import { spokenTask, tasksByStart, vendorsByArrival } from '../../src/usecases/runSheet';
import { createTimeLabels } from '../../src/usecases/time/timeLabels';
import { NOW, planOf, scheduledOf, task } from '../support/plans';

it('lists vendors by arrival and then by name, the idle last, each with their own tasks by start', () => {
  const plan = planOf({
    tasks: [
      task('Cancelled', 'AV', 200),
      task('Sweep', 'Crew 10', 30),
      task('Mop', 'Crew 9', 30),
      task('Chairs', 'Rentals', 10),
      task('Tent', 'Rentals', 90),
      task('Unlock', null, 120),
    ],
  });

  const listed = vendorsByArrival(withSchedule({ ...plan, tasks: plan.tasks.slice(1) }));

  expect(listed.map(({ vendor, tasks }) => [vendor.name, ...tasks.map((entry) => entry.task.name)])).toEqual([
    ['Rentals', 'Tent', 'Chairs'],
    ['Crew 9', 'Mop'],
    ['Crew 10', 'Sweep'],
    ['AV'],
  ]);
});

it('speaks a task’s times as deadlines', () => {
  const scheduled = scheduledOf({ tasks: [task('Sweep', null, 45), task('Tables', 'Rentals', 60)] });
  const labels = createTimeLabels(scheduled, '24h', NOW);

  expect(tasksByStart(scheduled).map((entry) => spokenTask(entry, labels))).toEqual([
    'Tables, Rentals, 60 min, start by 17:00, finish by 18:00, Critical',
    'Sweep, Unassigned, 45 min, start by 17:15, finish by 18:00, 15 min float',
  ]);
});
