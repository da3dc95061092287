import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createSqlEventStore } from '../../src/infrastructures/sql/createSqlEventStore';
import { planOf } from '../support/plans';
import { pass, press, renderApp } from '../support/renderApp';
import { openSqlite } from '../support/sqlite';

afterEach(() => jest.useRealTimers());

/** A database that holds the Gala, and stays readable after the app has closed it. */
const galaDatabase = async () => {
  const database = await openSqlite();
  await (await createSqlEventStore(database)).savePlan(null, planOf('Gala'));
  return { ...database, close: jest.fn(async () => undefined) };
};

it('offers a retry when the database will not open, and never shows an empty list meanwhile', async () => {
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(await galaDatabase());
  await renderApp([], { openDatabase });
  expect(screen.getByText("Couldn't open your events")).toBeOnTheScreen();
  expect(screen.queryByText('No events yet')).toBeNull();

  await press('Try again');
  expect(await screen.findByText('Setup starts 15:45')).toBeOnTheScreen();
});

it('asks for an update when the data is from a newer version, and leaves the file as it is', async () => {
  const database = await galaDatabase();
  await database.execute('PRAGMA user_version = 99');
  const bytes = database.fileBytes();

  await renderApp([], { openDatabase: async () => database });
  await press('Try again');
  expect(screen.getByText('Update Backtime')).toBeOnTheScreen();
  expect(database.close).toHaveBeenCalledTimes(2);
  expect(database.fileBytes().equals(bytes)).toBe(true);
});

it('leads back to the events after a screen fails to draw', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const WallTimePicker = () => {
    throw new Error('Broken picker');
  };
  await renderApp([planOf('Gala')], { WallTimePicker });
  await press('Create event');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Back to events');
  expect(await screen.findByText('Setup starts 15:45')).toBeOnTheScreen();
  logged.mockRestore();
});

it("reads the phone's clock, zone and date again on coming to the front, and shifts no event", async () => {
  let reading = { timeZone: 'America/Chicago', uses24HourClock: true };
  AppState.addEventListener.mockClear();
  await renderApp([planOf('Gala')], { locale: { read: () => reading } });
  expect(screen.queryByText('Past')).toBeNull();

  reading = { timeZone: 'Asia/Seoul', uses24HourClock: false };
  jest.setSystemTime(Date.parse('2027-06-13T00:00-05:00'));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await pass(0);

  expect(screen.getByText('Setup starts 3:45 PM')).toBeOnTheScreen();
  expect(screen.getByText('Past')).toBeOnTheScreen();
});
