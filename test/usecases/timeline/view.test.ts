import fc from 'fast-check';

import { RUN_OUT, createFrame, finerGrid, instantAt, openingGrid, xOf } from '../../../src/usecases/timeline/frame';
import { barSpan } from '../../../src/usecases/timeline/shapes';
import {
  leftFor,
  middleFor,
  middleHolding,
  middleShowing,
  periodLabelOffset,
  taskLabelOffset,
  taskLabelRoom,
  tickLabelOpacity,
} from '../../../src/usecases/timeline/view';
import { scheduledOf, task } from '../../support/plans';
import { PHONE, anyChart, anyGrid, chartOf } from './charts';

test.each([
  [1, 15],
  [65, 15],
  [66, 30],
  [210, 60],
  [525, 120],
  [1440, 120],
])('a setup of %i minutes opens on the %i-minute grid', (minutes, grid) => {
  expect(openingGrid(scheduledOf({ tasks: [task('Rig', null, minutes)] }).schedule, PHONE)).toBe(grid);
});

test('zooming stops at the finest and the coarsest grid', () => {
  expect([-5, -1, 0, 1, 5].map((steps) => finerGrid(60, steps))).toEqual([120, 120, 60, 30, 15]);
});

test('a zoom keeps the moment under the fingers', () => {
  fc.assert(
    fc.property(anyGrid, anyGrid, fc.nat(PHONE.width), (from, to, offset) => {
      const { frame, schedule } = chartOf('Two full days', from);
      const instant = instantAt(frame, leftFor(frame, -1440) + offset);
      const zoomed = createFrame(schedule, PHONE, to);
      expect(xOf(zoomed, instant) - leftFor(zoomed, middleHolding(frame, to, instant, offset))).toBeCloseTo(offset);
    }),
  );
});

test('from anywhere, any bar is brought into view from its start, and then the view rests', () => {
  fc.assert(
    fc.property(anyChart, fc.nat(100), ({ frame, rows }, percent) => {
      for (const { times } of rows) {
        const bar = barSpan(frame, times);
        const middle = middleShowing(frame, bar, middleFor(frame, (frame.travel.from * percent) / 100));
        const left = leftFor(frame, middle);
        expect(bar.from).toBeGreaterThan(left);
        expect(Math.min(bar.to, bar.from + frame.width * 0.9)).toBeLessThan(left + frame.width);
        expect(middleShowing(frame, bar, middle)).toBeCloseTo(middle);
      }
    }),
  );
});

test('a task’s label starts with its bar, or stays on screen and short of the event line', () => {
  const room = taskLabelRoom(PHONE.width);
  expect(taskLabelOffset(120, 100, room)).toBe(120);
  fc.assert(
    fc.property(fc.integer(), fc.nat(room), (barOffset, width) => {
      const offset = taskLabelOffset(barOffset, width, room);
      expect(offset).toBeGreaterThan(0);
      expect(offset + width).toBeLessThan(PHONE.width - RUN_OUT);
    }),
  );
});

test('a day’s label waits at the edge until the next day reaches it, and the last one is never cut', () => {
  const friday = { from: -1500, to: -540 };
  const saturday = { from: -540, to: 420 };
  const offsets = (left) => [friday, saturday].map((day) => periodLabelOffset(day, 70, left));
  expect(offsets(-800)).toEqual([6, 260]);
  expect(offsets(-570)).toEqual([null, 30]);
  expect(periodLabelOffset({ from: 0, to: 960 }, 70, RUN_OUT - PHONE.width)).toBe(PHONE.width - 70);
});

test('a time shows whole or not at all', () => {
  expect([10, 16, 200, 374, 380].map((offset) => tickLabelOpacity(offset, 32, PHONE.width))).toEqual([0, 1, 1, 1, 0]);
});
