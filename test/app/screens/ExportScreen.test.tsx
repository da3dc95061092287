import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

import { previewRows } from '../../../src/app/screens/ExportScreen/previewRows';
import { MINUTE } from '../../../src/usecases/time/units';
import { NOW, named, planOf, task } from '../../support/plans';
import { pass, press, renderApp } from '../../support/renderApp';

const openExport = async (plan = planOf({ notes: 'Gate code 4471' })) => {
  const phone = await renderApp([plan]);
  await press(/^Gala/);
  await press('Export');
  return { ...phone, plan };
};

const choose = async (vendor) => {
  await press('For');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', vendor.id);
  await press('Done');
};

const withPlainSpaces = (text) => text.replaceAll('\u00a0', ' ');

const preview = () =>
  withPlainSpaces(
    screen
      .getAllByTestId('preview-row')
      .map(({ props }) => props.children)
      .join('\n'),
  );

it('copies what the preview shows, as of the moment of copying, and says so for a while', async () => {
  const { clipboard } = await openExport();
  expect(preview()).toMatch(/As of Thu 7 Jan, 14:05$/);

  jest.setSystemTime(NOW + 20 * MINUTE);
  await press('Copy');
  expect(clipboard.paste()).toMatch(/^Gala – .*15:45 Rentals.*As of Thu 7 Jan, 14:25$/s);
  expect(preview()).toBe(clipboard.paste());
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  await pass(5000);
  expect(screen.queryByText('Copied')).toBeNull();
});

it('groups by time, and leaves the notes out until they are switched on', async () => {
  const { clipboard } = await openExport();
  await press('Time');
  await press('Copy');
  expect(clipboard.paste()).toContain('\nRentals: arrive by 15:45\n');
  expect(clipboard.paste()).not.toContain('4471');

  fireEvent(screen.getByRole('switch', { name: 'Include notes' }), 'valueChange', true);
  await press('Copy');
  expect(clipboard.paste()).toContain('Notes: Gate code 4471');
});

it('drops the grouping, and a "Copied" that no longer holds, when one vendor is chosen', async () => {
  const { clipboard, plan } = await openExport();
  await press('Copy');
  await choose(named(plan.vendors, 'Florist'));
  expect(screen.queryByText('Copied')).toBeNull();
  expect(screen.queryByText('Group by')).toBeNull();

  await press('Copy');
  expect(clipboard.paste()).toContain('Florist: arrive by 17:15');
  expect(clipboard.paste()).not.toMatch(/Rentals|Tables|Linens/);
});

it('says so when the clipboard fails, until a copy works', async () => {
  const { clipboard } = await openExport();
  await press('Copy');
  clipboard.failNextCopy();
  await press('Copy');
  expect(screen.getByText("Couldn't copy, try again")).toBeOnTheScreen();
  expect(screen.queryByText('Copied')).toBeNull();

  await press('Copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn't/)).toBeNull();
});

it('shares what the preview shows, and speaks only of a failure', async () => {
  const { clipboard, shareSheet } = await openExport();
  await press('Share');
  expect(shareSheet.share.mock.calls).toEqual([[preview()]]);
  expect(clipboard.paste()).toBeNull();
  expect(screen.queryByText(/Shared|Copied|Couldn't/)).toBeNull();

  shareSheet.share.mockRejectedValueOnce(new Error('No activity'));
  await press('Share');
  expect(screen.getByText("Couldn't share. Try again, or use Copy.")).toBeOnTheScreen();
});

it('lays out a line of 300 tasks in pieces, and copies it whole', async () => {
  const tasks = Array.from({ length: 300 }, (_, index) => task(`Stand ${index}`, 'Crew', 30));
  const { clipboard } = await openExport(planOf({ tasks }));
  await press('Copy');
  const line = clipboard.paste().split('\n')[3];

  expect(line.match(/Stand/g)).toHaveLength(300);
  expect(preview().match(/Stand/g).length).toBeLessThan(100);
  expect(withPlainSpaces(previewRows(line).join(''))).toBe(line);
});
