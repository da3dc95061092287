import { visitEveryScreen } from './support/everyScreen';
import { expect, test } from './support/test';

/** Runs in the page. Lists the rows that Yoga, which lays out a phone's views, would share out otherwise than CSS. */
const rowsThatDiffer = () => {
  const faults = [];

  for (const row of document.querySelectorAll('main *')) {
    if (getComputedStyle(row).flexDirection !== 'row') continue;
    const items = [...row.children].map((item) => getComputedStyle(item));

    const growing = items.filter(({ flexGrow }) => flexGrow !== '0');
    if (growing.length > 1 && growing.some(({ flexBasis, minWidth }) => parseFloat(flexBasis) < parseFloat(minWidth))) {
      faults.push(`Yoga adds an item's share to its minWidth, so give it that flexBasis: ${row.textContent}`);
    }

    const flexible = items.filter(({ flexGrow, flexShrink }) => flexGrow !== '0' && flexShrink !== '0');
    if (getComputedStyle(row).flexWrap === 'wrap' && flexible.some(({ flexBasis }) => parseFloat(flexBasis) > 0)) {
      faults.push(`Yoga can drop the flexBasis of an item that both grows and shrinks: ${row.textContent}`);
    }
  }
  return faults;
};

test('no row relies on a rule of CSS that a phone lacks', async ({ app, page }) => {
  await visitEveryScreen(app, async (screen) => expect.soft(await page.evaluate(rowsThatDiffer), screen).toEqual([]));
});
