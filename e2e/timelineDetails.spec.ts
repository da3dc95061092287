import { GALA, GALA_TASKS, WEDDING } from './support/outlines';
import { expect, test } from './support/test';

const FAILED = "Couldn't save, try again";
const OUT_OF_RANGE = 'Enter whole minutes from 1 to 1,440';

const select = async (app, name) => {
  await app.row('timeline-row', name).click();
  await expect(app.heading(name)).toBeVisible();
};

const openOn = async (app, outline, name) => {
  await app.start(outline);
  await app.tap('Timeline');
  await select(app, name);
};

const duration = (app) => app.field('Duration in minutes');

const stored = async (app, name) => (await app.storedPlans())[0].tasks.find((task) => task.name === name);

const expectStored = (app, name, minutes) =>
  expect.poll(async () => (await stored(app, name)).durationMin).toBe(minutes);

const rowNames = (app) => app.all('timeline-row').evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0]));

test('the panel gives a task’s times, float and links, and the chart marks the linked bars', async ({ app }) => {
  await openOn(app, WEDDING, 'Load in band');
  await expect(app.text('Band · 15:25–16:10 · 15 min float')).toBeVisible();
  await expect(app.text('Earliest possible start 15:10')).toBeVisible();
  await expect(app.text('After Lay dance floor')).toBeVisible();
  await expect(app.text('Before Sound check')).toBeVisible();
  await expect(app.all('timeline-link')).toHaveCount(2);

  await app.tap('Close details');
  await expect(app.all('timeline-link')).toHaveCount(0);
  await expect(app.all('timeline-key')).toBeVisible();
});

test('twenty fast taps on +5 add exactly 100 minutes, also after a reload', async ({ app }) => {
  await openOn(app, GALA, 'Tables');
  // Half on one spot of the screen, and half with no frame between them.
  await app.button('+5 minutes').click({ clickCount: 10 });
  await app.button('+5 minutes').evaluate((button) => Array.from({ length: 10 }, () => button.click()));
  await expect(duration(app)).toHaveValue('160');
  await expectStored(app, 'Tables', 160);

  await app.reopen(GALA.name);
  await app.tap('Timeline');
  await app.expectRows('timeline-row', [
    'Tables, Rentals, 160 min, start by 14:05, finish by 16:45, Critical',
    ...GALA_TASKS.slice(1),
  ]);
});

test('a run of steps lists the vendors to tell, and one Undo takes it all back', async ({ app }) => {
  await openOn(app, GALA, 'Centerpieces');
  const before = await app.storedPlans();
  for (const step of ['+15', '+15', '−5']) await app.tap(`${step} minutes`);
  await app.tap('Setup 15:45 → 15:20 2 arrivals moved');
  await expect(app.all('moved-arrival')).toHaveText(['Rentals15:45 → 15:20', 'Florist17:15 → 16:50']);
  await app.tap('Done');

  await app.failNextWrite();
  await app.tap('Undo');
  await expect(app.text(FAILED)).toBeVisible();
  await expect(duration(app)).toHaveValue('70');

  await app.tap('Undo');
  await app.expectRows('timeline-row', GALA_TASKS);
  await expect(duration(app)).toHaveValue('45');
  await expect.poll(app.storedPlans).toEqual(before);
});

test('a failed write puts the bar back and says so, and the next step works', async ({ app }) => {
  await openOn(app, GALA, 'Tables');
  const bar = app.all(`timeline-bar-${(await stored(app, 'Tables')).id}`);
  const before = await bar.boundingBox();

  await app.failNextWrite();
  await app.tap('+15 minutes');
  await expect(app.text(FAILED)).toBeVisible();
  await expect(duration(app)).toHaveValue('60');
  await expect.poll(() => bar.boundingBox()).toEqual(before);
  await expect(app.all('change-bar')).toHaveCount(0);

  await app.tap('+15 minutes');
  await expectStored(app, 'Tables', 75);
  await expect(app.text(FAILED)).toHaveCount(0);
  expect((await bar.boundingBox()).width).toBeGreaterThan(before.width);
});

