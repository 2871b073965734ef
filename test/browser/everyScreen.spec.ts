import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from './preview';
import { SCREEN_SIZES, tours } from '../../dev/browser/tours';

/** Text that runs off the screen, and button labels that are cut short. */
function clippedText() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((node) => {
      const isCutLabel =
        node.dataset.testid === 'button-text' && node.scrollWidth > node.clientWidth;
      return (
        isCutLabel || (node.getBoundingClientRect().right > innerWidth && !scrollsSideways(node))
      );
    })
    .map((node) => node.textContent);
}

for (const viewport of SCREEN_SIZES) {
  test.describe(`at ${viewport.width} wide`, () => {
    test.use({ viewport });

    for (const [name, tour] of Object.entries(tours)) {
      test(`${name}: axe finds nothing serious, and nothing clips`, async ({ open }) => {
        const user = await open(null);
        const findings = [];
        await tour(user, async (screen) => {
          if (!(await user.page.evaluate('Boolean(window.axe)')))
            await user.page.evaluate(axe.source);
          await user.page.waitForTimeout(300);
          const { violations } = await user.page.evaluate(
            'axe.run({ resultTypes: ["violations"] })',
          );
          const serious = violations.filter(({ impact }) =>
            ['serious', 'critical'].includes(impact),
          );
          findings.push(
            ...serious.map(
              ({ id, nodes }) => `${screen}: ${id} ${nodes[0].html.replace(/class=".*?"/g, '')}`,
            ),
            ...(await user.page.evaluate(clippedText)).map((text) => `${screen}: "${text}" clips`),
          );
        });
        expect(findings).toEqual([]);
      });
    }
  });
}
