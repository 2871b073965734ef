import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from './preview';
import { SCREEN_SIZES } from '../../dev/browser/screenSizes';
import { tours } from '../../dev/browser/tours';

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

async function faultsOn({ page }) {
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id} ${nodes[0].html.replace(/class=".*?"/g, '')}`),
    ...(await page.evaluate(clippedText)).map((text) => `"${text}" clips`),
  ];
}

for (const [name, tour] of Object.entries(tours)) {
  test(`${name}: at each size, axe finds nothing serious and nothing clips`, async ({ open }) => {
    test.slow();
    const user = await open(null);
    const findings = [];
    await tour(user, async (screen) => {
      await user.page.waitForTimeout(300);
      for (const size of SCREEN_SIZES) {
        await user.holdPhone(size);
        await user.page.evaluate(
          'new Promise((done) => requestAnimationFrame(() => setTimeout(done, 30)))',
        );
        findings.push(
          ...(await faultsOn(user)).map((fault) => `${screen} at ${size.width}: ${fault}`),
        );
      }
    });
    expect(findings).toEqual([]);
  });
}
