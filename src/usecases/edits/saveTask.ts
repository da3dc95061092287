import type { Dependency, Plan, Task } from '../../entities/plan';
import { durationRule } from '../../entities/rules';
import { createsLoop, savedLinks, type TaskLinks } from '../loops';
import {
  REFUSALS,
  isRefusal,
  newLink,
  nextCreatedAt,
  refuseAnotherTask,
  type Edit,
  type Refusal,
  type Stamp,
} from './edit';
import { findVendorNamed, leastUsedColour, saveVendor } from './vendorEdits';

export type TaskDraft = TaskLinks & {
  name: string;
  durationMin: number;
  /** A typed name means the vendor who has it, or else a new one. */
  vendor: { id: string | null } | { name: string };
};

export const draftOf = (plan: Plan, { id, name, durationMin, vendorId }: Task): TaskDraft => ({
  ...savedLinks(plan, id),
  name,
  durationMin,
  vendor: { id: vendorId },
});

export const refuseDuration = (durationMin: number): Refusal | null => {
  const { error } = durationRule.safeParse(durationMin);
  return error ? { refusal: error.issues[0]!.message } : null;
};

const withVendor = (
  plan: Plan,
  choice: TaskDraft['vendor'],
  stamp: Stamp,
): (Pick<Plan, 'vendors'> & Pick<Task, 'vendorId'>) | Refusal => {
  const { vendors } = plan;
  if ('id' in choice) {
    const exists = choice.id === null || vendors.some(({ id }) => id === choice.id);
    return exists ? { vendors, vendorId: choice.id } : REFUSALS.gone;
  }
  const known = findVendorNamed(vendors, choice.name);
  if (known) return { vendors, vendorId: known.id };

  const grown = saveVendor({ id: null, name: choice.name, colour: leastUsedColour(vendors) })(plan, stamp);
  return isRefusal(grown) ? grown : { vendors: grown.vendors, vendorId: grown.vendors[vendors.length]!.id };
};

/** Links that stay keep their records, so that storage writes only those that changed. */
const relink = ({ event, dependencies }: Plan, taskId: string, links: TaskLinks, stamp: Stamp): Dependency[] => {
  const toAddBefore = new Set(links.predecessorIds);
  const toAddAfter = new Set(links.successorIds);

  const relinked = dependencies.filter(({ predecessorId, successorId }) => {
    if (successorId === taskId) return toAddBefore.delete(predecessorId);
    return predecessorId !== taskId || toAddAfter.delete(successorId);
  });
  for (const id of toAddBefore) relinked.push(newLink(event.id, id, taskId, stamp));
  for (const id of toAddAfter) relinked.push(newLink(event.id, taskId, id, stamp));
  return relinked;
};

/** Adds or changes a task together with its links and any new vendor. A new task goes last. */
export const saveTask =
  (draft: TaskDraft): Edit =>
  (plan, stamp) => {
    const taskIds = new Set<string | null>([null, ...plan.tasks.map(({ id }) => id)]);
    if (![draft.id, ...draft.predecessorIds, ...draft.successorIds].every((id) => taskIds.has(id))) {
      return REFUSALS.gone;
    }
    const full = draft.id === null && refuseAnotherTask(plan);
    if (full) return full;
    if (createsLoop(plan, draft)) return REFUSALS.loop;

    const assigned = refuseDuration(draft.durationMin) ?? withVendor(plan, draft.vendor, stamp);
    if (isRefusal(assigned)) return assigned;

    const saved = plan.tasks.find(({ id }) => id === draft.id);
    const task: Task = {
      id: saved?.id ?? stamp.newId(),
      eventId: plan.event.id,
      name: draft.name,
      vendorId: assigned.vendorId,
      durationMin: draft.durationMin,
      createdAt: saved?.createdAt ?? nextCreatedAt(plan.tasks, stamp),
    };
    return {
      event: plan.event,
      vendors: assigned.vendors,
      tasks: saved ? plan.tasks.map((other) => (other === saved ? task : other)) : [...plan.tasks, task],
      dependencies: relink(plan, task.id, draft, stamp),
    };
  };
