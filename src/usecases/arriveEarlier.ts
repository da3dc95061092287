import { LIMITS } from '../entities/limits';
import type { ScheduledPlan } from '../entities/schedule';
import { nameKey } from '../entities/typedText';
import { isClash } from './computeArrivals';
import { REFUSALS, refuseAnotherTask, type Refusal } from './edits/edit';
import { draftOf, type TaskDraft } from './edits/saveTask';
import { MINUTE, minutesBetween } from './time/units';

const UNLOADING = 'Arrive and unload';
const STEP_MIN = 5;

const NO_FREE_SLOT: Refusal = {
  refusal: 'No unloading time up to 1,440 min clears this clash. Try a smaller clash window.',
};

/**
 * The task that brings a vendor's arrival forward until it clashes with nobody.
 * Nothing precedes that task, so no other task's latest start depends on it and no other arrival moves.
 */
export const arriveEarlier = ({ plan, schedule }: ScheduledPlan, vendorId: string): TaskDraft | Refusal => {
  const arrival = schedule.vendors.find((vendor) => vendor.vendorId === vendorId)?.arrival ?? null;
  if (arrival === null) return REFUSALS.gone;

  const firstTasks = plan.tasks.filter(
    (task, index) => task.vendorId === vendorId && schedule.tasks[index]!.ls === arrival,
  );
  const unloading = firstTasks
    .filter(({ name }) => nameKey(name) === nameKey(UNLOADING))
    .map((task) => draftOf(plan, task))
    .find(({ predecessorIds }) => predecessorIds.length === 0);
  const full = !unloading && refuseAnotherTask(plan);
  if (full) return full;

  const draft = unloading ?? {
    id: null,
    name: UNLOADING,
    durationMin: 0,
    vendor: { id: vendorId },
    predecessorIds: [],
    successorIds: firstTasks.map(({ id }) => id),
  };
  const others = schedule.vendors.flatMap((vendor) => (vendor.vendorId === vendorId ? [] : (vendor.arrival ?? [])));

  for (let earlierMin = STEP_MIN; draft.durationMin + earlierMin <= LIMITS.durationMin.max; earlierMin += STEP_MIN) {
    const tried = arrival - earlierMin * MINUTE;
    if (!others.some((other) => isClash(minutesBetween(tried, other), plan.event.clashWindowMin))) {
      return { ...draft, durationMin: draft.durationMin + earlierMin };
    }
  }
  return NO_FREE_SLOT;
};
