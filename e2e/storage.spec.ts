import { generateOutline } from '../dev/samples/generateOutline';
import { drive } from './support/drive';
import { GALA } from './support/outlines';
import { expect, test } from './support/test';

test('closing the page in mid-write leaves every event whole, and loses no confirmed change', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  const size = { tasks: 60, vendors: 10, links: 600 };
  await app.seed(generateOutline('Fair', size, 'mid-write'));
  await page.close();

  for (let round = 0; round <= 20; round++) {
    const tab = await context.newPage();
    const reopened = drive(tab);
    await tab.goto('/');
    await reopened.open('Fair');

    const plans = await reopened.storedPlans();
    expect(plans.find(({ event }) => event.name === 'Fair').event.notes).toBe(
      round === 0 ? null : `Round ${round - 1}`,
    );
    for (const { tasks, vendors, dependencies } of plans) {
      expect({ tasks: tasks.length, vendors: vendors.length, links: dependencies.length }).toEqual(size);
    }

    await reopened.tap('Edit event');
    await reopened.field('Notes (optional)').fill(`Round ${round}`);
    await reopened.tap('Save');
    await reopened.tap('Edit event');
    await reopened.tap('Duplicate event');

    // A duplicate takes six statements, the last being COMMIT. Each round closes the page just after another is sent.
    await tab.evaluate(
      (allowed) => {
        const send = Worker.prototype.postMessage;
        window.cutOff = new Promise((resolve) => {
          Worker.prototype.postMessage = function (message) {
            if (allowed > 0) send.call(this, message);
            if (--allowed === 0) resolve();
          };
        });
      },
      2 + (round % 5),
    );
    await Promise.all([reopened.tap('Save'), tab.evaluate(() => window.cutOff)]);
    await tab.close();
  }
});

test('a second tab says why it waits, and opens once the first has closed', async ({ app, page, context }) => {
  await app.seed(GALA);
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(tab.getByText('Backtime is open in another tab')).toBeVisible();

  await page.close();
  await drive(tab).open('Gala');
});
