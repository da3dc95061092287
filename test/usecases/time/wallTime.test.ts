import fc from 'fast-check';

import { describeInEachDeviceZone } from '../../support/deviceZone';

const MINUTE = 60_000;
const QUARTER = 15 * MINUTE;
const DAY = 1440 * MINUTE;
const [FROM, TO] = [Date.parse('2027-01-01T00:00Z'), Date.parse('2028-01-01T00:00Z')];

const ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe', // changes by half an hour
  'Antarctica/Troll', // by two hours
  'Africa/Casablanca', // goes back for Ramadan
  'America/Santiago', // skips midnight, and repeats the hour before it
  'America/Havana', // has midnight twice
  'America/Nuuk', // skips the last hour of a day
  'America/St_Johns', // −03:30
  'Pacific/Chatham', // +12:45, changing at 02:45
  'Asia/Kathmandu', // +05:45
  'Pacific/Kiritimati', // +14:00
];

const steps = (from, to, step) => Array.from({ length: (to - from) / step + 1 }, (_, n) => from + n * step);

/** What Intl says of a zone: its offsets, its changes in the year, and the wall times around those and New Year. */
const askIntl = (timeZone) => {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const wallOf = (instant) => Date.parse(`${format.format(instant).replace(' ', 'T')}Z`);
  const offsetOf = (instant) => wallOf(instant) - instant;

  const changes = steps(FROM, TO - DAY, DAY)
    .filter((day) => offsetOf(day) !== offsetOf(day + DAY))
    .map((day) => steps(day, day + DAY, QUARTER).find((instant) => offsetOf(instant) !== offsetOf(day)))
    .map((at) => ({ at, before: offsetOf(at - MINUTE), after: offsetOf(at) }));

  const around = (middle) =>
    steps(middle - 12 * QUARTER, middle + 12 * QUARTER, QUARTER).flatMap((time) => [time - MINUTE, time]);
  const newYear = { at: FROM, before: offsetOf(FROM), after: offsetOf(FROM) };
  const wallTimes = [newYear, ...changes].flatMap(({ at, before, after }) =>
    [at + before - DAY, ...around(at + before), at + after + DAY].map((wall) => ({
      wall,
      target: { wallTime: new Date(wall).toISOString().slice(0, 16), timeZone },
      occurrences: [...new Set([wall - before, wall - after])].filter((instant) => wallOf(instant) === wall),
      changeAt: at,
    })),
  );
  return { timeZone, wallOf, changes, wallTimes };
};

const answers = ZONES.map(askIntl);

it('is checked in zones that skip and repeat times', () => {
  const zonesWith = (count) =>
    answers.filter(({ wallTimes }) => wallTimes.some(({ occurrences }) => occurrences.length === count));

  expect(zonesWith(0).length).toBeGreaterThanOrEqual(8);
  expect(zonesWith(2).length).toBeGreaterThanOrEqual(8);
});

describeInEachDeviceZone(() => {
  describe.each(answers)('an event in $timeZone', ({ timeZone, wallOf, changes, wallTimes }) => {
    it('has the clock changes and the clock readings that Intl gives', () => {
      const { wallAt } = require('../../../src/usecases/time/wallTime');
      const { clockChangesBetween } = require('../../../src/usecases/time/zoneOffset');
      const anyMinute = fc.integer({ min: Date.UTC(2000, 0) / MINUTE, max: Date.UTC(2100, 0) / MINUTE });

      expect(clockChangesBetween(FROM, TO, timeZone)).toEqual(changes);
      fc.assert(
        fc.property(anyMinute, (minute) => {
          expect(wallAt(minute * MINUTE, timeZone)).toBe(wallOf(minute * MINUTE));
        }),
        { numRuns: 30 },
      );
    });

    it('takes a repeated time as the first, and puts a skipped one before the jump', () => {
      const { isSecondRun, isSkipped, placeTarget, wallAt } = require('../../../src/usecases/time/wallTime');

      const found = wallTimes.map(({ target, occurrences, changeAt }) => ({
        target,
        skipped: isSkipped(target),
        placed: occurrences.length > 0 ? placeTarget(target) : { beforeJump: placeTarget(target) < changeAt },
        runs: occurrences.map((instant) => [wallAt(instant, timeZone), isSecondRun(instant, timeZone)]),
      }));

      expect(found).toEqual(
        wallTimes.map(({ wall, target, occurrences }) => ({
          target,
          skipped: occurrences.length === 0,
          placed: occurrences[0] ?? { beforeJump: true },
          runs: occurrences.map((_, run) => [wall, run === 1]),
        })),
      );
    });
  });
});
