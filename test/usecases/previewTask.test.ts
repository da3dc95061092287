import fc from 'fast-check';

import { withSchedule } from '../../src/usecases/computeSchedule';
import { REFUSALS } from '../../src/usecases/edits/edit';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { previewTask } from '../../src/usecases/previewTask';
import { bruteForceSchedule } from '../support/bruteForce';
import { at, draftFor, edited, idOf, newDraft } from '../support/editing';
import { scheduledOf } from '../support/plans';
import { anyDuration, anyPlanAndTask } from '../support/randomPlans';

it('gives a new task’s times and float, and leaves the plan alone', () => {
  const gala = scheduledOf('Gala');
  const before = JSON.stringify(gala);

  const { times } = previewTask(gala, newDraft({ vendor: { name: 'AV' } }));

  expect(times).toMatchObject({ ls: at('17:30'), lf: at('18:00'), es: at('15:45'), floatMin: 105, critical: false });
  expect(JSON.stringify(gala)).toBe(before);
});

it('gives a changed task’s times and the new setup start', () => {
  const wedding = scheduledOf('Garden wedding');

  const { times, after } = previewTask(wedding, draftFor(wedding.plan, 'Set tables', { durationMin: 60 }));

  expect(times).toMatchObject({ ls: at('14:15'), lf: at('15:15'), critical: true });
  expect(after.schedule.setupStart).toBe(at('13:15'));
});

it('refuses what Save would refuse', () => {
  const gala = scheduledOf('Gala');
  const predecessorIds = [idOf(gala.plan.tasks, 'Centerpieces')];

  expect(previewTask(gala, draftFor(gala.plan, 'Tables', { predecessorIds }))).toBe(REFUSALS.loop);
});

it('shows the times and arrivals that Save then gives', () => {
  fc.assert(
    fc.property(anyPlanAndTask, anyDuration, fc.boolean(), ([plan, task], durationMin, isNew) => {
      const typed = { durationMin, vendor: { name: 'vendor 3' } };
      const draft = isNew ? newDraft({ ...typed, predecessorIds: [task.id] }) : draftFor(plan, task.name, typed);
      const saved = edited(plan, saveTask(draft));
      const expected = bruteForceSchedule(saved, at('18:00'));
      const own = expected.tasks.find(({ taskId }) => taskId === idOf(saved.tasks, draft.name));

      const { times, after } = previewTask(withSchedule(plan), draft);

      expect(times).toEqual({ ...own, taskId: expect.any(String) });
      expect(after.schedule.vendors).toMatchObject(expected.vendors.map(({ arrival }) => ({ arrival })));
    }),
  );
});
