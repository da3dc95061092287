import { formatInTimeZone } from 'date-fns-tz';

import { DAY, HOUR, MINUTE } from './units';

/** The moment when a zone's offset, in milliseconds ahead of UTC, goes from `before` to `after`. */
export type ClockChange = { at: number; before: number; after: number };

/** No zone changes its clocks twice within this long, so a stretch holds one change at most. */
const STRETCH = 4 * DAY;

/** A phone can report its zone as "GMT+05:30", which Intl refuses on Android. date-fns-tz reads "+05:30" itself. */
const FIXED_OFFSET_PREFIX = /^GMT(?=[+-]\d\d:?\d\d$)/;

const stretchesByZone = new Map<string, Map<number, ClockChange>>();

/** The offset is all that is taken from date-fns-tz: its other results are an hour out around some clock changes. */
const lookUpOffset = (instant: number, timeZone: string): number => {
  const offset = formatInTimeZone(instant, timeZone.replace(FIXED_OFFSET_PREFIX, ''), 'xxx');
  const size = Number(offset.slice(1, 3)) * HOUR + Number(offset.slice(4)) * MINUTE;
  return offset.startsWith('-') ? -size : size;
};

const surveyStretch = (index: number, timeZone: string): ClockChange => {
  let low = index * STRETCH;
  let high = low + STRETCH;
  const before = lookUpOffset(low, timeZone);
  const after = lookUpOffset(high, timeZone);

  while (before !== after && high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / MINUTE / 2) * MINUTE;
    if (lookUpOffset(middle, timeZone) === before) low = middle;
    else high = middle;
  }
  return { at: high, before, after };
};

/** One look-up costs about as much as scheduling a whole event, so each stretch of days is surveyed once. */
const stretchOf = (index: number, timeZone: string): ClockChange => {
  let stretches = stretchesByZone.get(timeZone);
  if (!stretches) stretchesByZone.set(timeZone, (stretches = new Map()));

  let stretch = stretches.get(index);
  if (!stretch) stretches.set(index, (stretch = surveyStretch(index, timeZone)));
  return stretch;
};

export const offsetAt = (instant: number, timeZone: string): number => {
  const { at, before, after } = stretchOf(Math.floor(instant / STRETCH), timeZone);
  return instant < at ? before : after;
};

/** The changes after `from`, up to and including `to`. */
export const clockChangesBetween = (from: number, to: number, timeZone: string): ClockChange[] => {
  const changes: ClockChange[] = [];
  for (let index = Math.floor(from / STRETCH); index * STRETCH < to; index++) {
    const stretch = stretchOf(index, timeZone);
    if (stretch.before !== stretch.after && stretch.at > from && stretch.at <= to) changes.push(stretch);
  }
  return changes;
};
