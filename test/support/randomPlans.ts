import fc from 'fast-check';

import { NOW, planOf } from './plans';

const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

// Mostly round numbers, so that chains tie and arrivals fall on the edge of the clash window.
export const anyDuration = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(5, 10, 15, 20, 30) },
  { weight: 2, arbitrary: fc.integer({ min: 1, max: 60 }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 1440 }) },
);

const anyNetwork = fc.record({
  clashWindowMin: fc.oneof(fc.constantFrom(0, 5, 10, 15), fc.integer({ min: 0, max: 120 })),
  vendorCount: fc.integer({ min: 0, max: 7 }),
  jobs: fc.array(
    fc.record({ durationMin: anyDuration, vendor: fc.nat(), after: fc.array(fc.nat(), { maxLength: 3 }) }),
    { maxLength: 12, size: 'max' },
  ),
});

/** Up to 12 tasks, some unassigned, and some vendors idle. No list stands in an order that follows the links. */
export const anyPlan = anyNetwork.chain(({ clashWindowMin, vendorCount, jobs }) => {
  const { event } = planOf({ clashWindowMin, tasks: [] });
  const eventId = event.id;
  const record = (name) => ({ id: `${eventId} ${name}`, eventId, name });
  const entered = (records) => records.map((fields, place) => ({ ...fields, createdAt: NOW + place }));

  const vendors = Array.from({ length: vendorCount }, (_, n) => ({ ...record(`Vendor ${n}`), colour: '#55aef0' }));
  const tasks = jobs.map(({ durationMin, vendor }, n) => ({
    ...record(`Task ${n}`),
    durationMin,
    vendorId: vendors[vendor % (vendorCount + 1)]?.id ?? null,
  }));
  const dependencies = jobs.flatMap(({ after }, later) =>
    [...new Set(later === 0 ? [] : after.map((n) => n % later))].map((earlier) => ({
      id: `${eventId} link ${earlier} ${later}`,
      eventId,
      predecessorId: tasks[earlier].id,
      successorId: tasks[later].id,
    })),
  );

  return fc.record(
    {
      event: fc.constant(event),
      vendors: shuffled(vendors).map(entered),
      tasks: shuffled(tasks).map(entered),
      dependencies: shuffled(dependencies),
    },
    { noNullPrototype: true },
  );
});

export const anyPlanAndTask = anyPlan
  .filter(({ tasks }) => tasks.length > 0)
  .chain((plan) => fc.tuple(fc.constant(plan), fc.constantFrom(...plan.tasks)));
