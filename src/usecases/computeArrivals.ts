import type { Plan } from '../entities/plan';
import type { ComputedTask, ComputedVendor, Schedule } from '../entities/schedule';
import { indexById } from './taskNetwork';
import { MINUTE } from './time/units';

export const isClash = (gap: number, clashWindowMin: number): boolean => Math.abs(gap) < clashWindowMin * MINUTE;

/** The number of clashing pairs. */
export const countClashes = ({ vendors }: Schedule): number =>
  vendors.reduce((ends, { clashWith }) => ends + clashWith.length, 0) / 2;

export const computeArrivals = ({ event, vendors, tasks }: Plan, times: ComputedTask[]): ComputedVendor[] => {
  const indexOf = indexById(vendors);
  const arrivals = new Float64Array(vendors.length).fill(Infinity);
  for (let task = 0; task < tasks.length; task++) {
    const { vendorId } = tasks[task]!;
    const vendor = vendorId === null ? undefined : indexOf.get(vendorId);
    if (vendor !== undefined) arrivals[vendor] = Math.min(arrivals[vendor]!, times[task]!.ls);
  }

  const queue: number[] = [];
  const computed = vendors.map(({ id }, vendor): ComputedVendor => {
    const arrives = arrivals[vendor] !== Infinity;
    if (arrives) queue.push(vendor);
    return { vendorId: id, arrival: arrives ? arrivals[vendor]! : null, clashWith: [] };
  });
  queue.sort((a, b) => arrivals[a]! - arrivals[b]! || a - b);

  // Each vendor's clashes are their neighbours in the queue, taken from whichever side is nearer.
  queue.forEach((vendor, place) => {
    const arrival = arrivals[vendor]!;
    for (let earlier = place - 1, later = place + 1; ;) {
      const gapBefore = earlier >= 0 ? arrival - arrivals[queue[earlier]!]! : Infinity;
      const gapAfter = later < queue.length ? arrivals[queue[later]!]! - arrival : Infinity;
      if (!isClash(Math.min(gapBefore, gapAfter), event.clashWindowMin)) break;
      computed[vendor]!.clashWith.push(vendors[queue[gapBefore <= gapAfter ? earlier-- : later++]!]!.id);
    }
  });
  return computed;
};
