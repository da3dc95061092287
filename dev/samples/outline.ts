import type { Plan } from '../../src/entities/plan';
import { VENDOR_COLOURS } from '../../src/entities/vendorColours';

/** An event as one would write it down. Vendors and links go by name. */
export type Outline = {
  name: string;
  wallTime: string;
  timeZone: string;
  clashWindowMin: number;
  notes?: string;
  tasks: { name: string; vendor: string | null; durationMin: number; after: string[] }[];
};

export const planFromOutline = (outline: Outline, newId: () => string): Plan => {
  const eventId = newId();
  const now = Date.now();

  const vendorNames = [...new Set(outline.tasks.flatMap(({ vendor }) => vendor ?? []))];
  const vendorIds = new Map<string | null, string>(vendorNames.map((name) => [name, newId()]));
  const taskIds = new Map(outline.tasks.map(({ name }) => [name, newId()]));

  return {
    event: {
      id: eventId,
      name: outline.name,
      targetStart: { wallTime: outline.wallTime, timeZone: outline.timeZone },
      clashWindowMin: outline.clashWindowMin,
      notes: outline.notes ?? null,
      createdAt: now,
      updatedAt: now,
    },
    vendors: vendorNames.map((name, index) => ({
      id: vendorIds.get(name)!,
      eventId,
      name,
      colour: VENDOR_COLOURS[index % VENDOR_COLOURS.length]!.hex,
      createdAt: now + index,
    })),
    tasks: outline.tasks.map(({ name, vendor, durationMin }, index) => ({
      id: taskIds.get(name)!,
      eventId,
      name,
      vendorId: vendorIds.get(vendor) ?? null,
      durationMin,
      createdAt: now + index,
    })),
    dependencies: outline.tasks.flatMap(({ name, after }) =>
      after.map((earlier) => ({
        id: newId(),
        eventId,
        predecessorId: taskIds.get(earlier)!,
        successorId: taskIds.get(name)!,
      })),
    ),
  };
};
