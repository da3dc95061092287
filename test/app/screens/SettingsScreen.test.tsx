import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { planOf } from '../../support/plans';
import { press, renderApp } from '../../support/renderApp';

const openSettings = async (device?) => {
  const phone = await renderApp([planOf('Gala')], device);
  await press('Settings');
  return phone;
};

const deleteAll = async () => {
  await press('Delete all data');
  await press('Delete');
};

it('shows the version in package.json', async () => {
  await openSettings();
  expect(screen.getByText(`Version ${version} · Works offline`)).toBeOnTheScreen();
});

describe('the clock', () => {
  it('follows the device until one is chosen', async () => {
    await openSettings({ uses24HourClock: false });
    expect(screen.getByText('Times look like 5:00 PM.')).toBeOnTheScreen();
    await press('24-hour');
    expect(screen.getByText('Times look like 17:00.')).toBeOnTheScreen();
    await press('Device');
    expect(screen.getByText('Times look like 5:00 PM.')).toBeOnTheScreen();
  });

  it('stays as it was if the choice cannot be stored', async () => {
    const { keyValueStorage } = await openSettings();
    keyValueStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await press('12-hour');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('Times look like 17:00.')).toBeOnTheScreen();

    await press('12-hour');
    expect(screen.queryByText("Couldn't save, try again")).toBeNull();
    expect(screen.getByText('Times look like 5:00 PM.')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('leaves no setting, and nothing readable in the database file', async () => {
    const { database, settings } = await openSettings();
    await press('12-hour');
    expect(database.fileBytes().includes('Centerpieces')).toBe(true);

    await deleteAll();
    expect(screen.getByText('Deleted')).toBeOnTheScreen();
    expect(database.fileBytes().includes('Centerpieces')).toBe(false);
    expect(settings.size).toBe(0);
  });

  it('keeps the clock too if the events cannot be deleted', async () => {
    const { database, settings, store } = await openSettings();
    await press('12-hour');
    jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('Disk full'));

    await deleteAll();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(await store.listEvents()).toHaveLength(1);
    expect([...settings.values()]).toEqual(['12h']);
  });

  it('says what is left if only the clock cannot be reset, and can be tried again', async () => {
    const { keyValueStorage, settings, store } = await openSettings();
    await press('12-hour');
    keyValueStorage.removeItem.mockRejectedValueOnce(new Error('Disk full'));

    await deleteAll();
    expect(screen.getByText(/^Your events are deleted, but the clock/)).toBeOnTheScreen();
    expect(await store.listEvents()).toEqual([]);

    await press('Delete');
    expect(screen.queryByText('Delete all data?')).toBeNull();
    expect(settings.size).toBe(0);
  });
});

describe('About', () => {
  it('works through the Gala on the chosen clock', async () => {
    await openSettings();
    await press('12-hour');
    await press('How times are worked out');
    expect(
      screen.getByText(/setup at 3:45 PM, and must start by 5:30 PM\. That is 105 minutes of float/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Rentals by 3:45 PM, Florist by 5:15 PM and AV by 5:30 PM/)).toBeOnTheScreen();
    expect(screen.getAllByText('Critical')).toHaveLength(3);
  });

  it('says what each platform backs up', async () => {
    await openSettings();
    await press('Privacy');
    expect(screen.getByText(/iPhone.*device backup.*Android, cloud backup is turned off/)).toBeOnTheScreen();
  });

  it('opens a licence from the list', async () => {
    await openSettings();
    await press('Licences');
    await press('Pretendard Std font, OFL-1.1');
    expect(screen.getByText(/^Copyright \(c\) 2021, Kil Hyung-jin/)).toBeOnTheScreen();
  });
});
