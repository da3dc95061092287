import type { Task, Vendor } from '../entities/plan';
import type { ComputedTask, ScheduledPlan } from '../entities/schedule';
import { UNASSIGNED } from '../entities/vendorColours';
import type { TimeLabels } from './time/timeLabels';

/** A task with its times. `crew` is its vendor, or "Unassigned". */
export type TaskEntry = { task: Task; times: ComputedTask; crew: { name: string; colour: string } };

export type VendorEntry = { vendor: Vendor; arrival: number | null; clashWith: string[]; tasks: TaskEntry[] };

/** In their order of entry. */
export const taskEntries = ({ plan, schedule }: ScheduledPlan): TaskEntry[] => {
  const vendorById = new Map<string | null, Vendor>(plan.vendors.map((vendor) => [vendor.id, vendor]));
  return plan.tasks.map((task, index) => ({
    task,
    times: schedule.tasks[index]!,
    crew: vendorById.get(task.vendorId) ?? UNASSIGNED,
  }));
};

/** By latest start. Ties keep their order of entry. */
export const tasksByStart = (scheduled: ScheduledPlan): TaskEntry[] =>
  taskEntries(scheduled).sort((a, b) => a.times.ls - b.times.ls);

let nameOrder: Intl.Collator | undefined;

export const byName = (a: { name: string }, b: { name: string }): number =>
  (nameOrder ??= new Intl.Collator('en', { numeric: true })).compare(a.name, b.name);

/** By arrival and then by name, with those who have no tasks last. Each has their own tasks by latest start. */
export const vendorsByArrival = (scheduled: ScheduledPlan): VendorEntry[] => {
  const entries = scheduled.plan.vendors.map((vendor, index): VendorEntry => {
    const { arrival, clashWith } = scheduled.schedule.vendors[index]!;
    return { vendor, arrival, clashWith, tasks: [] };
  });
  const entryById = new Map<string | null, VendorEntry>(entries.map((entry) => [entry.vendor.id, entry]));
  for (const entry of tasksByStart(scheduled)) entryById.get(entry.task.vendorId)?.tasks.push(entry);

  const never = Number.MAX_SAFE_INTEGER;
  return entries.sort((a, b) => (a.arrival ?? never) - (b.arrival ?? never) || byName(a.vendor, b.vendor));
};

/** "Critical" or "15 min float". */
export const leewayText = ({ critical, floatMin }: ComputedTask): string =>
  critical ? 'Critical' : `${floatMin} min float`;

/** A task's row as a screen reader says it. */
export const spokenTask = ({ task, times, crew }: TaskEntry, labels: TimeLabels): string =>
  [
    task.name,
    crew.name,
    `${task.durationMin} min`,
    `start by ${labels.time(times.ls)}`,
    `finish by ${labels.time(times.lf)}`,
    leewayText(times),
  ].join(', ');
