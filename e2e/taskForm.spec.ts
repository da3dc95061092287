import { GALA, GALA_TASKS, atTheLimits, caseNamed } from './support/outlines';
import { expect, test } from './support/test';

test('a link that would create a loop is disabled, counting unsaved ticks in both lists', async ({ app }) => {
  await app.start(caseNamed('Gala with lighting'));
  await app.editTask('Tables');
  await expect(app.option('Centerpieces')).toBeDisabled();
  await expect(app.option('Centerpieces')).toContainText('would create a loop');
  await app.tap('Back');

  await app.editTask('Lighting');
  await app.option('Linens').click();
  await app.tap('Comes before');
  await expect(app.option('Tables')).toBeDisabled();
  await expect(app.option('Linens')).toBeDisabled();
  await app.option('Centerpieces').click();
  await app.tap('Comes after · 1');
  await expect(app.option('Centerpieces')).toBeDisabled();
  await expect(app.option('Tables')).toBeEnabled();
});

test('a bad duration shows an error and disables Save', async ({ app, page }) => {
  await app.start(GALA);
  await app.editTask('Tables');
  const duration = app.field('Duration in minutes');

  for (const bad of ['0', '1500', '1,500', '1.5', '1e2', '1:30', '']) {
    await duration.fill(bad);
    await expect(page.getByRole('alert')).toHaveText('Enter whole minutes from 1 to 1,440');
    await expect(app.button('Save')).toBeDisabled();
    await duration.fill(' ١٠ ');
    await expect(app.button('Save')).toBeEnabled();
  }
  await expect(app.button('−15 minutes')).toBeDisabled();
  await app.tap('−5 minutes');
  await expect(duration).toHaveValue('5');
  await duration.fill('1430');
  await expect(app.button('+15 minutes')).toBeDisabled();
  await expect(app.button('+5 minutes')).toBeEnabled();
});

test('options stay put while ticked, and search ignores case and accents', async ({ app, page }) => {
  await app.start({ ...GALA, tasks: [...GALA.tasks, { name: 'Café cart', vendor: null, durationMin: 20, after: [] }] });
  await app.tap('Add task');
  const options = page.getByRole('checkbox');

  await app.option('Tables').click();
  await expect(app.option('Tables')).toBeChecked();
  await expect(options).toHaveText([/Café/, /Centerpieces/, /Linens/, /Tables/]);

  await app.field('Search tasks').fill(' CAFE');
  await expect(options).toHaveText([/Café/]);
  // The result has risen clear of where a keyboard would be.
  await expect.poll(async () => (await options.boundingBox()).y).toBeLessThan(200);
  await app.tap('Clear search');
  await expect(options).toHaveText([/Tables/, /Café/, /Centerpieces/, /Linens/]);
});

