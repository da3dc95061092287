import { GALA, GALA_TASKS, WEDDING, caseNamed } from './support/outlines';
import { expect, test } from './support/test';

const addTask = async (app, { name, vendor, durationMin, after }) => {
  await app.tap('Add task');
  await app.field('Name').fill(name);
  await app.tap('New vendor');
  await app.field('New vendor name').fill(vendor);
  await app.field('Duration in minutes').fill(String(durationMin));
  for (const earlier of after) await app.option(earlier).click();
  await app.tap('Save');
};

test('tasks are scheduled backward from the start, and an unlinked one has float', async ({ app }) => {
  await app.start({ ...GALA, tasks: [] });
  for (const task of GALA.tasks) await addTask(app, task);
  await app.expectRows('task-row', GALA_TASKS);

  await app.tap('Vendors');
  await app.expectRows('arrival-row', [
    'Rentals, arrive by 15:45, 2 tasks, done by 17:15',
    'Florist, arrive by 17:15, 1 task, done by 18:00',
  ]);

  await addTask(app, { name: 'Lighting', vendor: 'AV', durationMin: 30, after: [] });
  await app.expectRows('task-row', [
    ...GALA_TASKS,
    'Lighting, AV, 30 min, start by 17:30, finish by 18:00, 105 min float',
  ]);
});

test('a changed duration recalculates everything, offline, and outlasts a restart', async ({ app, context }) => {
  await app.start(GALA);
  await context.setOffline(true);
  await app.setDuration('Tables', 90);

  await expect(app.row('task-row', 'Tables')).toHaveText('15:1516:45TablesRentals · 90 minCritical');
  await app.tap('Vendors');
  await expect(app.row('arrival-row', 'Rentals')).toContainText('15:15Rentals');
  await app.tap('Summary');
  await expect(app.all('figure')).toHaveText([
    'Setup start15:15',
    'Event start18:00',
    'Total setup span2 h 45 min',
    'Critical tasks3 of 3',
    'Tasks without a vendor0',
  ]);

  await context.setOffline(false);
  await app.reopen('Gala');
  await expect(app.row('task-row', 'Tables')).toContainText('90 min');
});

test('the wedding takes at most 4.5 taps a task, and reads right after a reload', async ({ app, page }) => {
  await app.tap('Create event');
  await page.keyboard.insertText(WEDDING.name);
  await app.field('Start date').fill('2027-06-12');
  await app.field('Start time').fill('17:00');
  await app.tap('Save');

  let taps = 0;
  const count = (action, cost = 1) => {
    taps += cost;
    return action;
  };
  const vendors = new Set([null]);
  let vendorShown = null;

  await count(app.tap('Add task'));
  for (const task of WEDDING.tasks) {
    await expect(app.field('Name')).toBeFocused();
    await page.keyboard.insertText(task.name);

    if (!vendors.has(task.vendor)) {
      await count(app.tap('New vendor'));
      await page.keyboard.insertText(task.vendor);
      vendors.add((vendorShown = task.vendor));
    }
    if (task.durationMin !== 30) {
      await count(page.keyboard.press('Enter'));
      await expect(app.field('Duration in minutes')).toBeFocused();
      await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('30');
      await page.keyboard.type(String(task.durationMin));
    }
    if (task.vendor !== vendorShown) {
      await count(app.field('Vendor').selectOption({ label: task.vendor ?? 'Unassigned' }), 2);
      vendorShown = task.vendor;
    }
    for (const earlier of task.after) await count(app.option(earlier).click());
    await count(app.tap(task === WEDDING.tasks.at(-1) ? 'Save' : 'Save and add next'));
  }
  await expect(app.text('16 tasks')).toBeVisible();
  expect(taps / WEDDING.tasks.length).toBeLessThanOrEqual(4.5);
  test.info().annotations.push({ type: 'taps', description: String(taps) });

  await app.reopen(WEDDING.name);
  await app.tap('Vendors, 2 clashes');
  await expect(app.all('arrival-row')).toHaveText(
    WEDDING.expect.arrivals.map(({ shown, vendor }) => new RegExp(`^${shown}${vendor}`)),
  );
  await expect(page.getByText(/^Clashes with/)).toHaveText(
    ['Bar', 'Florist', 'Photo booth', 'Bakery'].map((name) => `Clashes with ${name}, 5 min`),
  );

  await app.tap('Summary');
  const critical = WEDDING.expect.tasks.filter(({ floatMin }) => floatMin === 0);
  await expect(app.all('critical-row')).toHaveText(critical.map(({ name }) => new RegExp(name)));
});

test('tied critical chains name their links, and each task opens its form', async ({ app }) => {
  await app.start(caseNamed('Two equal branches'));
  await app.tap('Summary');
  await expect(app.all('critical-row')).toHaveText([
    '17:10UnloadCrew',
    '17:20Left wingCrew',
    '17:20Right wingDecorAfter Unload',
    /^17:50SweepCrewAfter \w+ wing, \w+ wing$/,
  ]);

  await app.row('critical-row', 'Sweep').click();
  await expect(app.field('Name')).toHaveValue('Sweep');
});

test('a setup across a clock change says so, and marks the repeated hour', async ({ app }) => {
  await app.start({ ...GALA, wallTime: '2027-11-07T02:15' });
  await expect(app.row('task-row', 'Tables')).toContainText('01:0001:00(after clocks go back)Tables');
  await app.tap('Summary');
  await expect(app.text(/^Clocks go back 1 h on Sun 7 Nov/)).toBeVisible();
});
