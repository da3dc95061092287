import { test as base, expect } from '@playwright/test';

import { drive } from './drive';

/** Every journey starts on this day, so that the sample events stay in the future. */
export const TODAY = '2027-01-07T14:05:00-06:00';

/** Opens the app with no data, and fails the journey on any console error. */
export const test = base.extend({
  app: async ({ page, context }, provide) => {
    const errors = [];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (failure) => errors.push(failure.error().message));

    // Only Date.now is moved. Playwright's own clock also takes over timers and animation frames.
    await context.addInitScript(
      (offset) => {
        const realNow = Date.now;
        Date.now = () => realNow() + offset;
      },
      Date.parse(TODAY) - Date.now(),
    );

    const app = drive(page);
    await page.goto('/');
    await expect(app.heading('Events')).toBeVisible();
    await provide(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
