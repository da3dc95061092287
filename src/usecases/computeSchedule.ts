import type { Plan } from '../entities/plan';
import type { ComputedTask, Schedule, ScheduledPlan } from '../entities/schedule';
import { computeArrivals } from './computeArrivals';
import { buildNetwork, filled } from './taskNetwork';
import { MINUTE } from './time/units';
import { placeTarget } from './time/wallTime';

/** Works in whole minutes and in time proportional to tasks plus links. Throws if the links form a loop. */
export const computeSchedule = (plan: Plan): Schedule => {
  const { firstLink, nextLink, target, incoming: unplacedSuccessors } = buildNetwork(plan, 'predecessors');
  const count = plan.tasks.length;

  // Backward pass, in minutes before the event. A task joins `order` once all its successors are placed.
  // Until then its lead is that of its latest finish, and afterwards that of its latest start.
  const leadMin = filled(count, 0);
  const order = new Array<number>(count);
  let placed = 0;
  let spanMin = 0;
  for (let task = 0; task < count; task++) if (unplacedSuccessors[task] === 0) order[placed++] = task;

  for (let position = 0; position < placed; position++) {
    const task = order[position]!;
    const lead = (leadMin[task]! += plan.tasks[task]!.durationMin);
    if (lead > spanMin) spanMin = lead;
    for (let link = firstLink[task]!; link >= 0; link = nextLink[link]!) {
      const predecessor = target[link]!;
      if (lead > leadMin[predecessor]!) leadMin[predecessor] = lead;
      if (--unplacedSuccessors[predecessor]! === 0) order[placed++] = predecessor;
    }
  }
  if (placed < count) throw new Error('The links form a loop');

  // Forward pass, in minutes after the setup start.
  const eventStart = placeTarget(plan.event.targetStart);
  const earliestFinishMin = filled(count, 0);
  const tasks = new Array<ComputedTask>(count);

  for (let position = count - 1; position >= 0; position--) {
    const task = order[position]!;
    let waitMin = 0;
    for (let link = firstLink[task]!; link >= 0; link = nextLink[link]!) {
      const finish = earliestFinishMin[target[link]!]!;
      if (finish > waitMin) waitMin = finish;
    }
    const { id, durationMin } = plan.tasks[task]!;
    earliestFinishMin[task] = waitMin + durationMin;

    const lead = leadMin[task]!;
    const floatMin = spanMin - lead - waitMin;
    const ls = eventStart - lead * MINUTE;
    const es = ls - floatMin * MINUTE;
    const duration = durationMin * MINUTE;
    tasks[task] = { taskId: id, ls, lf: ls + duration, es, ef: es + duration, floatMin, critical: floatMin === 0 };
  }

  const setupStart = count === 0 ? null : eventStart - spanMin * MINUTE;
  return { eventStart, setupStart, tasks, vendors: computeArrivals(plan, leadMin, eventStart) };
};

export const withSchedule = (plan: Plan): ScheduledPlan => ({ plan, schedule: computeSchedule(plan) });
