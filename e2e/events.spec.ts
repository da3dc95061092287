import { GALA, GALA_TASKS, SUMMIT, WEDDING } from './support/outlines';
import { expect, test } from './support/test';

const swipe = async (page, row) => {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
};

test('a first event opens on an empty detail screen', async ({ app }) => {
  await expect(app.heading('No events yet')).toBeVisible();
  await app.tap('Create event');
  await expect(app.field('Start date')).toHaveValue('2027-01-08');
  await expect(app.field('Start time')).toHaveValue('18:00');
  await app.field('Name').fill('  Gala ');
  await app.tap('Save');

  await expect(app.heading('Add your first task')).toBeVisible();
  await expect(app.all('setup-span')).toHaveText('Setup starts—Event, Fri 8 Jan18:00');
  await app.tap('Back');
  await expect(app.all('event-row')).toHaveText(['Jan8GalaFri 18:00 · No tasksSetup starts —']);
});

test('events run soonest first, with past ones below', async ({ app }) => {
  await app.seed(SUMMIT, { ...GALA, name: 'Last year', wallTime: '2026-12-31T18:00' }, WEDDING, {
    ...GALA,
    name: 'This morning',
    wallTime: '2027-01-07T09:00',
  });

  await expect(app.all('event-row').or(app.heading('Past'))).toHaveText([
    'Jan7This morningThu 09:00 · 3 tasksSetup starts 06:45',
    'Jun12Garden weddingSat 17:00 · 16 tasksSetup starts 13:302 clashes',
    'Sep21Product summitTue 08:00 · 26 tasksSetup starts 16:15 (day before)',
    'Past',
    'Dec312026Last yearThu 18:00 · 3 tasksSetup starts 15:45',
  ]);
});

test('bad event input is named beside its field and disables Save', async ({ app, page }) => {
  await app.tap('Create event');
  await app.field('Name').fill('Gala');
  await app.field('Start date').fill('2027-03-14');

  for (const [label, bad, error, good] of [
    ['Name', '   ', 'Enter a name', 'Gala'],
    ['Name', '💐'.repeat(81), 'Use 80 characters or fewer', '💐'.repeat(80)],
    ['Clash window', '121', 'Enter whole minutes from 0 to 120', '１２０'],
    ['Notes (optional)', 'n'.repeat(501), 'Use 500 characters or fewer', 'n'.repeat(500)],
    ['Start time', '02:30', 'The clocks skip this time on that day', '03:00'],
  ]) {
    await app.field(label).fill(bad);
    await expect(page.getByRole('alert')).toHaveText(error);
    await expect(app.button('Save')).toBeDisabled();
    await app.field(label).fill(good);
    await expect(app.button('Save')).toBeEnabled();
  }

  await app.tap('Save');
  await expect(app.heading('Add your first task')).toBeVisible();
  expect(await app.storedPlans()).toMatchObject([{ event: { name: '💐'.repeat(80), clashWindowMin: 120 } }]);
});

test('a failed write keeps the event form, and a double tap then makes one event', async ({ app }) => {
  await app.tap('Create event');
  await app.field('Name').fill('Gala');
  await app.failNextWrite();
  await app.tap('Save');

  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Gala');
  expect(await app.storedPlans()).toEqual([]);

  await app.doubleTap('Save');
  await expect(app.heading('Add your first task')).toBeVisible();
  expect(await app.storedPlans()).toHaveLength(1);
});

test('a swiped event is deleted after a confirmation, and stays deleted', async ({ app, page }) => {
  await app.seed(GALA, SUMMIT);
  await expect(app.text('Setup starts 15:45')).toBeVisible();
  await swipe(page, app.row('event-row', 'Gala'));
  await app.tap('Delete');
  await app.failNextWrite();
  await app.confirm();
  await expect(app.text("Couldn't save, try again")).toBeVisible();

  await app.confirm();
  await expect(app.all('event-row')).toHaveText([/Product summit/]);
  await page.reload();
  await expect(app.all('event-row')).toHaveText([/Product summit/]);
});

test('a duplicate keeps every link, and changing or deleting it leaves the original alone', async ({ app, page }) => {
  await app.seed(GALA);
  const original = await app.storedPlans();
  await expect(app.text('Setup starts 15:45')).toBeVisible();
  await swipe(page, app.row('event-row', 'Gala'));
  await app.tap('Duplicate');
  await expect(app.field('Name')).toHaveValue('Gala copy');
  await app.tap('Save');
  await app.expectRows('task-row', GALA_TASKS);

  await app.setDuration('Tables', 90);
  await app.tap('Edit event');
  await app.field('Name').fill('Never saved');
  await app.tap('Delete event');
  await app.confirm();

  await expect(app.all('event-row')).toHaveCount(1);
  expect(await app.storedPlans()).toEqual(original);
});

test('an event is duplicated from its form too, and Back then leads to the list', async ({ app }) => {
  await app.start(GALA);
  await app.tap('Edit event');
  await app.tap('Duplicate event');
  await app.field('Start date').fill('2027-06-19');
  await app.tap('Save');
  await expect(app.heading('Gala copy')).toBeVisible();

  await app.tap('Back');
  await expect(app.all('event-row')).toHaveText([/^Jun12GalaSat/, /^Jun19Gala copySat 18:00 · 3 tasks/]);
});

test('an event keeps its zone and wall time on a phone elsewhere', async ({ app }) => {
  await app.start(SUMMIT);
  await expect(app.all('setup-span')).toContainText(/Tue 21 Sep08:00.*Europe\/Berlin time/);
  await app.tap('Edit event');
  await expect(app.text('Everything must be ready by then. Europe/Berlin time.')).toBeVisible();
  await app.field('Name').fill('Summit');
  await app.tap('Save');

  await expect(app.heading('Summit')).toBeVisible();
  expect(await app.storedPlans()).toMatchObject([
    { event: { targetStart: { wallTime: '2027-09-21T08:00', timeZone: 'Europe/Berlin' } } },
  ]);
});

test('an event opens after the system has cut a swipe short', async ({ app, page }) => {
  await app.seed(GALA);
  const { x, y, width, height } = await app.row('event-row', 'Gala').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, fromRight?) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fromRight ? [{ x: x + width - fromRight, y: y + height / 2 }] : [],
    });

  await touch('touchStart', 30);
  for (const fromRight of [50, 70, 90]) await touch('touchMove', fromRight);
  await expect(app.button('Delete')).toBeAttached();
  await touch('touchCancel');
  await expect.poll(async () => (await app.row('event-row', 'Gala').boundingBox()).x).toBe(x);

  await touch('touchStart', 200);
  await touch('touchEnd');
  await expect(app.heading('Gala')).toBeVisible();
});
