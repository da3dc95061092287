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

/** "Clashes with Bar, 5 min". */
export const clashNote = ({ arrival, clashWith }: VendorEntry, everyone: VendorEntry[]): string | null => {
  const describe = (id: string): string => {
    const other = everyone.find(({ vendor }) => vendor.id === id)!;
    const gapMin = Math.abs(minutesBetween(arrival!, other.arrival!));
    return `${other.vendor.name}, ${gapMin === 0 ? 'same time' : `${gapMin} min`}`;
  };
  return clashWith.length === 0 ? null : `Clashes with ${firstTwo(clashWith, describe, '; ')}`;
};

/** "2 tasks at once from 16:00". */
export const overlapNote = ({ tasks }: VendorEntry, labels: TimeLabels): string | null => {
  const overlap = findOverlap(tasks);
  if (!overlap) return null;
  return `${overlap.mostAtOnce > 2 ? 'Up to ' : ''}${overlap.mostAtOnce} tasks at once from ${labels.time(overlap.from)}`;
};
