import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { EventHeading, Plan } from '../../entities/plan';
import type { ScheduledPlan } from '../../entities/schedule';
import type { EventStore } from '../../repositories/eventStore';
import { compareSchedules, needsTelling } from '../../usecases/compareSchedules';
import { withSchedule } from '../../usecases/computeSchedule';
import { isRefusal, type Edit, type Stamp } from '../../usecases/edits/edit';
import { SAVE_FAILED, attemptWrite, type Write } from './write';

type ChangeOptions = {
  /** Such as "Deleted Linens". A change with a title can be undone even when it moves nothing. */
  title?: string;
  /** Changes in a row with the same key count as one. */
  runKey?: string;
};

export type LastChange = ChangeOptions & { before: ScheduledPlan; after: ScheduledPlan };

export type Planner = {
  events: EventHeading[];
  /** The plans loaded so far, with any changes that are still being written. */
  plans: ReadonlyMap<string, ScheduledPlan>;
  lastChange: LastChange | null;
  /** How often all data has been deleted since the app started. */
  wipeCount: number;
  stamp: () => Stamp;
  /** Rejects if the plan cannot be read. */
  loadPlan: (eventId: string) => Promise<void>;
  addPlan: (plan: Plan) => Write;
  /** Shows the edit at once, then writes it. */
  change: (eventId: string, edit: Edit, options?: ChangeOptions) => Write;
  undo: () => Write;
  dismissChange: () => void;
  deleteEvent: (eventId: string) => Write;
  deleteAll: () => Write;
};

export const createPlanner = async (eventStore: EventStore, stamp: () => Stamp): Promise<StoreApi<Planner>> => {
  const events = await eventStore.listEvents();
  const turns = new Mutex();
  /** The changes shown but not yet written. */
  const pending = new Set<{ eventId: string }>();
  let dismissals = 0;

  return createStore<Planner>((set, get) => {
    const show = (next: ScheduledPlan, lastChange: LastChange | null) =>
      set((state) => {
        const { event } = next.plan;
        const shown = state.plans.get(event.id)?.plan.event ?? event;
        const sameHeading = shown.name === event.name && shown.targetStart === event.targetStart;
        return {
          events: sameHeading ? state.events : state.events.map((other) => (other.id === event.id ? event : other)),
          plans: new Map(state.plans).set(event.id, next),
          lastChange,
        };
      });

    /** Only the change that led to a plan on screen may stay on offer: undoing any other would erase later work. */
    const showStored = (stored: ScheduledPlan, earlierChange: LastChange | null) => {
      const { lastChange } = get();
      if (lastChange && lastChange.after.plan.event.id !== stored.plan.event.id) show(stored, lastChange);
      else show(stored, earlierChange?.after === stored ? earlierChange : null);
    };

    const showThenWrite = (current: ScheduledPlan, next: ScheduledPlan, lastChange: LastChange | null): Write => {
      const earlier = { lastChange: get().lastChange, dismissals };
      const ticket = { eventId: current.plan.event.id };
      pending.add(ticket);
      show(next, lastChange);

      return turns.runExclusive(async () => {
        // Writing a change that waited behind its event's deletion would bring the event back.
        if (!pending.delete(ticket) || !get().plans.has(ticket.eventId)) return SAVE_FAILED;
        const failure = await attemptWrite(() => eventStore.savePlan(current.plan, next.plan));
        if (failure) {
          // The event's later changes were built on this one, so they go with it.
          for (const later of pending) if (later.eventId === ticket.eventId) pending.delete(later);
          showStored(current, earlier.dismissals === dismissals ? earlier.lastChange : null);
        }
        return failure;
      });
    };

    const writeThenShow = (write: () => Promise<void>, update: (state: Planner) => Partial<Planner>): Write =>
      turns.runExclusive(async () => {
        const failure = await attemptWrite(write);
        if (!failure) set((state) => ({ ...update(state), lastChange: null }));
        return failure;
      });

    return {
      events,
      plans: new Map(),
      lastChange: null,
      wipeCount: 0,
      stamp,

      loadPlan: (eventId) =>
        turns.runExclusive(async () => {
          if (get().plans.has(eventId)) return;
          const plan = await eventStore.loadPlan(eventId);
          if (plan) show(withSchedule(plan), get().lastChange);
        }),

      addPlan: (plan) =>
        writeThenShow(
          () => eventStore.savePlan(null, plan),
          (state) => ({
            events: [...state.events, plan.event],
            plans: new Map(state.plans).set(plan.event.id, withSchedule(plan)),
          }),
        ),

      change: async (eventId, edit, options = {}) => {
        const { plans, lastChange } = get();
        const current = plans.get(eventId);
        if (!current) return SAVE_FAILED;

        const at = stamp();
        const edited = edit(current.plan, at);
        if (isRefusal(edited)) return edited;

        const after = withSchedule({ ...edited, event: { ...edited.event, updatedAt: at.now } });
        const continuesRun = options.runKey !== undefined && lastChange?.runKey === options.runKey;
        const before = continuesRun ? lastChange.before : current;
        const told = options.title !== undefined || needsTelling(compareSchedules(before, after));
        return showThenWrite(current, after, told ? { ...options, before, after } : null);
      },

      undo: async () => {
        const { lastChange } = get();
        return lastChange && showThenWrite(lastChange.after, lastChange.before, null);
      },

      dismissChange: () => {
        dismissals++;
        set({ lastChange: null });
      },

      deleteEvent: (eventId) =>
        writeThenShow(
          () => eventStore.deleteEvent(eventId),
          (state) => ({
            events: state.events.filter(({ id }) => id !== eventId),
            plans: new Map([...state.plans].filter(([id]) => id !== eventId)),
          }),
        ),

      deleteAll: () =>
        writeThenShow(
          () => eventStore.deleteAll(),
          ({ wipeCount }) => ({ events: [], plans: new Map(), wipeCount: wipeCount + 1 }),
        ),
    };
  });
};
