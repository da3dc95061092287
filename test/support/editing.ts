import { withSchedule } from '../../src/usecases/computeSchedule';
import { changeDuration } from '../../src/usecases/edits/changeDuration';
import { draftOf } from '../../src/usecases/edits/saveTask';
import { named, stamp, task } from './plans';

/** A time on the day of the Gala and the Garden wedding, in their zone. */
export const at = (clock) => Date.parse(`2027-06-12T${clock}-05:00`);

export const idOf = (records, name) => named(records, name).id;

export const namesOf = (records) => records.map(({ name }) => name);

/** Applies an edit that must be accepted, and must leave the plan that it was given as it was. */
export const edited = (plan, edit) => {
  const before = JSON.stringify(plan);
  const outcome = edit(plan, stamp);
  expect(outcome.refusal).toBeUndefined();
  expect(JSON.stringify(plan)).toBe(before);
  return outcome;
};

export const newDraft = (fields = {}) => ({
  id: null,
  name: 'Lighting',
  durationMin: 30,
  vendor: { id: null },
  predecessorIds: [],
  successorIds: [],
  ...fields,
});

export const draftFor = (plan, name, fields = {}) => ({ ...draftOf(plan, named(plan.tasks, name)), ...fields });

export const setDuration = (plan, name, durationMin) => changeDuration(idOf(plan.tasks, name), () => durationMin);

/** Each link as "Tables → Linens", in alphabetical order. */
export const linksOf = ({ tasks, dependencies }) => {
  const nameOf = (taskId) => tasks.find(({ id }) => id === taskId).name;
  return dependencies.map((link) => `${nameOf(link.predecessorId)} → ${nameOf(link.successorId)}`).sort();
};

export const startOf = (plan, name) =>
  withSchedule(plan).schedule.tasks.find(({ taskId }) => taskId === idOf(plan.tasks, name)).ls;

/** Unlinked half-hour tasks, dealt out among so many vendors. */
export const manyTasks = (count, vendorCount = 1) =>
  Array.from({ length: count }, (_, n) => task(`Task ${n + 1}`, `Crew ${(n % vendorCount) + 1}`, 30));
