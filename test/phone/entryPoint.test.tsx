import { native } from './nativeModules';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import app from '../../app.json';
import { openSqlite } from '../support/sqlite';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getApp] = registerComponent.mock.lastCall;
const App = getApp();

const launchOn = async (database) => {
  const close = jest.fn();
  native.sqlite.open.mockReturnValue({
    execute: async (sql, params) => ({ rows: await database.execute(sql, params) }),
    close,
  });
  render(<App />);
  await act(async () => undefined);
  return { close };
};

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const nativeView = (name) => screen.root.find((node) => String(node.type) === name);

/** Each sends what that platform's native picker sends. */
const pickVendor = Platform.select({
  ios: async (name) => {
    await press('Vendor');
    const { items, onChange } = nativeView('RNCPicker').props;
    const newIndex = items.findIndex(({ label }) => label === name);
    await act(async () => onChange({ nativeEvent: { newIndex, newValue: items[newIndex].value } }));
    await press('Done');
  },
  android: async (name) => {
    const { items, onSelect } = nativeView('RNCAndroidDialogPicker').props;
    await act(async () => onSelect({ nativeEvent: { position: items.findIndex(({ label }) => label === name) } }));
  },
});

const taskRows = () => screen.getAllByTestId('task-row').map(({ props }) => props.accessibilityLabel);

beforeEach(() => {
  native.RNLocalize.getTimeZone.mockReturnValue('Europe/Berlin');
  native.RNLocalize.uses24HourClock.mockReturnValue(true);
  native.RNAsyncStorage.getValues.mockResolvedValue([]);
});

it('registers the app under the name that the native projects start', () => {
  expect(registeredName).toBe(app.name);
});

it('creates an event and its tasks through the screens, and has them at the next launch', async () => {
  const database = await openSqlite();
  await launchOn(database);
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();

  await press('Create event');
  await type('Name', 'Gala');
  await press('Save');
  expect(await screen.findByText('Add your first task')).toBeOnTheScreen();

  await press('Add task');
  await type('Name', 'Tables');
  await press('New vendor');
  await type('New vendor name', 'Rentals');
  await type('Duration in minutes', '60');
  await press('Save');

  await press('Add task');
  await type('Name', 'Linens');
  await pickVendor('Rentals');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: /Tables/ })));
  await press('Save and add next');

  await type('Name', 'Sweep');
  await pickVendor('Unassigned');
  await press('Save');

  const rows = [
    'Tables, Rentals, 60 min, start by 16:30, finish by 17:30, Critical',
    'Linens, Rentals, 30 min, start by 17:30, finish by 18:00, Critical',
    'Sweep, Unassigned, 30 min, start by 17:30, finish by 18:00, 60 min float',
  ];
  expect(taskRows()).toEqual(rows);
  expect(await database.execute('SELECT name, time_zone FROM events')).toEqual([
    { name: 'Gala', time_zone: 'Europe/Berlin' },
  ]);

  screen.unmount();
  await launchOn(await openSqlite(database.fileBytes()));
  await press(/^Gala/);

  expect(taskRows()).toEqual(rows);
});

it('closes a newer version’s database and asks for an update', async () => {
  const database = await openSqlite();
  await database.execute('PRAGMA user_version = 1000');

  const { close } = await launchOn(database);

  expect(await screen.findByText('Update Backtime')).toBeOnTheScreen();
  expect(close).toHaveBeenCalledTimes(1);
});
