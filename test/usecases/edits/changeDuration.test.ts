import { changeDuration } from '../../../src/usecases/edits/changeDuration';
import { REFUSALS } from '../../../src/usecases/edits/edit';
import { at, edited, idOf, setDuration, startOf } from '../../support/editing';
import { planOf, stamp } from '../../support/plans';

const gala = planOf('Gala');

it('steps from the duration that the task has now', () => {
  const step = changeDuration(idOf(gala.tasks, 'Tables'), (durationMin) => durationMin + 15);

  const plan = edited(edited(gala, step), step);

  expect(plan.tasks.map(({ durationMin }) => durationMin)).toEqual([90, 30, 45]);
  expect(startOf(plan, 'Tables')).toBe(at('15:15'));
});

it.each([1, 1440])('accepts %i minutes', (durationMin) => {
  expect(edited(gala, setDuration(gala, 'Tables', durationMin)).tasks[0].durationMin).toBe(durationMin);
});

it.each([0, -5, 1441, 1.5, NaN])('refuses %d minutes', (durationMin) => {
  expect(setDuration(gala, 'Tables', durationMin)(gala, stamp).refusal).toMatch('1 to 1,440');
});

it('refuses a task that has been deleted', () => {
  expect(changeDuration('gone', () => 30)(gala, stamp)).toBe(REFUSALS.gone);
});
