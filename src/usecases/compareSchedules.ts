import type { Vendor } from '../entities/plan';
import type { ScheduledPlan } from '../entities/schedule';
import { countClashes } from './computeArrivals';
import { minutesBetween } from './time/units';

/** Null stands for no time: no tasks then, or none now. */
export type Shift = { from: number | null; to: number | null };

export type ScheduleChange = {
  setupStart: Shift | null;
  /** Every vendor whose arrival differs, by arrival. */
  arrivals: (Shift & { vendor: Vendor })[];
  movedTaskCount: number;
  newClashes: { first: Vendor; second: Vendor; gapMin: number }[];
  clearedClashCount: number;
};

const arrivalsById = ({ plan, schedule }: ScheduledPlan) =>
  new Map(plan.vendors.map((vendor, index) => [vendor.id, { vendor, index, ...schedule.vendors[index]! }]));

export const compareSchedules = (before: ScheduledPlan, after: ScheduledPlan): ScheduleChange => {
  const earlier = arrivalsById(before);
  const later = arrivalsById(after);

  const arrivals = [...new Map([...earlier, ...later])]
    .map(([id, { vendor }]) => ({ vendor, from: earlier.get(id)?.arrival ?? null, to: later.get(id)?.arrival ?? null }))
    .filter(({ from, to }) => from !== to)
    .sort((a, b) => (a.to ?? a.from!) - (b.to ?? b.from!));

  const newClashes: ScheduleChange['newClashes'] = [];
  for (const [id, first] of later) {
    const known = new Set(earlier.get(id)?.clashWith);
    for (const otherId of first.clashWith) {
      if (known.has(otherId)) continue;
      const second = later.get(otherId)!;
      const gapMin = minutesBetween(first.arrival!, second.arrival!);
      if ((gapMin || second.index - first.index) > 0) {
        newClashes.push({ first: first.vendor, second: second.vendor, gapMin });
      }
    }
  }

  const oldTimes = new Map(before.schedule.tasks.map((times) => [times.taskId, times]));
  const movedTasks = after.schedule.tasks.filter(({ taskId, ls, lf }) => {
    const old = oldTimes.get(taskId);
    return old !== undefined && (old.ls !== ls || old.lf !== lf);
  });

  const setupStart = { from: before.schedule.setupStart, to: after.schedule.setupStart };
  return {
    setupStart: setupStart.from === setupStart.to ? null : setupStart,
    arrivals,
    movedTaskCount: movedTasks.length,
    newClashes,
    clearedClashCount: countClashes(before.schedule) + newClashes.length - countClashes(after.schedule),
  };
};

/** Whether a time that the planner may already have passed on has changed, or a clash has appeared. */
export const needsTelling = ({ setupStart, arrivals, movedTaskCount, newClashes }: ScheduleChange): boolean =>
  movedTaskCount > 0 ||
  newClashes.length > 0 ||
  [setupStart, ...arrivals].some((shift) => shift && shift.from !== null);
