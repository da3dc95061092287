import { expect } from '@playwright/test';

/** The app as a planner sees it: only what is on the screen in front, by role and name. */
export const drive = (page) => {
  const phone = page.getByRole('main');
  const byRole = (role) => (name) => phone.getByRole(role, { name, exact: true });
  const visible = (locator) => locator.filter({ visible: true });

  const app = {
    button: byRole('button'),
    heading: byRole('heading'),
    tab: byRole('tab'),
    field: (label) => visible(phone.getByLabel(label, { exact: true })),
    text: (text) => visible(phone.getByText(text, { exact: true })),
    all: (testId) => visible(phone.getByTestId(testId)),
    row: (testId, name) => app.all(testId).filter({ has: page.getByText(name, { exact: true }) }),
    option: (name) => phone.getByRole('checkbox').filter({ has: page.getByText(name, { exact: true }) }),
    tap: (name) => app.button(name).or(app.tab(name)).click(),
    confirm: (name = 'Delete') => phone.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),

    failNextWrite: () => page.evaluate(() => window.workbench.failNextWrite()),
    storedPlans: () => page.evaluate(() => window.workbench.storedPlans()),

    /** Stores events behind the app's back, which restarts it on the Events list. */
    seed: (...outlines) => page.evaluate((all) => window.workbench.addEvents(all), outlines),

    open: async (eventName) => {
      await app.row('event-row', eventName).click();
      await expect(app.heading(eventName)).toBeVisible();
    },

    start: async (outline) => {
      await app.seed(outline);
      await app.open(outline.name);
    },

    reopen: async (eventName) => {
      await page.reload();
      await app.open(eventName);
    },

    editTask: async (name) => {
      await app.row('task-row', name).click();
      await expect(app.heading('Edit task')).toBeVisible();
    },

    setDuration: async (taskName, minutes) => {
      await app.editTask(taskName);
      await app.field('Duration in minutes').fill(String(minutes));
      await app.tap('Save');
      await expect(app.all('change-bar')).toBeVisible();
    },

    /** Both taps reach the button itself, however soon its screen closes. */
    doubleTap: async (name) => {
      await expect(app.button(name)).toBeEnabled();
      await app.button(name).evaluate((button) => [button.click(), button.click()]);
    },

    /** Scrolls the list in the middle of the screen until this is in view. */
    scrollTo: async (locator) => {
      await phone.hover();
      await expect(async () => {
        await page.mouse.wheel(0, 1500);
        await expect(locator).toBeInViewport({ timeout: 50 });
      }).toPass({ intervals: [0] });
    },

    /** Waits until a screen reader would read these rows so. */
    expectRows: (testId, spoken) =>
      expect.poll(() => app.all(testId).evaluateAll((rows) => rows.map((row) => row.ariaLabel))).toEqual(spoken),
  };
  return app;
};
