import { createTimeLabels } from '../../../src/usecases/time/timeLabels';
import { detailLines } from '../../../src/usecases/timeline/details';
import { focusOn, timelineRows } from '../../../src/usecases/timeline/rows';
import { NOW, named, scheduledOf } from '../../support/plans';

const names = (rows) => rows.map(({ task }) => task.name);

test('a held order stands until a task is added or removed', () => {
  const gala = scheduledOf('Gala');
  const [tables, linens, centerpieces] = gala.plan.tasks.map(({ id }) => id);
  expect(names(timelineRows(gala, [linens, centerpieces, tables]))).toEqual(['Linens', 'Centerpieces', 'Tables']);
  for (const stale of [
    [linens, tables],
    [linens, 'gone', tables],
  ]) {
    expect(names(timelineRows(gala, stale))).toEqual(['Tables', 'Linens', 'Centerpieces']);
  }
  expect(focusOn('gone', timelineRows(gala), gala.plan.dependencies)).toBeNull();
});

test.each([
  ['Lighting', ['AV · 17:30–18:00 · 105 min float', 'Earliest possible start 15:45']],
  ['Linens', ['Rentals · 16:45–17:15 · Critical', 'Any delay delays the event', 'After Tables', 'Before Centerpieces']],
])('the details of %s', (name, lines) => {
  const scheduled = scheduledOf('Gala with lighting');
  const rows = timelineRows(scheduled);
  const focus = focusOn(named(scheduled.plan.tasks, name).id, rows, scheduled.plan.dependencies);
  expect(detailLines(rows, focus, createTimeLabels(scheduled, '24h', NOW))).toEqual(lines);
});
