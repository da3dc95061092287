import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createSqlEventStore } from '../../src/infrastructures/sql/createSqlEventStore';
import { createBacktime } from '../../src/main';
import { createFakeClipboard } from '../fakes/createFakeClipboard';
import { NOW } from './plans';
import { openSqlite } from './sqlite';

/** Moves Jest's clock on, and lets what is due by then happen. */
export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const press = async (name) => {
  fireEvent.press(screen.getByRole(/^(button|tab)$/, { name }));
  await pass(0);
};

/** Starts the whole app at NOW on Jest's clock, with these plans in real SQLite and fakes for the rest of the phone. */
export const renderApp = async (plans = [], { uses24HourClock = true, ...clients } = {}) => {
  const database = await openSqlite();
  const store = await createSqlEventStore(database);
  for (const plan of plans) await store.savePlan(null, plan);

  const settings = new Map();
  const device = {
    openDatabase: async () => database,
    keyValueStorage: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: jest.fn(async (key, value) => settings.set(key, value)),
      removeItem: jest.fn(async (key) => settings.delete(key)),
    },
    clipboard: createFakeClipboard(),
    shareSheet: { share: jest.fn(async () => undefined) },
    locale: { read: () => ({ timeZone: 'America/Chicago', uses24HourClock }) },
    WallTimePicker: ({ children }) => children,
    ...clients,
  };

  jest.useFakeTimers({ now: NOW });
  const Backtime = createBacktime(device);
  render(<Backtime />);
  await pass(0);
  await pass(0);
  return { ...device, database, store, settings };
};
