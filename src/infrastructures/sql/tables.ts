import type { SqlRow } from '../../clients/sqlDriver';
import type { Dependency, Event, TargetStart, Task, Vendor } from '../../entities/plan';

export type Table<Row extends SqlRow> = {
  name: string;
  /** The column that holds each field. */
  columns: Record<keyof Row & string, string>;
  primaryKey: (keyof Row & string)[];
};

export type EventRow = Omit<Event, 'targetStart'> & TargetStart;

export const toEventRow = ({ targetStart, ...event }: Event): EventRow => ({ ...event, ...targetStart });

export const fromEventRow = ({ wallTime, timeZone, ...row }: EventRow): Event => ({
  ...row,
  targetStart: { wallTime, timeZone },
});

export const EVENTS: Table<EventRow> = {
  name: 'events',
  columns: {
    id: 'id',
    name: 'name',
    wallTime: 'wall_time',
    timeZone: 'time_zone',
    clashWindowMin: 'clash_window_min',
    notes: 'notes',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
  primaryKey: ['id'],
};

export const VENDORS: Table<Vendor> = {
  name: 'vendors',
  columns: { id: 'id', eventId: 'event_id', name: 'name', colour: 'colour', createdAt: 'created_at' },
  primaryKey: ['eventId', 'id'],
};

export const TASKS: Table<Task> = {
  name: 'tasks',
  columns: {
    id: 'id',
    eventId: 'event_id',
    name: 'name',
    vendorId: 'vendor_id',
    durationMin: 'duration_min',
    createdAt: 'created_at',
  },
  primaryKey: ['eventId', 'id'],
};

export const DEPENDENCIES: Table<Dependency> = {
  name: 'dependencies',
  columns: { id: 'id', eventId: 'event_id', predecessorId: 'predecessor_id', successorId: 'successor_id' },
  primaryKey: ['eventId', 'predecessorId', 'successorId'],
};