test('"Save and add next" keeps the vendor and clears the rest', async ({ app, page }) => {
  await app.start(GALA);
  await app.tap('Add task');
  await app.field('Name').fill('Chairs');
  await app.tap('New vendor');
  await app.field('New vendor name').fill(' rENTALS ');
  await app.tap('+15 minutes');
  await app.option('Tables').click();
  await app.doubleTap('Save and add next');

  await expect(app.text('Saved Chairs')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('');
  await expect(app.field('Duration in minutes')).toHaveValue('30');
  await expect(app.field('Vendor').locator('option:checked')).toHaveText('Rentals');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await app.tap('Back');
  await expect(app.all('task-row')).toHaveCount(4);
  expect((await app.storedPlans())[0].vendors).toHaveLength(2);
});

test('a failed write keeps the form and stores neither task, vendor nor link', async ({ app }) => {
  await app.start(GALA);
  const before = await app.storedPlans();
  await app.tap('Add task');
  await app.field('Name').fill('Cake');
  await app.tap('New vendor');
  await app.field('New vendor name').fill('Bakery');
  await app.option('Linens').click();
  await app.failNextWrite();
  await app.tap('Save');

  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(app.field('New vendor name')).toHaveValue('Bakery');
  await expect(app.option('Linens')).toBeChecked();
  expect(await app.storedPlans()).toEqual(before);

  await app.doubleTap('Save');
  await app.expectRows('task-row', [
    ...GALA_TASKS,
    'Cake, Bakery, 30 min, start by 17:30, finish by 18:00, 15 min float',
  ]);
  expect((await app.storedPlans())[0].tasks).toHaveLength(4);
});

test('leaving a changed form asks first, by Back and by the tab', async ({ app }) => {
  await app.start(GALA);
  await app.editTask('Tables');
  await app.field('Name').fill('Round tables');

  await app.tab('Events').click();
  await app.confirm('Keep editing');
  await expect(app.field('Name')).toHaveValue('Round tables');

  await app.tap('Back');
  await app.confirm('Discard');
  await app.expectRows('task-row', GALA_TASKS);
});

test("unticking a task's only predecessor is still so after a reload", async ({ app }) => {
  await app.start(GALA);
  await app.editTask('Linens');
  await app.option('Tables').click();
  await app.tap('Save');
  await expect(app.all('change-bar')).toBeVisible();

  await app.reopen('Gala');
  await expect(app.row('task-row', 'Tables')).toContainText('17:0018:00');
  await app.editTask('Linens');
  await expect(app.option('Tables')).not.toBeChecked();
});

test('the 301st task and the 101st vendor get a message', async ({ app }) => {
  await app.start(atTheLimits());
  await app.tap('Add task');
  await expect(app.text('An event can have up to 300 tasks')).toBeVisible();

  await app.tap('Manage vendors');
  await app.tap('Add vendor');
  await expect(app.text('An event can have up to 100 vendors')).toBeVisible();
  await app.tap('Back');

  await app.all('task-row').first().click();
  await app.tap('New vendor');
  await app.field('New vendor name').fill('One more');
  await expect(app.text('An event can have up to 100 vendors')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();

  await app.field('New vendor name').fill('audio CREW 1');
  await app.tap('Save and add next');
  await expect(app.text('An event can have up to 300 tasks')).toBeVisible();
});

test('the last of 299 options is reached by scrolling and by search', async ({ app, page }) => {
  const tasks = Array.from({ length: 300 }, (_, index) => ({
    name: `Stand ${index}`,
    vendor: null,
    durationMin: 30,
    after: [],
  }));
  await app.start({ ...GALA, tasks });
  await app.editTask('Stand 0');

  await app.field('Search tasks').fill('150');
  await app.option('Stand 150').click();
  await app.tap('Clear search');
  await app.scrollTo(app.option('Stand 1'));
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
  await app.option('Stand 1').click();
  await app.tap('Save');

  await expect(app.all('task-row').first()).toContainText('17:0017:30Stand 1');
  expect((await app.storedPlans())[0].dependencies).toHaveLength(2);
});

test('typing straight after "Save and add next" is kept, and a failed write brings the task back', async ({
  app,
  page,
}) => {
  await app.start(GALA);
  await app.editTask('Linens');
  await app.field('Name').fill('Cloths');
  await app.failNextWrite();
  await app.tap('Save and add next');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(app.heading('Edit task')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Cloths');
  await expect(app.option('Tables')).toBeChecked();

  // Holds the write back until the typing is done.
  await page.evaluate(() => {
    const send = Worker.prototype.postMessage;
    const released = new Promise((resolve) => (window.release = resolve));
    Worker.prototype.postMessage = function (message) {
      released.then(() => send.call(this, message));
    };
  });
  await app.tap('Save and add next');
  await page.keyboard.type('Chairs');
  await page.evaluate(() => window.release());
  await expect(app.text('Saved Cloths')).toBeVisible();
  await app.tap('Save');
  await expect(app.all('task-row')).toHaveText([/Tables/, /Cloths/, /Centerpieces/, /18:00ChairsRentals/]);
});
