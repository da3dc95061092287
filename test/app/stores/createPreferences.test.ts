import { clockOf, createPreferences } from '../../../src/app/stores/createPreferences';
import { createSettingsStore } from '../../../src/infrastructures/createSettingsStore';

const createPhone = () => {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    removeItem: jest.fn(async (key) => items.delete(key)),
  };
  const read = jest.fn(() => ({ timeZone: 'America/Chicago', uses24HourClock: false }));
  const launch = async () => (await createPreferences(createSettingsStore(storage), { read })).getState;
  return { items, storage, read, launch };
};

afterEach(() => jest.restoreAllMocks());

it.each([
  ['device', true, '24h'],
  ['device', false, '12h'],
  ['12h', true, '12h'],
  ['24h', false, '24h'],
])(
  'with the setting "%s" and a device whose 24-hour clock is %s, the clock is %s',
  (clockFormat, uses24HourClock, clock) => {
    expect(clockOf({ clockFormat, uses24HourClock })).toBe(clock);
  },
);

it('follows the device at first, and keeps a choice for the next launch', async () => {
  const { launch } = createPhone();
  const preferences = await launch();
  expect(preferences().clockFormat).toBe('device');

  expect(await preferences().setClockFormat('24h')).toBeNull();

  expect(preferences().clockFormat).toBe('24h');
  expect((await launch())().clockFormat).toBe('24h');
});

it('leaves nothing stored after a reset', async () => {
  const { launch, items } = createPhone();
  const preferences = await launch();
  await preferences().setClockFormat('24h');

  expect(await preferences().reset()).toBeNull();

  expect(preferences().clockFormat).toBe('device');
  expect(items.size).toBe(0);
});

it('says so when a write fails, and keeps showing what is stored', async () => {
  const { launch, storage } = createPhone();
  const preferences = await launch();
  await preferences().setClockFormat('24h');
  storage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  storage.removeItem.mockRejectedValueOnce(new Error('disk is full'));

  expect(await preferences().setClockFormat('12h')).toEqual({ refusal: "Couldn't save, try again" });
  expect(await preferences().reset()).toEqual({ refusal: "Couldn't save, try again" });
  expect(preferences().clockFormat).toBe('24h');
});

it('reads the device’s zone, clock and time again when the app comes back', async () => {
  const { launch, read } = createPhone();
  const preferences = await launch();
  const landed = Date.parse('2027-09-20T09:00+02:00');
  read.mockReturnValue({ timeZone: 'Europe/Berlin', uses24HourClock: true });
  jest.spyOn(Date, 'now').mockReturnValue(landed);

  preferences().resume();

  expect(preferences()).toMatchObject({ timeZone: 'Europe/Berlin', resumedAt: landed });
  expect(clockOf(preferences())).toBe('24h');
});
