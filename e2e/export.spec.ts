import { GALA, atTheLimits } from './support/outlines';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const copy = async (app, page) => {
  await app.tap('Copy');
  await expect(app.text('Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
};

test('Copy puts the Gala on the clipboard, Rentals before Florist and all three tasks marked', async ({
  app,
  page,
}) => {
  await app.start(GALA);
  await app.tap('Export');
  const place = await app.button('Copy').boundingBox();

  expect((await copy(app, page)).split('\n')).toEqual([
    'Gala – Sat 12 Jun 2027, 18:00',
    'Setup starts 15:45',
    '',
    '15:45 Rentals: 15:45–16:45 Tables (60 min) * | 16:45–17:15 Linens (30 min) *',
    '17:15 Florist: 17:15–18:00 Centerpieces (45 min) *',
    '',
    'Tasks marked * are critical: any delay delays the event. No task may start later than shown.',
    expect.stringMatching(/^As of Thu 7 Jan, 14:\d\d$/),
  ]);
  expect(await app.button('Copy').boundingBox()).toEqual(place);
});

test('the options decide what is copied', async ({ app, page }) => {
  await app.start({ ...GALA, notes: "Ask for O'Neil & Søn\n꽃 장식 💐" });
  await app.tap('Export');

  await app.tap('Time');
  const byTime = await copy(app, page);
  expect(byTime).toContain('[Rentals]\nFlorist: arrive by 17:15\n');
  expect(byTime).not.toContain('Notes');

  await app.field('For').selectOption({ label: 'Florist' });
  await app.field('Include notes').click();
  const forFlorist = await copy(app, page);
  expect(forFlorist).toContain("Centerpieces (45 min) *\n\nNotes: Ask for O'Neil & Søn\n꽃 장식 💐\n");
  expect(forFlorist).not.toMatch(/Rentals|Tables|Linens/);

  await app.text('Include notes').click();
  await expect(app.field('Include notes')).not.toBeChecked();
});

test('300 tasks are all copied, though the preview lays out only the first lines', async ({ app, page }) => {
  await app.start(atTheLimits());
  await app.tap('Export');
  expect(new Set((await copy(app, page)).match(/stand \d+/g)).size).toBe(300);
  await expect(app.text(/^Setup starts /)).toBeVisible();
  await expect(app.text(/^As of/)).toHaveCount(0);
  await app.scrollTo(app.text(/^As of/));
});

test('Timeline and Export wait for the first task', async ({ app }) => {
  await app.start({ ...GALA, tasks: [] });
  await expect(app.button('Timeline')).toBeDisabled();
  await expect(app.button('Export')).toBeDisabled();

  await app.tap('Add task');
  await app.field('Name').fill('Tables');
  await app.tap('Save');
  await expect(app.button('Timeline')).toBeEnabled();
  await app.tap('Export');
  await expect(app.text('Unassigned: 17:30–18:00 Tables (30 min) *')).toBeVisible();
});

test('a share sheet that throws gets a message, and a dismissed one gets none', async ({ app, page }) => {
  const shareEndsIn = (errorName) =>
    page.evaluate((name) => {
      navigator.share = async ({ text }) => {
        window.offered = [...(window.offered ?? []), text];
        throw new DOMException('Not shared', name);
      };
    }, errorName);
  await app.start(GALA);
  await app.tap('Export');

  await shareEndsIn('NotAllowedError');
  await app.tap('Share');
  await expect(app.text("Couldn't share. Try again, or use Copy.")).toBeVisible();

  await shareEndsIn('AbortError');
  await app.tap('Share');
  const gala = expect.stringContaining('15:45 Rentals');
  await expect.poll(() => page.evaluate(() => window.offered)).toEqual([gala, gala]);
  await expect(app.text(/Shared|Copied|Couldn't/)).toHaveCount(0);
});
