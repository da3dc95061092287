import type { Dependency, Task, Vendor } from '../../../../entities/plan';
import type { ScheduledPlan } from '../../../../entities/schedule';
import { VENDOR_COLOURS } from '../../../../entities/vendorColours';
import { withSchedule } from '../../../../usecases/computeSchedule';

const eventId = 'Gala';

const record = (name: string) => ({ id: name, name, createdAt: 0 });

const vendor = (name: string, index: number): Vendor => ({
  ...record(name),
  eventId,
  colour: VENDOR_COLOURS[index]!.hex,
});

const task = (name: string, vendorId: string, durationMin: number): Task => ({
  ...record(name),
  eventId,
  vendorId,
  durationMin,
});

const link = (predecessorId: string, successorId: string): Dependency => ({
  id: successorId,
  eventId,
  predecessorId,
  successorId,
});

/** Scheduled like any other event, so that the page cannot disagree with the app. */
export const scheduleExample = (): ScheduledPlan =>
  withSchedule({
    event: {
      ...record(eventId),
      targetStart: { wallTime: '2027-06-12T18:00', timeZone: 'UTC' },
      clashWindowMin: 10,
      notes: null,
      updatedAt: 0,
    },
    vendors: ['Rentals', 'Florist', 'AV'].map(vendor),
    tasks: [
      task('Tables', 'Rentals', 60),
      task('Linens', 'Rentals', 30),
      task('Centerpieces', 'Florist', 45),
      task('Lighting', 'AV', 30),
    ],
    dependencies: [link('Tables', 'Linens'), link('Linens', 'Centerpieces')],
  });
