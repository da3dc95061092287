import fc from 'fast-check';

import { createTimeLabels } from '../../../src/usecases/time/timeLabels';
import { MINUTE } from '../../../src/usecases/time/units';
import { axisWithin } from '../../../src/usecases/timeline/axis';
import { RUN_OUT, instantAt, xOf } from '../../../src/usecases/timeline/frame';
import { periodLabelOffset } from '../../../src/usecases/timeline/view';
import { NOW, task } from '../../support/plans';
import { anyGrid, anyRoom, chartOf } from './charts';

const axisOf = (chart, clock = '24h', drawn = { from: chart.frame.travel.from, to: RUN_OUT }) =>
  axisWithin(chart.frame, drawn, chart.plan.event.targetStart.timeZone, createTimeLabels(chart, clock, NOW));

const night = (timeZone, wallTime, minutes) => ({ timeZone, wallTime, tasks: [task('Rig', null, minutes)] });

const texts = (marks) => marks.flatMap(({ text }) => text ?? []);

test('the axis follows the clock setting, and leaves room for the event’s flag', () => {
  const chart = chartOf('Garden wedding', 60);
  expect(texts(axisOf(chart).ticks)).toEqual(['13:00', '14:00', '15:00', '16:00']);
  expect(texts(axisOf(chart, '12h').ticks)).toEqual(['1:00 PM', '2:00 PM', '3:00 PM']);
  expect(axisOf(chart, '12h')).toMatchObject({ eventText: 'Event 5:00 PM', clockChanges: [] });
});

test('a skipped hour is left out, and a repeated one is marked for as long as it lasts', () => {
  const forward = axisOf(chartOf(night('America/New_York', '2027-03-14T05:00', 240), 60));
  expect(texts(forward.ticks)).toEqual(['00:00', '01:00', '03:00', '04:00']);
  expect(texts(forward.clockChanges)).toEqual(['Clocks go forward']);

  const back = axisOf(chartOf(night('America/New_York', '2027-11-07T03:00', 240), 60));
  expect(texts(back.ticks)).toEqual(['00:00', '01:00', '01:00', '02:00']);
  expect(back.clockChanges).toMatchObject([{ from: back.ticks[2].x, text: 'Clocks go back' }]);
  expect(periodLabelOffset(back.clockChanges[0], 88, back.ticks[3].x - 10)).not.toBeNull();
});

test.each([
  ['America/New_York', '2027-03-14T09:00'],
  ['America/New_York', '2027-11-07T09:00'],
  ['Europe/London', '2027-03-28T09:00'],
  ['Europe/Berlin', '2027-10-31T09:00'],
  ['Asia/Kolkata', '2027-06-12T09:00'],
  ['Asia/Kathmandu', '2027-06-12T00:00'],
  ['America/St_Johns', '2027-11-07T09:00'],
  ['Australia/Lord_Howe', '2027-04-04T09:00'],
  ['Australia/Lord_Howe', '2027-10-03T09:00'],
  ['America/Santiago', '2027-04-04T09:00'],
  ['America/Santiago', '2027-09-05T09:00'],
  ['America/Havana', '2027-11-07T09:00'],
])('in %s, the day up to %s agrees with Intl, and no two times collide', (timeZone, wallTime) => {
  const clockAt = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }).format;
  const dayAt = new Intl.DateTimeFormat('en-GB', { timeZone, day: 'numeric' }).format;

  fc.assert(
    fc.property(anyGrid, anyRoom, (grid, room) => {
      const chart = chartOf(night(timeZone, wallTime, 1440), grid, room);
      const { frame } = chart;
      const { ticks, days } = axisOf(chart);

      const round = [];
      for (
        let instant = frame.eventStart - 15 * MINUTE;
        xOf(frame, instant) >= frame.travel.from;
        instant -= 15 * MINUTE
      ) {
        const [hour, minute] = clockAt(instant).split(':').map(Number);
        if ((hour * 60 + minute) % grid === 0) round.unshift(xOf(frame, instant));
      }
      expect(ticks.map(({ x }) => x)).toEqual(round);

      const named = ticks.filter(({ text }) => text);
      expect(named.length).toBeGreaterThanOrEqual(ticks.length - 3);
      expect(texts(named)).toEqual(named.map(({ x }) => clockAt(instantAt(frame, x))));
      expect(Math.min(...named.slice(1).map(({ x }, index) => x - named[index].x))).toBe(frame.cellWidth);

      for (const { from, text } of days) {
        const start = instantAt(frame, from);
        expect(text).toContain(` ${dayAt(start)} `);
        expect(dayAt(start - MINUTE)).not.toBe(dayAt(start));
      }
    }),
    { numRuns: 20 },
  );
});

test('the axis reads the same wherever the drawn part begins', () => {
  const chart = chartOf(night('Europe/Berlin', '2027-10-31T09:00', 720), 120);
  const whole = axisOf(chart).ticks;
  for (let from = -480; from < 0; from += 10) {
    expect(axisOf(chart, '24h', { from, to: RUN_OUT }).ticks).toEqual(whole.filter(({ x }) => x >= from));
  }
});
