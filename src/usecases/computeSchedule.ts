import type { Plan } from '../entities/plan';
import type { ComputedTask, Schedule, ScheduledPlan } from '../entities/schedule';
import { computeArrivals } from './computeArrivals';
import { NO_LINK, buildNetwork, topologicalOrder } from './taskNetwork';
import { MINUTE } from './time/units';
import { placeTarget } from './time/wallTime';

/** Works in whole minutes and in time proportional to tasks plus links. Throws if the links form a loop. */
export const computeSchedule = (plan: Plan): Schedule => {
  const network = buildNetwork(plan, 'successors');
  const { firstLink, nextLink, target } = network;
  const order = topologicalOrder(network);
  const count = order.length;

  // Backward pass: each task's latest start, in minutes before the event.
  const leadMin = new Int32Array(count);
  let spanMin = 0;
  for (let position = count - 1; position >= 0; position--) {
    const task = order[position]!;
    let lead = 0;
    for (let link = firstLink[task]!; link !== NO_LINK; link = nextLink[link]!) {
      const successorLead = leadMin[target[link]!]!;
      if (successorLead > lead) lead = successorLead;
    }
    lead += plan.tasks[task]!.durationMin;
    leadMin[task] = lead;
    if (lead > spanMin) spanMin = lead;
  }

  // Forward pass: each task's earliest start, in minutes after the setup start.
  const waitMin = new Int32Array(count);
  for (let position = 0; position < count; position++) {
    const task = order[position]!;
    const finish = waitMin[task]! + plan.tasks[task]!.durationMin;
    for (let link = firstLink[task]!; link !== NO_LINK; link = nextLink[link]!) {
      const successor = target[link]!;
      if (finish > waitMin[successor]!) waitMin[successor] = finish;
    }
  }

  const eventStart = placeTarget(plan.event.targetStart);
  const setupStart = eventStart - spanMin * MINUTE;
  const tasks = plan.tasks.map(({ id, durationMin }, task): ComputedTask => {
    const floatMin = spanMin - leadMin[task]! - waitMin[task]!;
    const ls = eventStart - leadMin[task]! * MINUTE;
    const es = ls - floatMin * MINUTE;
    const duration = durationMin * MINUTE;
    return { taskId: id, ls, lf: ls + duration, es, ef: es + duration, floatMin, critical: floatMin === 0 };
  });

  return { eventStart, setupStart: count === 0 ? null : setupStart, tasks, vendors: computeArrivals(plan, tasks) };
};

export const withSchedule = (plan: Plan): ScheduledPlan => ({ plan, schedule: computeSchedule(plan) });
