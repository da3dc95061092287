import type { Plan } from '../entities/plan';
import type { ComputedVendor, Schedule } from '../entities/schedule';
import { filled, indexById } from './taskNetwork';
import { MINUTE } from './time/units';

export const isClash = (gapMin: number, clashWindowMin: number): boolean => Math.abs(gapMin) < clashWindowMin;

/** The number of clashing pairs. */
export const countClashes = ({ vendors }: Schedule): number =>
  vendors.reduce((ends, { clashWith }) => ends + clashWith.length, 0) / 2;

/** Takes each task's latest start in minutes before the event. */
export const computeArrivals = (
  { event, vendors, tasks }: Plan,
  taskLeadMin: number[],
  eventStart: number,
): ComputedVendor[] => {
  const count = vendors.length;
  const indexOf: Map<string | null, number> = indexById(vendors);

  // A vendor with no tasks keeps a lead of 0.
  const leadMin = filled(count, 0);
  for (let task = 0; task < tasks.length; task++) {
    const vendor = indexOf.get(tasks[task]!.vendorId);
    if (vendor !== undefined && taskLeadMin[task]! > leadMin[vendor]!) leadMin[vendor] = taskLeadMin[task]!;
  }

  // Lead and index are packed into one number, since sorting with no comparer is several times as fast.
  const computed = new Array<ComputedVendor>(count);
  const packed = new Uint32Array(count);
  for (let vendor = 0; vendor < count; vendor++) {
    const lead = leadMin[vendor]!;
    computed[vendor] = {
      vendorId: vendors[vendor]!.id,
      arrival: lead > 0 ? eventStart - lead * MINUTE : null,
      clashWith: [],
    };
    packed[vendor] = lead * count + vendor;
  }
  packed.sort();

  // From the first arrival to the last, each is paired with those that follow within the window.
  for (let place = count - 1; place > 0; place--) {
    const first = packed[place]! % count;
    for (let later = place - 1; later >= 0; later--) {
      const second = packed[later]! % count;
      if (leadMin[second] === 0 || !isClash(leadMin[first]! - leadMin[second]!, event.clashWindowMin)) break;
      computed[first]!.clashWith.push(vendors[second]!.id);
      computed[second]!.clashWith.push(vendors[first]!.id);
    }
  }
  return computed;
};
