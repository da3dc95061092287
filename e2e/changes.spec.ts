import { GALA, GALA_TASKS, WEDDING } from './support/outlines';
import { expect, test } from './support/test';

test('the preview and then the bar name who moves, and Undo is stored', async ({ app }) => {
  await app.start(WEDDING);
  const before = await app.storedPlans();
  await app.editTask('Set tables');
  await app.tap('+15 minutes');
  await expect(app.all('preview')).toHaveText(
    'Runs 14:15–15:15CriticalLighting 13:30 → 13:15 · Rentals 14:00 → 13:45Setup 13:30 → 13:15',
  );
  expect(await app.storedPlans()).toEqual(before);

  await app.tap('Save');
  await app.tap('Setup 13:30 → 13:15 2 arrivals moved');
  await expect(app.all('moved-arrival')).toHaveText(['Lighting13:30 → 13:15', 'Rentals14:00 → 13:45']);
  await app.tap('Done');

  await app.tap('Undo');
  await expect(app.all('change-bar')).toHaveCount(0);
  await app.reopen(WEDDING.name);
  await expect(app.all('setup-span')).toContainText('13:30');
  expect(await app.storedPlans()).toEqual(before);
});

test('a failed Undo says so and can be tried again', async ({ app }) => {
  await app.start(GALA);
  await app.setDuration('Tables', 90);
  await app.failNextWrite();
  await app.tap('Undo');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(app.all('setup-span')).toContainText('15:15');

  await app.tap('Undo');
  await app.expectRows('task-row', GALA_TASKS);
});

test('a later change replaces or clears the bar, and so does leaving the event', async ({ app }) => {
  await app.start(GALA);
  await app.setDuration('Tables', 90);
  await app.setDuration('Linens', 40);
  await app.tap('Undo');
  await expect(app.all('task-row')).toHaveText([/90 min/, /30 min/, /45 min/]);

  await app.setDuration('Tables', 100);
  await app.editTask('Linens');
  await app.field('Name').fill('Cloths');
  await app.tap('Save');
  await expect(app.row('task-row', 'Cloths')).toBeVisible();
  await expect(app.all('change-bar')).toHaveCount(0);

  await app.setDuration('Tables', 110);
  await app.tap('Back');
  await app.open('Gala');
  await expect(app.all('change-bar')).toHaveCount(0);
});

test('moving the event to another day gives dates, and says when setup is in the past', async ({ app }) => {
  await app.start(GALA);
  await app.tap('Edit event');
  await app.field('Start date').fill('2027-01-07');
  await app.field('Start time').fill('15:00');
  await app.tap('Save');

  await expect(app.all('change-bar')).toContainText('Setup Sat 12 Jun, 15:45 → Thu 7 Jan, 12:45');
  await expect(app.all('change-bar')).toContainText('Setup now starts in the past');
});

test('deleting a task in mid-chain can keep the order, and Undo brings back its links', async ({ app, page }) => {
  await app.start(GALA);
  const before = await app.storedPlans();

  for (const [keepOrder, tablesStart] of [
    [false, '17:00'],
    [true, '16:15'],
  ]) {
    await app.editTask('Linens');
    await app.tap('Delete task');
    if (keepOrder) await page.getByRole('checkbox', { name: 'Keep the order: Tables before Centerpieces' }).click();
    await app.confirm();
    await expect(app.all('task-row')).toHaveText([new RegExp(`^${tablesStart}.*Tables`), /^17:15.*Centerpieces/]);
    await expect(app.all('change-bar')).toContainText('Deleted Linens');

    await app.tap('Undo');
    await expect(app.all('change-bar')).toHaveCount(0);
    await app.expectRows('task-row', GALA_TASKS);
    expect(await app.storedPlans()).toEqual(before);
  }
});

test('"Save and add next" says what it moved, and can be undone there', async ({ app }) => {
  await app.start(GALA);
  await app.tap('Add task');
  await app.field('Name').fill('Candles');
  await app.tap('New vendor');
  await app.field('New vendor name').fill('Decor');
  await app.option('Centerpieces').click();
  await app.tap('Save and add next');
  await expect(app.all('change-bar')).toContainText('Setup 15:45 → 15:15');

  await app.tap('Undo');
  await expect(app.all('change-bar')).toHaveCount(0);
  await app.field('Name').fill('Signs');
  await app.tap('Save');
  await app.expectRows('task-row', [
    ...GALA_TASKS,
    'Signs, Unassigned, 30 min, start by 17:30, finish by 18:00, 105 min float',
  ]);
});

test('a run of steps ends when its task is left', async ({ app }) => {
  await app.start(GALA);
  await app.tap('Timeline');

  for (const [step, told, leaving] of [
    ['+15', '15:45 → 15:30', ['Back', 'Timeline']],
    ['−15', '15:30 → 15:45', ['Close details']],
    ['+5', '15:45 → 15:40', []],
  ]) {
    await app.all('timeline-row').first().click();
    await app.tap(`${step} minutes`);
    await expect(app.all('change-bar')).toContainText(told);
    for (const name of leaving) await app.tap(name);
  }
});
