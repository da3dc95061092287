import { GALA, WEDDING, atTheLimits } from './support/outlines';
import { expect, test } from './support/test';

const alone = (vendor, durationMin) => ({ name: `Work of ${vendor}`, vendor, durationMin, after: [] });

test('arrivals within the window clash, until the window is 0', async ({ app }) => {
  await app.start({ ...GALA, tasks: [alone('A', 60), alone('B', 30)] });
  await app.editTask('Work of B');
  await app.field('Duration in minutes').fill('55');
  await expect(app.all('preview')).toContainText('New clash: A and B');
  await app.tap('Save');
  await expect(app.all('change-bar')).toContainText('New clash: A and B');

  await app.tap('Vendors, 1 clash');
  await app.expectRows('arrival-row', [
    'A, arrive by 17:00, Clashes with B, 5 min',
    'B, arrive by 17:05, Clashes with A, 5 min',
  ]);

  await app.tap('Edit event');
  await app.field('Clash window').fill('0');
  await app.tap('Save');
  await app.expectRows('arrival-row', [
    'A, arrive by 17:00, 1 task, done by 18:00',
    'B, arrive by 17:05, 1 task, done by 18:00',
  ]);
});

test('"Arrive earlier" offers the fewest minutes, and stores nothing until Save', async ({ app }) => {
  await app.start(WEDDING);
  const before = await app.storedPlans();
  await app.tap('Vendors, 2 clashes');

  await app.tap('Arrive earlier: Bar');
  await expect(app.field('Duration in minutes')).toHaveValue('15');
  await expect(app.text('Bar 16:00 → 15:45')).toBeVisible();
  await app.tap('Back');
  expect(await app.storedPlans()).toEqual(before);

  await app.tap('Arrive earlier: Florist');
  await expect(app.field('Name')).toHaveValue('Arrive and unload');
  await expect(app.field('Duration in minutes')).toHaveValue('5');
  await expect(app.option('Place centerpieces')).toBeChecked();
  await app.tap('Save');

  await expect(app.row('arrival-row', 'Florist')).toContainText('15:50Florist3 tasks');
  await expect(app.all('change-bar')).toContainText('1 arrival moved · 1 clash cleared');
  await expect(app.tab('Vendors, 1 clash')).toBeVisible();
});

test('"Arrive earlier" says when no duration helps, or the event is full', async ({ app, page }) => {
  const everyHundredMinutes = Array.from({ length: 15 }, (_, index) => alone(`Crew ${index}`, 40 + 100 * index));
  await app.start({ ...GALA, clashWindowMin: 120, tasks: everyHundredMinutes });
  await app.tap('Vendors, 14 clashes');
  await app.scrollTo(app.button('Arrive earlier: Crew 0'));
  await app.tap('Arrive earlier: Crew 0');
  await expect(page.getByRole('alert')).toContainText('No unloading time up to 1,440 min clears this clash');

  await app.start(atTheLimits());
  await app.tap(/^Vendors, \d+ clashes/);
  await app
    .button(/^Arrive earlier/)
    .first()
    .click();
  await expect(page.getByRole('alert')).toHaveText('An event can have up to 300 tasks');
});

test("a vendor's row notes two tasks at once, and opens their own tasks", async ({ app }) => {
  await app.start(WEDDING);
  await app.tap('Vendors, 2 clashes');
  await expect(app.row('arrival-row', 'Florist')).toContainText('2 tasks at once from 16:00');

  await app.row('arrival-row', 'Florist').click();
  await expect(app.all('task-row')).toHaveText([/^15:5516:40Place centerpieces/, /^16:0017:00Build ceremony arch/]);
  await app.editTask('Build ceremony arch');
});
