import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { planOf } from '../support/plans';
import { pass, press, renderApp } from '../support/renderApp';
import { describeOn } from './describeOn';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const announced = () => announce.mock.calls.flat();
const canReach = (name) => screen.queryByRole('button', { name }) !== null;

beforeEach(async () => {
  await renderApp([planOf('Gala')]);
  await press(/^Gala|Jun/);
  await press(/^Tables/);
  announce.mockClear();
});

afterEach(() => jest.useRealTimers());

it('names a dialog, and keeps to it until it closes', async () => {
  await press('Delete task');
  expect(announced()).toEqual(['Delete Tables?']);
  expect(canReach('Save')).toBe(false);
  expect(screen.queryByLabelText('Settings')).toBeNull();

  await press('Cancel');
  expect(canReach('Save')).toBe(true);
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

it('names a sheet, and keeps to it until it closes', async () => {
  await press('+15 minutes');
  await press('Save');

  await press(/Setup 15:45/);
  expect(announce).toHaveBeenLastCalledWith('Vendors to tell');
  expect(canReach('Undo')).toBe(false);

  await press('Done');
  expect(canReach('Undo')).toBe(true);
});

it('says what a change did', async () => {
  await press('+15 minutes');
  await press('Save');

  expect(announced()).toEqual(['Setup 15:45 → 15:30. 1 arrival moved']);
});

it('says it once, though a covered screen has the change bar too', async () => {
  await press('Back');
  await press('Manage vendors');
  await press(/Florist/);
  await press('Delete');
  announce.mockClear();
  await press('Delete');

  expect(screen.getAllByTestId('change-bar', { includeHiddenElements: true })).toHaveLength(2);
  expect(announced()).toEqual([expect.stringContaining('Deleted Florist')]);
});

describeOn('android', 'on Android', () => {
  it('has the picker’s choice in its name', async () => {
    fireEvent(screen.getByLabelText('Vendor, Rentals'), 'select', { nativeEvent: { position: 0 } });
    await pass(0);

    expect(screen.getByLabelText('Vendor, Unassigned')).toBeOnTheScreen();
  });

  it('closes only the dialog with the back button', async () => {
    await press('Delete task');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Delete Tables?')).toBeNull();
    expect(canReach('Save')).toBe(true);
  });
});
