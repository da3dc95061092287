import fc from 'fast-check';

import { generateOutline } from '../../../dev/samples/generateOutline';
import { GRIDS, createFrame } from '../../../src/usecases/timeline/frame';
import { timelineRows } from '../../../src/usecases/timeline/rows';
import { scheduledOf } from '../../support/plans';

export const PHONE = { width: 390, textScale: 1 };

export const chartOf = (source, grid, room = PHONE) => {
  const scheduled = scheduledOf(source);
  return { ...scheduled, rows: timelineRows(scheduled), frame: createFrame(scheduled.schedule, room, grid) };
};

export const anyGrid = fc.constantFrom(...GRIDS);

export const anyRoom = fc.record({
  width: fc.integer({ min: 320, max: 1280 }),
  textScale: fc.constantFrom(0.85, 1, 1.5, 2),
});

const anyDuration = fc.oneof(fc.constantFrom(1, 1440), fc.integer({ min: 1, max: 1440 }));

const anyOutline = fc
  .tuple(fc.array(anyDuration, { minLength: 1, maxLength: 14, size: 'max' }), fc.nat())
  .map(([durations, seed]) => {
    const { tasks } = generateOutline('Any', { tasks: durations.length, vendors: 3, links: 18 }, String(seed));
    return { tasks: tasks.map((task, index) => ({ ...task, durationMin: durations[index] })) };
  });

export const anyChart = fc.tuple(anyOutline, anyGrid, anyRoom).map((parts) => chartOf(...parts));
