import { findOverlap } from './overlap';
import { firstTwo, taskCountText } from './phrases';
import type { VendorEntry } from './runSheet';
import type { TimeLabels } from './time/timeLabels';
import { minutesBetween } from './time/units';

/** "2 tasks, done by 16:25", or "No tasks". */
export const workloadNote = ({ tasks }: VendorEntry, labels: TimeLabels): string => {
  const count = taskCountText(tasks.length);
  return tasks.length === 0
    ? count
    : `${count}, done by ${labels.time(Math.max(...tasks.map(({ times }) => times.lf)))}`;
};

/** "Clashes with Bar, 5 min". The nearest arrivals are the ones named. */
export const clashNote = ({ arrival, clashWith }: VendorEntry, everyone: VendorEntry[]): string | null => {
  if (clashWith.length === 0) return null;
  const others = everyone
    .filter(({ vendor }) => clashWith.includes(vendor.id))
    .map((other) => ({ name: other.vendor.name, gapMin: Math.abs(minutesBetween(arrival!, other.arrival!)) }))
    .sort((a, b) => a.gapMin - b.gapMin);

  return `Clashes with ${firstTwo(others, ({ name, gapMin }) => `${name}, ${gapMin ? `${gapMin} min` : 'same time'}`, '; ')}`;
};

/** "2 tasks at once from 16:00". */
export const overlapNote = ({ tasks }: VendorEntry, labels: TimeLabels): string | null => {
  const overlap = findOverlap(tasks);
  if (!overlap) return null;
  return `${overlap.mostAtOnce > 2 ? 'Up to ' : ''}${overlap.mostAtOnce} tasks at once from ${labels.time(overlap.from)}`;
};
