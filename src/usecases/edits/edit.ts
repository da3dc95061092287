import { LIMITS } from '../../entities/limits';
import type { Dependency, Plan } from '../../entities/plan';

/** All that an edit needs from outside, so that it stays pure. */
export type Stamp = { newId: () => string; now: number };

export type Refusal = { refusal: string };

export type Edit = (plan: Plan, stamp: Stamp) => Plan | Refusal;

export const isRefusal = (outcome: object): outcome is Refusal => 'refusal' in outcome;

export const REFUSALS = {
  taskLimit: { refusal: `An event can have up to ${LIMITS.tasks} tasks` },
  vendorLimit: { refusal: `An event can have up to ${LIMITS.vendors} vendors` },
  vendorNameTaken: { refusal: 'A vendor already has this name' },
  loop: { refusal: 'These links would create a loop' },
  gone: { refusal: 'That task or vendor no longer exists' },
} satisfies Record<string, Refusal>;

export const refuseAnotherTask = ({ tasks }: Plan): Refusal | null =>
  tasks.length < LIMITS.tasks ? null : REFUSALS.taskLimit;

export const refuseAnotherVendor = ({ vendors }: Pick<Plan, 'vendors'>): Refusal | null =>
  vendors.length < LIMITS.vendors ? null : REFUSALS.vendorLimit;

/** Storage keeps the order of entry by `createdAt`, so it rises even when the phone's clock does not. */
export const nextCreatedAt = (records: { createdAt: number }[], { now }: Stamp): number =>
  Math.max(now, (records[records.length - 1]?.createdAt ?? 0) + 1);

export const newLink = (eventId: string, predecessorId: string, successorId: string, stamp: Stamp): Dependency => ({
  id: stamp.newId(),
  eventId,
  predecessorId,
  successorId,
});
