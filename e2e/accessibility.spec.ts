import { AxeBuilder } from '@axe-core/playwright';

import { TEXTS } from './support/driver';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('axe finds nothing serious on any screen', async ({ app, page }) => {
      test.slow();
      const found = [];
      await tour(app, async (screen) => {
        const { violations } = await new AxeBuilder({ page })
          .options({ resultTypes: ['violations'] })
          .analyze();
        for (const { id, impact, nodes } of violations) {
          if (['serious', 'critical'].includes(impact))
            found.push(`${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        }
      });
      expect(found).toEqual([]);
    });
  });
}

/** Controls under 44 points, and text that sticks out of the screen or of its own box. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const controls = shown(
    'button, input, select, textarea, [role=link], [role=radio], [role=checkbox], [role=slider]',
  );
  const small = controls.filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44);
  const cut = shown('div[dir=auto], h1').filter((node) => {
    const shortened = getComputedStyle(node).textOverflow === 'ellipsis';
    return (
      node.getBoundingClientRect().right > innerWidth + 1 ||
      (!shortened && node.scrollWidth > node.clientWidth + 1)
    );
  });
  const name = (node) => node.getAttribute('aria-label') ?? node.textContent;
  return [...small.map((node) => `small: ${name(node)}`), ...cut.map((node) => `cut: ${name(node)}`)];
}

const LAYOUTS = [...['de', 'en', 'es', 'fr', 'it'].map((locale) => [locale, 100]), ['de', 150]];

for (const [locale, textSize] of LAYOUTS) {
  test.describe(`${locale}, text at ${textSize}%`, () => {
    test.use({ locale });

    test('every screen fits 360 points, with targets of 44', async ({ app, page }) => {
      test.slow();
      app.t = TEXTS[locale];
      await page.addInitScript((size) => {
        addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = `${size}%`));
      }, textSize);
      const found = [];
      await tour(app, async (screen) => {
        found.push(...(await page.evaluate(layoutFaults)).map((fault) => `${screen}: ${fault}`));
        await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      });
      expect(found).toEqual([]);
    });
  });
}
