import AxeBuilder from '@axe-core/playwright';

import { visitEveryScreen } from './support/everyScreen';
import { expect, test } from './support/test';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any ${colorScheme} screen`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

    await visitEveryScreen(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
      expect.soft(faults, screen).toEqual([]);
    });
  });
}

/** Runs in the page. A browser has no text size setting, so this enlarges each rule's font. */
const enlargeText = (scale) => {
  window.enlarged ??= new Set();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!rule.style || window.enlarged.has(rule)) continue;
    window.enlarged.add(rule);
    for (const property of ['fontSize', 'lineHeight']) {
      if (rule.style[property].endsWith('px')) rule.style[property] = `${parseFloat(rule.style[property]) * scale}px`;
    }
  }
};

/** Runs in the page. Lists controls that are too small or off the side, and words that are cut short. */
const layoutFaults = () => {
  const shown = (selector) =>
    [...document.querySelectorAll(`main :is(${selector})`)].filter((node) =>
      node.checkVisibility({ visibilityProperty: true }),
    );
  const nameOf = (node) => node.ariaLabel ?? node.textContent;

  const controls = shown('button, a, select, textarea, input:not([role=switch]), [role=tab], [role=checkbox]').filter(
    (node) => {
      const { width, height, left, right } = node.getBoundingClientRect();
      return width < 43.5 || height < 43.5 || left < -0.5 || right > innerWidth + 0.5;
    },
  );
  // A timeline row has one line, and its details give the whole name.
  const texts = shown('[dir=auto]:not(input, [data-testid=timeline-row] *)').filter(
    (node) => node.scrollWidth > node.clientWidth + 1,
  );

  return [
    ...controls.map((node) => `out of reach: ${nameOf(node)}`),
    ...texts.map((node) => `cut short: ${nameOf(node)}`),
  ];
};

test.describe('on a small phone with a 12-hour clock', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'en-US' });

  for (const scale of [1, 1.5]) {
    test(`every screen holds with text at ${scale} times its size`, async ({ app, page }) => {
      await visitEveryScreen(app, async (screen) => {
        await page.evaluate(enlargeText, scale);
        await expect
          .configure({ soft: true, timeout: 3000 })
          .poll(() => page.evaluate(layoutFaults), screen)
          .toEqual([]);
      });
    });
  }
});
