import { GALA, GALA_TASKS } from './support/outlines';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.start(GALA);
  await app.tap('Manage vendors');
});

test('deleting a vendor leaves their tasks unassigned, and can be undone', async ({ app }) => {
  await app.row('vendor-row', 'Rentals').click();
  await app.tap('Delete');
  await expect(app.text('Its 2 tasks will become Unassigned.')).toBeVisible();
  await app.confirm();
  await expect(app.all('change-bar')).toContainText('Deleted Rentals');

  await app.tap('Back');
  await app.expectRows(
    'task-row',
    GALA_TASKS.map((row) => row.replace('Rentals', 'Unassigned')),
  );
  await app.tap('Vendors');
  await expect(app.all('arrival-row')).toHaveText([/^17:15Florist/]);

  await app.tap('Undo');
  await expect(app.all('arrival-row')).toHaveText([/^15:45Rentals/, /^17:15Florist/]);
});

test('a new vendor gets the least-used colour and a name of their own, and has no arrival', async ({ app, page }) => {
  await app.tap('Add vendor');
  await expect(app.field('Colour').locator('option:checked')).toHaveText('Rose');
  await app.field('Name').fill(' FLORIST');
  await expect(page.getByRole('alert')).toHaveText('A vendor already has this name');
  await expect(app.button('Save')).toBeDisabled();

  await app.field('Name').fill("O'Neil   & Søn");
  await app.failNextWrite();
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText("Couldn't save, try again");
  await app.doubleTap('Save');
  await expect(app.button('Add vendor')).toBeVisible();

  await app.reopen('Gala');
  await app.tap('Vendors');
  await expect(app.all('arrival-row')).toHaveText([/Rentals/, /Florist/, "—O'Neil & SønNo tasks"]);
});

test('a vendor is renamed and recoloured, and unsaved typing is not dropped without asking', async ({ app }) => {
  await app.row('vendor-row', 'Rentals').click();
  await app.field('Name').fill('RENTALS');
  await app.field('Colour').selectOption({ label: 'Lime' });

  await app.row('vendor-row', 'Florist').click();
  await app.confirm('Keep editing');
  await app.tap('Back');
  await app.confirm('Keep editing');

  await app.tap('Save');
  await expect(app.button('Add vendor')).toBeVisible();
  expect((await app.storedPlans())[0].vendors[0]).toMatchObject({ name: 'RENTALS', colour: '#b3d94a' });
});
