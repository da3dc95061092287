import type { TimeLabels } from '../time/timeLabels';
import { DAY, MINUTE } from '../time/units';
import { dayNumberAt, placeWall, wallAt } from '../time/wallTime';
import { clockChangesBetween, offsetAt } from '../time/zoneOffset';
import { RUN_OUT, instantAt, xOf, type Frame, type Span } from './frame';

/** A grid line. It has no text where that would run into another. */
export type Tick = { x: number; text: string | null; textWidth: number };

export type Period = Span & { text: string };

export type Axis = {
  ticks: Tick[];
  days: Period[];
  /** All on the chart, in view or not. Each is long enough for its label to stay through a repeated hour. */
  clockChanges: Period[];
  eventText: string;
};

/** The flag that names the event start: its padding beside and above the text, and the x of its right end. */
export const FLAG = { padding: 7, rim: 3, end: RUN_OUT - 4 } as const;

/** No less than the mean width of a letter in a time. */
const LETTER_WIDTH = 6.4;

/** The instants within a span at which the zone's clocks read a whole number of steps. */
const roundTimes = ({ from, to }: Span, step: number, timeZone: string): number[] => {
  const starts = [from, ...clockChangesBetween(from, to, timeZone).map(({ at }) => at)];

  return starts.flatMap((start, index) => {
    const offset = offsetAt(start, timeZone);
    const first = Math.ceil((start + offset) / step) * step - offset;
    const length = Math.ceil(((starts[index + 1] ?? to) - first) / step);
    return Array.from({ length }, (_, count) => first + count * step);
  });
};

/** Where the clocks skip midnight, the day starts at the jump. */
const dayStart = (dayNumber: number, timeZone: string): number => {
  const placed = placeWall(dayNumber * DAY, timeZone);
  return placed + dayNumber * DAY - wallAt(placed, timeZone);
};

/** What the axis says between two values of x. */
export const axisWithin = (frame: Frame, drawn: Span, timeZone: string, labels: TimeLabels): Axis => {
  const step = frame.grid * MINUTE;
  const from = instantAt(frame, drawn.from);
  const to = Math.min(instantAt(frame, drawn.to), frame.eventStart);
  const widthOf = (text: string): number => text.length * LETTER_WIDTH * frame.textScale;

  const eventText = `Event ${labels.read(frame.eventStart).clock}`;
  const flagStart = FLAG.end - widthOf(eventText) - 2 * FLAG.padding;

  const ticks = roundTimes({ from: from - step, to }, step, timeZone).flatMap((instant, index, all): Tick[] => {
    if (instant < from) return [];
    const x = xOf(frame, instant);
    const { clock } = labels.read(instant);
    const crowded = instant - (all[index - 1] ?? -Infinity) < step;
    const textWidth = widthOf(clock);
    return [{ x, text: crowded || x + textWidth / 2 > flagStart ? null : clock, textWidth }];
  });

  const firstDay = dayNumberAt(from, timeZone);
  const days = Array.from({ length: dayNumberAt(to, timeZone) - firstDay + 1 }, (_, count): Period => {
    const start = dayStart(firstDay + count, timeZone);
    const end = dayStart(firstDay + count + 1, timeZone);
    return { from: xOf(frame, start), to: xOf(frame, end), text: labels.date(start) };
  });

  const clockChanges = clockChangesBetween(instantAt(frame, frame.travel.from), frame.eventStart, timeZone).map(
    ({ at, before, after }): Period => {
      const size = Math.abs(after - before);
      const text = `Clocks go ${after > before ? 'forward' : 'back'}`;
      return { from: xOf(frame, at), to: xOf(frame, at + size) + widthOf(text), text };
    },
  );

  return { ticks, days, clockChanges, eventText };
};
