import { native } from '../../phone/nativeModules';

import { createPhoneDevice } from '../../../src/infrastructures/phone/createPhoneDevice';
import { describeOn } from '../../phone/describeOn';

const device = createPhoneDevice();
const text = 'Gala – Sat 12 Jun 2027, 18:00\nSetup starts 15:45';

beforeEach(() => jest.clearAllMocks());

describe('the database', () => {
  it('is one file, which runs statements and closes', async () => {
    const connection = { execute: jest.fn().mockResolvedValue({ rows: [{ name: 'Gala' }] }), close: jest.fn() };
    native.sqlite.open.mockReturnValueOnce(connection);

    const driver = await device.openDatabase();
    const rows = await driver.execute('SELECT name FROM events WHERE id = ?', ['gala']);
    await driver.close();

    expect(native.sqlite.open.mock.calls).toEqual([[{ name: 'backtime.sqlite' }]]);
    expect(connection.execute).toHaveBeenCalledWith('SELECT name FROM events WHERE id = ?', ['gala']);
    expect(rows).toEqual([{ name: 'Gala' }]);
    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  it('rejects when the file cannot be opened', async () => {
    native.sqlite.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });

    await expect(device.openDatabase()).rejects.toThrow('unable to open database file');
  });
});

describe('key-value storage', () => {
  const { getValues, setValues, removeValues } = native.RNAsyncStorage;

  it('reads a value, and null for a missing one', async () => {
    getValues.mockResolvedValueOnce([{ key: 'clock', value: '24h' }]).mockResolvedValueOnce([]);

    expect(await device.keyValueStorage.getItem('clock')).toBe('24h');
    expect(await device.keyValueStorage.getItem('other')).toBeNull();
    expect(getValues).toHaveBeenCalledWith('settings', ['clock']);
  });

  it('writes and removes a value', async () => {
    await device.keyValueStorage.setItem('clock', '12h');
    await device.keyValueStorage.removeItem('clock');

    expect(setValues).toHaveBeenCalledWith('settings', [{ key: 'clock', value: '12h' }]);
    expect(removeValues).toHaveBeenCalledWith('settings', ['clock']);
  });

  it('rejects when a write fails', async () => {
    setValues.mockRejectedValueOnce(new Error('disk is full'));

    await expect(device.keyValueStorage.setItem('clock', '12h')).rejects.toThrow('disk is full');
  });
});

it('copies text to the clipboard', async () => {
  await device.clipboard.copy(text);

  expect(native.RNCClipboard.setString).toHaveBeenCalledWith(text);
});

it('asks the phone for its zone and clock at each reading', () => {
  native.RNLocalize.getTimeZone.mockReturnValueOnce('America/Chicago').mockReturnValueOnce('Europe/Paris');
  native.RNLocalize.uses24HourClock.mockReturnValueOnce(false).mockReturnValueOnce(true);

  expect(device.locale.read()).toEqual({ timeZone: 'America/Chicago', uses24HourClock: false });
  expect(device.locale.read()).toEqual({ timeZone: 'Europe/Paris', uses24HourClock: true });
});

describeOn('android', 'the share sheet', () => {
  const { share } = native.ShareModule;

  it('is handed the text, and tells nothing of the outcome', async () => {
    share.mockResolvedValueOnce({ action: 'sharedAction' });

    await expect(device.shareSheet.share(text)).resolves.toBeUndefined();
    expect(share.mock.lastCall[0]).toEqual({ message: text });
  });

  it('rejects when it cannot open', async () => {
    share.mockRejectedValueOnce(new Error('Failed to open share dialog'));

    await expect(device.shareSheet.share(text)).rejects.toThrow('Failed to open share dialog');
  });
});

describeOn('ios', 'the share sheet', () => {
  const show = native.ActionSheetManager.showShareActionSheetWithOptions;

  it.each([
    ['used', true],
    ['dismissed', false],
  ])('is handed the text, and resolves when %s', async (_outcome, completed) => {
    show.mockImplementationOnce((_options, _fail, finish) => finish(completed));

    await expect(device.shareSheet.share(text)).resolves.toBeUndefined();
    expect(show.mock.lastCall[0]).toEqual({ message: text });
  });

  it('rejects when it fails', async () => {
    show.mockImplementationOnce((_options, fail) => fail(new Error('Sharing failed')));

    await expect(device.shareSheet.share(text)).rejects.toThrow('Sharing failed');
  });
});
