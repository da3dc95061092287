import { LIMITS } from '../../entities/limits';
import type { Event, Plan } from '../../entities/plan';
import { newLink, type Edit, type Stamp } from './edit';

export type EventDetails = Pick<Event, 'name' | 'targetStart' | 'clashWindowMin' | 'notes'>;

export const newPlan = (details: EventDetails, { newId, now }: Stamp): Plan => ({
  event: { ...details, id: newId(), createdAt: now, updatedAt: now },
  vendors: [],
  tasks: [],
  dependencies: [],
});

const COPY_SUFFIX = ' copy';

/** "Gala copy", with the name cut short where the limit leaves no room. */
export const copyName = (name: string): string =>
  Array.from(name)
    .slice(0, LIMITS.eventName - COPY_SUFFIX.length)
    .join('')
    .trimEnd() + COPY_SUFFIX;

/** A new event with the original's vendors, tasks and links, all under new ids. */
export const duplicatePlan = (original: Plan, details: EventDetails, stamp: Stamp): Plan => {
  const { event } = newPlan(details, stamp);
  const copyIds = new Map([...original.vendors, ...original.tasks].map(({ id }) => [id, stamp.newId()]));
  const copyOf = (id: string): string => copyIds.get(id)!;

  return {
    event,
    vendors: original.vendors.map((vendor) => ({ ...vendor, id: copyOf(vendor.id), eventId: event.id })),
    tasks: original.tasks.map((task) => ({
      ...task,
      id: copyOf(task.id),
      eventId: event.id,
      vendorId: task.vendorId && copyOf(task.vendorId),
    })),
    dependencies: original.dependencies.map(({ predecessorId, successorId }) =>
      newLink(event.id, copyOf(predecessorId), copyOf(successorId), stamp),
    ),
  };
};

export const changeEvent =
  (details: EventDetails): Edit =>
  (plan) => ({ ...plan, event: { ...plan.event, ...details } });
