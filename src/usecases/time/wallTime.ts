import type { TargetStart } from '../../entities/plan';
import { DAY } from './units';
import { offsetAt } from './zoneOffset';

// A "wall" value is what a zone's clocks read, held as the UTC instant that reads the same.
// The device's own zone therefore never enters a calculation.

export const parseWall = (wallTime: string): number => Date.parse(`${wallTime}:00Z`);

export const wallAt = (instant: number, timeZone: string): number => instant + offsetAt(instant, timeZone);

/** The calendar day in the zone, counted from 1970. */
export const dayNumberAt = (instant: number, timeZone: string): number => Math.floor(wallAt(instant, timeZone) / DAY);

export const yearAt = (instant: number, timeZone: string): number =>
  new Date(wallAt(instant, timeZone)).getUTCFullYear();

/** A day number as `2027-06-12`. */
export const isoDate = (dayNumber: number): string => new Date(dayNumber * DAY).toISOString().slice(0, 10);

/**
 * A time that occurs twice means the first. One that the clocks skip falls before the jump,
 * so that crews are early rather than late if a zone's rules change after an event was saved.
 */
export const placeWall = (wall: number, timeZone: string): number => {
  const byOldOffset = wall - offsetAt(wall - DAY, timeZone);
  const byNewOffset = wall - offsetAt(wall + DAY, timeZone);
  return wallAt(byOldOffset, timeZone) === wall ? byOldOffset : byNewOffset;
};

export const placeTarget = ({ wallTime, timeZone }: TargetStart): number => placeWall(parseWall(wallTime), timeZone);

export const isSkipped = (target: TargetStart): boolean =>
  wallAt(placeTarget(target), target.timeZone) !== parseWall(target.wallTime);

/** Whether the clocks have gone back and now show this time for the second time. */
export const isSecondRun = (instant: number, timeZone: string): boolean =>
  placeWall(wallAt(instant, timeZone), timeZone) !== instant;
