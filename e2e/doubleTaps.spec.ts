import { WEDDING } from './support/outlines';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

const spotOn = async (control) => {
  const { x, y, width } = await control.boundingBox();
  return { x: x + width / 2, y: y + 10 };
};

/** Touches one spot of the screen. The touches are stamped 150 ms apart, however long `between` takes. */
const tapRepeatedly = async (page, point, { times = 2, between = async () => {} } = {}) => {
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;

  for (let tap = 0; tap < times; tap++) {
    const timestamp = start + tap * 0.15;
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.03 });
    await between();
  }
};

test.beforeEach(({ app }) => app.start({ ...WEDDING, tasks: WEDDING.tasks.map((task) => ({ ...task, after: [] })) }));

test('a double tap on a task does not tick the link that opens under it', async ({ app, page }) => {
  await app.editTask('Set up kitchen');
  const spot = await spotOn(app.option('Set up photo booth'));
  await app.tap('Back');

  await tapRepeatedly(page, spot, { between: () => app.heading('Edit task').waitFor() });
  await app.tap('Back');
  await expect(app.heading(WEDDING.name)).toBeVisible();
});

test('a double tap on a timeline row does not step it, and quick steps all count', async ({ app, page }) => {
  const before = await app.storedPlans();
  await app.tap('Timeline');
  await app.all('timeline-row').first().click();
  const spot = await spotOn(app.button('+15 minutes'));
  await app.tap('Close details');

  const between = () => app.button('Close details').waitFor();
  await tapRepeatedly(page, spot, { between });
  expect(await app.storedPlans()).toEqual(before);

  await app.all('timeline-row').first().click();
  await expect(app.field('Duration in minutes')).toHaveValue('60');
  await tapRepeatedly(page, await spotOn(app.button('+5 minutes')), { times: 4 });
  await expect(app.field('Duration in minutes')).toHaveValue('80');
});

test('a double tap on the bin leaves its question open', async ({ app, page }) => {
  await app.editTask('Set tables');
  await tapRepeatedly(page, await spotOn(app.button('Delete task')), {
    between: () => page.getByRole('alertdialog').waitFor(),
  });
  await app.confirm();
  await expect(app.all('change-bar')).toContainText('Deleted Set tables');
});
