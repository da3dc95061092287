import { GALA, SUMMIT, WEDDING, caseNamed } from './support/outlines';
import { expect, test } from './support/test';

const SCREEN = { width: 390, height: 844 };

const LONGEST_CHAIN = {
  ...GALA,
  tasks: Array.from({ length: 300 }, (_, index) => ({
    name: `Day ${index + 1}`,
    vendor: `Crew ${index % 100}`,
    durationMin: 1440,
    after: index === 0 ? [] : [`Day ${index}`],
  })),
};

test.use({ hasTouch: true });

const open = async (app, outline) => {
  await app.start(outline);
  await app.tap('Timeline');
  await expect(app.all('timeline-row').first()).toBeVisible();
};

const expectGrid = (app, text) => expect(app.all('timeline-grid')).toHaveText(text);

const tickX = async (app, text) => {
  const { x, width } = await app.all('timeline-tick').filter({ hasText: text }).boundingBox();
  return x + width / 2;
};

/** Two fingers report one after the other, so their midpoint is a few pixels out, and a zoom multiplies that. */
const expectTickAt = (app, text, x) => expect.poll(async () => Math.abs((await tickX(app, text)) - x)).toBeLessThan(15);

/** Moves real touch points, which `fingersAt` gives for each share of the way. */
const touch = async (page, fingersAt) => {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= 30; step++) await send('touchMove', fingersAt(step / 30));
  await send('touchEnd', []);
};

const pinch = (page, x, fromGap, toGap) =>
  touch(page, (share) =>
    [-0.5, 0.5].map((side, id) => ({ id, x: x + side * (fromGap + (toGap - fromGap) * share), y: 400 })),
  );

test('bars run between their times, in their vendor’s colour, and critical ones are outlined', async ({ app }) => {
  await open(app, WEDDING);
  await expectGrid(app, '1 h');
  const [{ tasks, vendors }] = await app.storedPlans();
  const [lights, unload] = tasks.map(({ id }) => app.all(`timeline-bar-${id}`));
  await expect(lights).toHaveAttribute('stroke-width', '2');
  await expect(unload).toHaveAttribute('stroke', 'none');
  await expect(unload).toHaveAttribute('fill', vendors[1].colour);

  const [two, three] = [await tickX(app, '14:00'), await tickX(app, '15:00')];
  expect(await unload.boundingBox()).toMatchObject({ x: two, width: (three - two) / 2 });
  expect((await app.all('timeline-event-line').boundingBox()).x).toBe(two + 3 * (three - two));
  await expect(app.all('timeline-event')).toHaveText('Event 17:00');
});

test('the buttons zoom from 2 hours to 15 minutes, about the moment in the middle', async ({ app }) => {
  await open(app, WEDDING);
  const middle = SCREEN.width / 2;
  const offset = (await tickX(app, '15:00')) - middle;
  await app.tap('Zoom in');
  await expectGrid(app, '30 min');
  await app.tap('Zoom in');
  await expectGrid(app, '15 min');
  await expectTickAt(app, '15:00', middle + 4 * offset);
  await expect(app.button('Zoom in')).toBeDisabled();

  await app.button('Zoom out').click({ clickCount: 3 });
  await expectGrid(app, '2 h');
  await expect(app.button('Zoom out')).toBeDisabled();
  await expect(app.all('timeline-event')).toBeInViewport({ ratio: 0.99 });
});

test('a two-finger pinch changes the grid, about the moment under the fingers', async ({ app, page }) => {
  await open(app, WEDDING);
  const x = await tickX(app, '15:00');
  await pinch(page, x, 30, 360);
  await expectGrid(app, '15 min');
  await expectTickAt(app, '15:00', x);

  await pinch(page, x, 300, 125);
  await expectGrid(app, '30 min');
  await expect(app.all('timeline-key')).toBeVisible();
});

test('a finger moves through time and down the rows, and the axis and labels stay in view', async ({ app, page }) => {
  await open(app, SUMMIT);
  await app.tap('Zoom in');
  await expect(app.all('timeline-event')).not.toBeInViewport();
  await expect(async () => {
    await touch(page, (share) => [{ x: 370 - 350 * share, y: 400 }]);
    await expect(app.all('timeline-event')).toBeInViewport({ ratio: 0.99, timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await expect(app.all('timeline-label').first()).toBeInViewport({ ratio: 0.99 });

  const firstRow = app.row('timeline-row', SUMMIT.tasks[0].name);
  await expect(firstRow).toBeInViewport();
  await touch(page, (share) => [{ x: 200, y: 700 - 500 * share }]);
  await expect(firstRow).not.toBeInViewport();
  await expect(app.all('timeline-event')).toBeInViewport();
  await expect(app.all('timeline-key')).toBeVisible();
});

test('the axis shows a repeated hour twice, and says why', async ({ app }) => {
  await open(app, { ...caseNamed('Clocks go back'), wallTime: '2027-11-07T03:00', tasks: GALA.tasks });
  await expect(app.all('timeline-tick')).toContainText(['00:00', '01:00', '01:00', '02:00']);
  await expect(app.all('timeline-period')).toContainText(['Sun 7 Nov', 'Clocks go back']);
});

test('300 days at the finest grid: little is drawn, and a tap reaches any bar', async ({ app }) => {
  await open(app, LONGEST_CHAIN);
  const [{ tasks }] = await app.storedPlans();
  await app.button('Zoom in').click({ clickCount: 3 });
  await expectGrid(app, '15 min');

  for (const index of [299, 150, 0]) {
    await app.all('timeline-rows').evaluate((list, share) => (list.scrollTop = share * list.scrollHeight), index / 300);
    const row = app.row('timeline-row', tasks[index].name);
    await row.click();
    await expect(app.all(`timeline-bar-${tasks[index].id}`).first()).toBeInViewport();
    await expect(row.getByTestId('timeline-label')).toBeInViewport({ ratio: 0.99 });

    const sizes = await app
      .all('timeline-chart')
      .locator('*')
      .evaluateAll((parts) => parts.map((part) => ({ tag: part.tagName, ...part.getBoundingClientRect().toJSON() })));
    const svgs = sizes.filter(({ tag }) => tag === 'svg');
    expect(Math.max(...sizes.map(({ width }) => width))).toBeLessThanOrEqual(SCREEN.width + 1);
    expect(Math.max(...svgs.map(({ height }) => height))).toBeLessThanOrEqual(SCREEN.height);
    expect(svgs.length).toBeLessThan(25);
    expect(await app.all('timeline-row').count()).toBeLessThan(30);
  }
});