test('rows keep their order until the panel closes', async ({ app }) => {
  await openOn(app, WEDDING, 'Set up kitchen');
  const firstRows = (await rowNames(app)).slice(0, 8);
  await duration(app).fill('200');
  await select(app, 'Set tables');
  await expectStored(app, 'Set up kitchen', 200);
  expect((await rowNames(app)).slice(0, 8)).toEqual(firstRows);

  await app.tap('Close details');
  await expect.poll(async () => (await rowNames(app))[0]).toBe('Set up kitchen');
});

test('a typed duration counts on every way out of the field, and not at each digit', async ({ app }) => {
  await openOn(app, GALA, 'Tables');
  await duration(app).fill('');
  await duration(app).pressSequentially('90');
  await app.expectRows('timeline-row', GALA_TASKS);
  await duration(app).press('Enter');
  await expectStored(app, 'Tables', 90);

  await duration(app).fill('91');
  await duration(app).blur();
  await expectStored(app, 'Tables', 91);

  await duration(app).fill('100');
  await app.tap('+5 minutes');
  await expectStored(app, 'Tables', 105);

  // On a phone a tap leaves the focus in the field, as a dispatched click does here.
  const typeThenTap = async (text, control) => {
    await duration(app).fill(text);
    await control.dispatchEvent('click');
  };
  await typeThenTap('20', app.button('+15 minutes'));
  await expectStored(app, 'Tables', 35);

  await typeThenTap('40', app.row('timeline-row', 'Linens'));
  await expect(duration(app)).toHaveValue('30');
  await expectStored(app, 'Tables', 40);

  await typeThenTap('41', app.button('Close details'));
  await expect(app.all('timeline-key')).toBeVisible();
  await expectStored(app, 'Linens', 41);

  await select(app, 'Linens');
  await typeThenTap('42', app.button('Edit'));
  await expect(app.heading('Edit task')).toBeVisible();
  await expect(duration(app)).toHaveValue('42');
  await app.tap('Back');
  await expect(app.heading('Timeline')).toBeVisible();

  await typeThenTap('43', app.button('Back'));
  await expect(app.heading(GALA.name)).toBeVisible();
  await expectStored(app, 'Linens', 43);
});

test('a duration that is refused or not stored stays in the field, and leaving asks first', async ({ app }) => {
  await openOn(app, GALA, 'Tables');
  for (const text of ['0', '1500', '1.5', '']) {
    await duration(app).fill(text);
    await duration(app).press('Enter');
    await expect(app.text(OUT_OF_RANGE)).toBeVisible();
  }
  await app.tap('Back');
  await app.confirm('Keep editing');
  await app.expectRows('timeline-row', GALA_TASKS);

  await app.failNextWrite();
  await duration(app).fill('90');
  await duration(app).blur();
  await expect(app.text(FAILED)).toBeVisible();
  await expect(duration(app)).toHaveValue('90');
  await app.expectRows('timeline-row', GALA_TASKS);

  await app.failNextWrite();
  await duration(app).focus();
  await app.button('Close details').dispatchEvent('click');
  await app.confirm('Discard');
  await select(app, 'Tables');
  await expect(duration(app)).toHaveValue('60');
  await expectStored(app, 'Tables', 60);
});

test('deleting the selected task in its form closes the panel', async ({ app }) => {
  await openOn(app, { ...GALA, tasks: GALA.tasks.slice(0, 2) }, 'Tables');
  const deleteSelected = async () => {
    await app.tap('Edit');
    await app.tap('Delete task');
    await app.confirm();
    await expect(app.heading('Timeline')).toBeVisible();
  };
  await deleteSelected();
  await expect.poll(() => rowNames(app)).toEqual(['Linens']);
  await expect(app.all('timeline-label')).toHaveCSS('opacity', '1');
  await expect(duration(app)).toHaveCount(0);

  await select(app, 'Linens');
  await deleteSelected();
  await expect(app.heading('No tasks')).toBeVisible();
  await app.tap('Undo');
  await expect.poll(() => rowNames(app)).toEqual(['Linens']);
});
