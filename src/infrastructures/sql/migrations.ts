/**
 * Entry N holds the statements that take a database from version N to N + 1. A released entry never changes:
 * add another, with a database of that version in the test fixtures.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE events (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
      wall_time TEXT NOT NULL CHECK (wall_time GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]T[0-2][0-9]:[0-5][0-9]'),
      time_zone TEXT NOT NULL,
      clash_window_min INTEGER NOT NULL CHECK (clash_window_min BETWEEN 0 AND 120),
      notes TEXT CHECK (length(notes) <= 500),
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE vendors (
      id TEXT NOT NULL UNIQUE,
      event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      colour TEXT NOT NULL CHECK (colour GLOB '#??????'),
      created_at INTEGER NOT NULL,
      PRIMARY KEY (event_id, id)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE tasks (
      id TEXT NOT NULL,
      event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      vendor_id TEXT REFERENCES vendors (id) ON DELETE SET NULL,
      duration_min INTEGER NOT NULL CHECK (duration_min BETWEEN 1 AND 1440),
      created_at INTEGER NOT NULL,
      PRIMARY KEY (event_id, id)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX tasks_by_vendor ON tasks (vendor_id)',
    `CREATE TABLE dependencies (
      id TEXT NOT NULL,
      event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      predecessor_id TEXT NOT NULL,
      successor_id TEXT NOT NULL CHECK (successor_id <> predecessor_id),
      PRIMARY KEY (event_id, predecessor_id, successor_id),
      FOREIGN KEY (event_id, predecessor_id) REFERENCES tasks (event_id, id) ON DELETE CASCADE,
      FOREIGN KEY (event_id, successor_id) REFERENCES tasks (event_id, id) ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
    // With event_id first, SQLite passes this index over and reads all of the event's links by the primary key.
    'CREATE INDEX dependencies_by_successor ON dependencies (successor_id)',
  ],
];
