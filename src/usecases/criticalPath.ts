import type { ScheduledPlan } from '../entities/schedule';
import { tasksByStart, type TaskEntry } from './runSheet';

export type CriticalStep = TaskEntry & {
  /** The critical tasks that this one waits for, with not a minute between, in the order of the list. */
  waitsFor: TaskEntry[];
  linkedToPrevious: boolean;
  linkedToNext: boolean;
};

/** The critical tasks by start. Tied chains interleave, so neighbours in the list need not be linked. */
export const criticalPath = (scheduled: ScheduledPlan): CriticalStep[] => {
  const entries = tasksByStart(scheduled).filter(({ times }) => times.critical);
  const placeOf = new Map(entries.map(({ task }, place) => [task.id, place]));
  const steps = entries.map((entry): CriticalStep => ({
    ...entry,
    waitsFor: [],
    linkedToPrevious: false,
    linkedToNext: false,
  }));

  for (const { predecessorId, successorId } of scheduled.plan.dependencies) {
    const from = placeOf.get(predecessorId);
    const to = placeOf.get(successorId);
    if (from === undefined || to === undefined || entries[from]!.times.lf !== entries[to]!.times.ls) continue;

    steps[to]!.waitsFor.push(entries[from]!);
    if (to === from + 1) steps[from]!.linkedToNext = steps[to]!.linkedToPrevious = true;
  }
  for (const { waitsFor } of steps) waitsFor.sort((a, b) => placeOf.get(a.task.id)! - placeOf.get(b.task.id)!);
  return steps;
};
