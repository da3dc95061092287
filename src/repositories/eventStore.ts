import type { Event, Plan } from '../entities/plan';

/** Each write is one transaction: it is stored whole, or it rejects and nothing of it is stored. */
export type EventStore = {
  listEvents: () => Promise<Event[]>;
  loadPlan: (eventId: string) => Promise<Plan | null>;
  /** Writes what differs between the two. `stored` is what the store holds now, or null for a new event. */
  savePlan: (stored: Plan | null, next: Plan) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
  deleteAll: () => Promise<void>;
};

/** The message with which opening rejects when a later version of the app wrote the data. */
export const NEWER_DATA = 'The data is from a newer version of Backtime';
