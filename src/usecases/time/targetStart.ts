import { LIMITS } from '../../entities/limits';
import type { TargetStart } from '../../entities/plan';
import { dateParts } from './wallText';
import { dayNumberAt, isSkipped, isoDate, parseWall } from './wallTime';

/** Tomorrow at 18:00. */
export const defaultTargetStart = (now: number, timeZone: string): TargetStart => ({
  wallTime: `${isoDate(dayNumberAt(now, timeZone) + 1)}T18:00`,
  timeZone,
});

/** Why an event cannot start then, if it cannot. */
export const targetStartFault = (target: TargetStart): string | null => {
  const { year } = dateParts(parseWall(target.wallTime));
  const { min, max } = LIMITS.year;
  if (!(year >= min && year <= max)) return `Choose a date from ${min} to ${max}`;
  return isSkipped(target) ? 'The clocks skip this time on that day' : null;
};
