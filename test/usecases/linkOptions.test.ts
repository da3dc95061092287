import { createLinkSearch } from '../../src/usecases/linkOptions';
import { taskEntries } from '../../src/usecases/runSheet';
import { idOf } from '../support/editing';
import { scheduledOf, task } from '../support/plans';

const scheduled = scheduledOf({
  tasks: [
    task('Set tables', 'Rentals', 5),
    task('Café cart (north)', 'Caterer', 90),
    task('Set up décor', 'Florist', 20),
    task('Sweep', null, 45),
  ],
});

const found = (query, ticked = []) =>
  createLinkSearch(taskEntries(scheduled))(
    query,
    ticked.map((name) => idOf(scheduled.plan.tasks, name)),
  ).map((entry) => entry.task.name);

it('lists ticked tasks first, then the newest', () => {
  expect(found(' ')).toEqual(['Sweep', 'Set up décor', 'Café cart (north)', 'Set tables']);
  expect(found('', ['Set tables', 'Set up décor'])).toEqual([
    'Set up décor',
    'Set tables',
    'Sweep',
    'Café cart (north)',
  ]);
  expect(found('set', ['Set tables', 'Sweep'])).toEqual(['Set tables', 'Set up décor']);
});

it.each([
  ['CAFE', ['Café cart (north)']],
  [' decor  set ', ['Set up décor']],
  ['rentals', ['Set tables']],
  ['(', ['Café cart (north)']],
  ['.*', []],
  ['sign', []],
])('a search for %j finds %j', (query, names) => {
  expect(found(query)).toEqual(names);
});
