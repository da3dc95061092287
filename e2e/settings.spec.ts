import { GALA, WEDDING } from './support/outlines';
import { expect, test } from './support/test';

test('the clock applies at once to screens that are open, and lasts across a reload', async ({ app }) => {
  await app.start(GALA);
  await app.tap('Export');
  await app.tab('Settings').click();
  await expect(app.text('Times look like 17:00.')).toBeVisible();
  await app.tap('12-hour');
  await expect(app.text('Times look like 5:00 PM.')).toBeVisible();

  await app.tab('Events').click();
  await expect(app.text('Setup starts 3:45 PM')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('task-row', 'Tables')).toHaveAccessibleName(/start by 3:45 PM/);

  await app.reopen('Gala');
  await expect(app.row('task-row', 'Tables')).toHaveAccessibleName(/start by 3:45 PM/);
});

test('Delete all data leaves the app as newly installed, even with a changed form open', async ({ app, page }) => {
  await app.seed(GALA, WEDDING);
  await app.open('Gala');
  await app.editTask('Tables');
  await app.field('Name').fill('Round tables');
  await app.tab('Settings').click();
  await app.tap('12-hour');

  await app.tap('Delete all data');
  await app.confirm();
  await expect(app.text('Deleted')).toBeVisible();
  await expect(app.text('Times look like 17:00.')).toBeVisible();
  expect(await app.storedPlans()).toEqual([]);

  await app.tab('Events').click();
  await expect(app.text('No events yet')).toBeVisible();
  await expect(page.getByRole('main').getByLabel('Back', { exact: true })).toHaveCount(0);

  await app.tap('Create event');
  await app.field('Name').fill('Awards night');
  await app.tap('Save');
  await expect(app.text('Add your first task')).toBeVisible();

  await page.reload();
  await expect(app.all('event-row')).toHaveText([/Awards night.*18:00/]);
});

test('nothing is deleted on Cancel, or by a write that fails', async ({ app }) => {
  await app.start(GALA);
  await app.tab('Settings').click();
  await app.tap('Delete all data');
  await app.tap('Cancel');

  await app.tap('Delete all data');
  await app.failNextWrite();
  await app.confirm();
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await app.tap('Cancel');
  await expect(app.text('Deleted')).toHaveCount(0);

  await app.tab('Events').click();
  await expect(app.all('task-row')).toHaveCount(3);
  expect(await app.storedPlans()).toHaveLength(1);
});
