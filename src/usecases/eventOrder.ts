import type { EventHeading } from '../entities/plan';
import { DAY } from './time/units';
import { dayNumberAt, parseWall, placeWall } from './time/wallTime';

type Dated = { event: EventHeading; wall: number; timeZone: string };

/** Placing a time in its zone is slow, and matters only between near times in different zones. */
const bySoonest = (a: Dated, b: Dated): number =>
  (a.timeZone === b.timeZone || Math.abs(a.wall - b.wall) > 2 * DAY
    ? a.wall - b.wall
    : placeWall(a.wall, a.timeZone) - placeWall(b.wall, b.timeZone)) || a.event.createdAt - b.event.createdAt;

/** Both lists run soonest first. An event is past once its day has ended in its own zone. */
export const orderEvents = (
  events: EventHeading[],
  now: number,
): { upcoming: EventHeading[]; past: EventHeading[] } => {
  const upcoming: EventHeading[] = [];
  const past: EventHeading[] = [];

  const dated = events.map((event): Dated => {
    const { wallTime, timeZone } = event.targetStart;
    return { event, wall: parseWall(wallTime), timeZone };
  });
  for (const { event, wall, timeZone } of dated.sort(bySoonest)) {
    (Math.floor(wall / DAY) < dayNumberAt(now, timeZone) ? past : upcoming).push(event);
  }
  return { upcoming, past };
};
