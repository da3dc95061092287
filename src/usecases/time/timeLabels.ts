import type { ScheduledPlan } from '../../entities/schedule';
import type { Clock } from '../../entities/settings';
import { MINUTE, minutesBetween } from './units';
import { clockText, dateText, spanText } from './wallText';
import { dayNumberAt, isSecondRun, wallAt, yearAt } from './wallTime';
import { clockChangesBetween } from './zoneOffset';

/** What the clock reads, and the markers that must go with it, such as "(day before)". */
export type TimeReading = { clock: string; markers: string[] };

export type TimeLabels = {
  /** Null, for no time, reads "—". */
  read: (instant: number | null) => TimeReading;
  /** When both ends fall on one day, only the second carries the day marker. */
  readRange: (from: number, to: number) => [TimeReading, TimeReading];
  /** "23:30 (day before)". */
  time: (instant: number | null) => string;
  /** "23:30 (day before)–00:30". */
  range: (from: number, to: number) => string;
  /** "Sat 12 Jun", with the year when that is not this year. */
  date: (instant: number) => string;
  /** "Sat 12 Jun, 18:00". */
  dateTime: (instant: number) => string;
  /** "Sat 12 Jun 2027, 18:00". */
  fullDateTime: (instant: number) => string;
  /** From the setup start to the event start, or "—" with no tasks. */
  setupSpan: () => string;
  /** A line on the clock changes that the setup spans, if any. */
  clockChangeNote: () => string | null;
};

const NO_TIME = '—';

const join = ({ clock, markers }: TimeReading): string => [clock, ...markers].join(' ');

/** The one formatter of an event's times, for every screen and the export. */
export const createTimeLabels = ({ plan, schedule }: ScheduledPlan, clock: Clock, now: number): TimeLabels => {
  const { timeZone } = plan.event.targetStart;
  const eventDay = dayNumberAt(schedule.eventStart, timeZone);
  const thisYear = yearAt(now, timeZone);

  const readWithinDay = (instant: number): TimeReading => ({
    clock: clockText(wallAt(instant, timeZone), clock),
    markers: isSecondRun(instant, timeZone) ? ['(after clocks go back)'] : [],
  });

  const read = (instant: number | null): TimeReading => {
    if (instant === null) return { clock: NO_TIME, markers: [] };
    const reading = readWithinDay(instant);
    const daysBefore = eventDay - dayNumberAt(instant, timeZone);
    if (daysBefore > 0) reading.markers.push(daysBefore === 1 ? '(day before)' : `(${daysBefore} days before)`);
    return reading;
  };

  const readRange = (from: number, to: number): [TimeReading, TimeReading] => [
    dayNumberAt(from, timeZone) === dayNumberAt(to, timeZone) ? readWithinDay(from) : read(from),
    read(to),
  ];

  const date = (instant: number): string => dateText(wallAt(instant, timeZone), thisYear);

  const clockChangeNote = (): string | null => {
    const changes = clockChangesBetween(schedule.setupStart ?? schedule.eventStart, schedule.eventStart, timeZone).map(
      ({ at, before, after }) =>
        `${after > before ? 'forward' : 'back'} ${spanText(Math.abs(after - before) / MINUTE)} on ${date(at)}`,
    );
    return changes.length === 0 ? null : `Clocks go ${changes.join(' and ')}, during setup. The times allow for it.`;
  };

  return {
    read,
    readRange,
    time: (instant) => join(read(instant)),
    range: (from, to) => readRange(from, to).map(join).join('–'),
    date,
    dateTime: (instant) => `${date(instant)}, ${join(readWithinDay(instant))}`,
    fullDateTime: (instant) => `${dateText(wallAt(instant, timeZone))}, ${join(readWithinDay(instant))}`,
    setupSpan: () =>
      schedule.setupStart === null ? NO_TIME : spanText(minutesBetween(schedule.setupStart, schedule.eventStart)),
    clockChangeNote,
  };
};
