import type { Vendor } from '../entities/plan';
import type { ScheduledPlan } from '../entities/schedule';
import type { Clock } from '../entities/settings';
import { compareSchedules, type ScheduleChange, type Shift } from './compareSchedules';
import { clashCountText, counted, dotted } from './phrases';
import { createTimeLabels, type TimeLabels } from './time/timeLabels';

/** A change in words, for the live preview, the change bar and the timeline. Absent parts are empty. */
export type ChangeReport = {
  /** "Setup 13:30 → 13:15". */
  setup: string;
  /** "2 arrivals moved · 1 clash cleared". */
  tally: string;
  /** Each with a text such as "14:00 → 13:45". */
  arrivals: { vendor: Vendor; shift: string }[];
  /** Each such as "Florist and Bar, 5 min apart". */
  newClashes: string[];
  /** "New clash: Florist and Bar", or "3 new clashes". */
  clashWarning: string;
  pastWarning: string;
};

const tallyOf = ({ arrivals, movedTaskCount, clearedClashCount }: ScheduleChange): string => {
  const added = arrivals.filter(({ from }) => from === null).length;
  const removed = arrivals.filter(({ to }) => to === null).length;
  const moved = arrivals.length - added - removed;

  return dotted(
    arrivals.length === 0 && movedTaskCount > 0 && `${counted(movedTaskCount, 'task')} moved`,
    arrivals.length === 0 && 'No arrivals moved',
    moved > 0 && `${counted(moved, 'arrival')} moved`,
    added > 0 && counted(added, 'new arrival'),
    removed > 0 && `${counted(removed, 'arrival')} removed`,
    clearedClashCount > 0 && `${clashCountText(clearedClashCount)} cleared`,
  );
};

const eventDay = ({ plan }: ScheduledPlan): string => plan.event.targetStart.wallTime.slice(0, 10);

export const describeChange = (
  before: ScheduledPlan,
  after: ScheduledPlan,
  clock: Clock,
  now: number,
): ChangeReport => {
  const change = compareSchedules(before, after);
  const { setupStart, newClashes } = change;
  const oldLabels = createTimeLabels(before, clock, now);
  const newLabels = createTimeLabels(after, clock, now);

  const needsDates = eventDay(before) !== eventDay(after);
  const timeText = (labels: TimeLabels, instant: number | null): string => {
    if (instant === null) return 'No tasks';
    return needsDates ? labels.dateTime(instant) : labels.time(instant);
  };
  const shiftText = ({ from, to }: Shift, whenNew: string): string =>
    `${from === null ? whenNew : `${timeText(oldLabels, from)} →`} ${timeText(newLabels, to)}`;

  const setupText = (shift: Shift): string =>
    shift.to === null ? 'No tasks left' : `Setup ${shiftText(shift, 'starts')}`;

  const pairs = newClashes.map(({ first, second }) => `${first.name} and ${second.name}`);
  const manyClashes = pairs.length > 1 ? `${pairs.length} new clashes` : '';

  return {
    setup: setupStart ? setupText(setupStart) : '',
    tally: tallyOf(change),
    arrivals: change.arrivals.map((arrival) => ({ vendor: arrival.vendor, shift: shiftText(arrival, 'arrives by') })),
    newClashes: newClashes.map(
      ({ gapMin }, index) => `${pairs[index]}, ${gapMin ? `${gapMin} min apart` : 'same time'}`,
    ),
    clashWarning: pairs.length === 1 ? `New clash: ${pairs[0]}` : manyClashes,
    pastWarning: (setupStart?.to ?? Infinity) < now ? 'Setup now starts in the past' : '',
  };
};
