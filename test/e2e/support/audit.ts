import axe from 'axe-core';

import english from '@/i18n/locales/en';

const UNRESOLVED_TEXT = new RegExp(
  `\\b(${Object.keys(english).join('|')})\\.[a-z][\\w.]+|{{\\w+}}|\\b(undefined|NaN)\\b`,
  'g',
);

/** Translation keys, placeholders and invalid values in the visible text or accessible names. */
export async function findUnresolvedText(page) {
  return (await page.locator('body').ariaSnapshot()).match(UNRESOLVED_TEXT) ?? [];
}

/** Text that extends past either side of the viewport, outside any horizontal scroller. */
export const findHorizontalOverflow = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir]:not([aria-hidden=true] *), input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (left >= -1 && right <= innerWidth + 1) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (/auto|scroll/.test(getComputedStyle(parent).overflowX)) return false;
        }
        return true;
      })
      .map((element) => element.textContent),
  );

export async function findSeriousAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.replace(/class=".*?"/g, '')}`),
    );
}
