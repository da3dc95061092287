import type { Plan } from '../entities/plan';
import type { Schedule, ScheduledPlan } from '../entities/schedule';
import type { Clock } from '../entities/settings';
import { UNASSIGNED } from '../entities/vendorColours';
import { taskCountText } from './phrases';
import { tasksByStart, vendorsByArrival, type TaskEntry, type VendorEntry } from './runSheet';
import { createTimeLabels, type TimeLabels } from './time/timeLabels';

/** A `vendorId` of null means everyone. One vendor's text is the same under either grouping. */
export type ExportChoices = { groupBy: 'vendor' | 'time'; includeNotes: boolean; vendorId: string | null };

export type ExportOptions = ExportChoices & { clock: Clock; now: number };

/** Chat apps turn `*text*` into bold and a leading `* ` into a bullet, so this only ever follows a space. */
const CRITICAL_MARK = ' *';

const LEGEND = `Tasks marked${CRITICAL_MARK} are critical: any delay delays the event. No task may start later than shown.`;

const taskText = ({ task, times }: TaskEntry, labels: TimeLabels): string =>
  `${labels.range(times.ls, times.lf)} ${task.name} (${task.durationMin} min)${times.critical ? CRITICAL_MARK : ''}`;

const arrivalText = ({ vendor, arrival }: VendorEntry, labels: TimeLabels): string =>
  `${vendor.name}: ${arrival === null ? taskCountText(0) : `arrive by ${labels.time(arrival)}`}`;

const linesByVendor = (scheduled: ScheduledPlan, labels: TimeLabels): string[] => {
  const inOneLine = (tasks: TaskEntry[]) => tasks.map((entry) => taskText(entry, labels)).join(' | ');

  const lines = vendorsByArrival(scheduled).map((entry) =>
    entry.arrival === null
      ? arrivalText(entry, labels)
      : `${labels.time(entry.arrival)} ${entry.vendor.name}: ${inOneLine(entry.tasks)}`,
  );
  const unassigned = tasksByStart(scheduled).filter(({ task }) => task.vendorId === null);
  return unassigned.length === 0 ? lines : [...lines, `${UNASSIGNED.name}: ${inOneLine(unassigned)}`];
};

/** Each arrival stands just above the vendor's first task, which starts at that moment. */
const linesByTime = (scheduled: ScheduledPlan, labels: TimeLabels): string[] => {
  const vendorByFirstTask = new Map(vendorsByArrival(scheduled).map((entry) => [entry.tasks[0]?.task, entry]));

  return tasksByStart(scheduled).flatMap((entry) => {
    const arriving = vendorByFirstTask.get(entry.task);
    const line = `${taskText(entry, labels)} [${entry.crew.name}]`;
    return arriving ? [arrivalText(arriving, labels), line] : [line];
  });
};

const linesForVendor = (scheduled: ScheduledPlan, labels: TimeLabels, vendorId: string): string[] =>
  vendorsByArrival(scheduled)
    .filter(({ vendor }) => vendor.id === vendorId)
    .flatMap((entry) => [arrivalText(entry, labels), ...entry.tasks.map((own) => taskText(own, labels))]);

const headingLines = ({ plan, schedule }: ScheduledPlan, labels: TimeLabels): string[] => {
  const { eventStart, setupStart } = schedule;
  const setupDate = labels.date(setupStart ?? eventStart);
  const earlierDate = setupDate === labels.date(eventStart) ? '' : `${setupDate}, `;
  const clockChange = labels.clockChangeNote();

  return [
    `${plan.event.name} – ${labels.fullDateTime(eventStart)}`,
    `Setup starts ${earlierDate}${labels.time(setupStart)}`,
    ...(clockChange === null ? [] : [clockChange]),
  ];
};

const GROUPINGS = { vendor: linesByVendor, time: linesByTime };

/** The plain text that goes to vendors. Every time in it, "As of" too, is in the event's zone. */
export const exportText = (plan: Plan, schedule: Schedule, options: ExportOptions): string => {
  const { groupBy, includeNotes, vendorId, clock, now } = options;
  const scheduled = { plan, schedule };
  const labels = createTimeLabels(scheduled, clock, now);

  return [
    headingLines(scheduled, labels),
    vendorId === null ? GROUPINGS[groupBy](scheduled, labels) : linesForVendor(scheduled, labels, vendorId),
    includeNotes && plan.event.notes ? [`Notes: ${plan.event.notes}`] : [],
    [LEGEND, `As of ${labels.dateTime(now)}`],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
};
