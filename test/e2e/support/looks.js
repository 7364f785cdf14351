import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './fixtures';

export const LONG_NAME = 'Wilhelmina Oyelaran-Macpherson';

/** Runs in the page. Text that scrolls is judged at the place nearest the middle that it can reach. */
function layoutFaults({leastTarget, isRound}) {
  const scope = document.querySelector('[aria-modal="true"]') ?? document.body;
  const faults = [];
  const shown = element =>
    element.checkVisibility() &&
    !element.closest('.sr-only, [aria-hidden="true"]');
  const ancestor = (element, matches) =>
    element &&
    (matches(getComputedStyle(element))
      ? element
      : ancestor(element.parentElement, matches));

  for (const target of [
    ...scope.querySelectorAll(
      'button, input, [role=switch], [role=radio], [role=tab]',
    ),
  ].filter(shown)) {
    const {width, height} = target.getBoundingClientRect();
    if (Math.min(width, height) < leastTarget - 0.5)
      faults.push(`small target: ${target.ariaLabel ?? target.textContent}`);
  }

  const lines = [];
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const {parentElement: element, data: text} = texts.currentNode;
    if (!shown(element) || !text.trim()) continue;
    const {fontSize, textOverflow} = getComputedStyle(element);
    const size = parseFloat(fontSize);
    if (size < 12) faults.push(`small text: ${text}`);

    const range = new Range();
    for (const word of text.matchAll(/[^\s-]+/g)) {
      range.setStart(texts.currentNode, word.index);
      range.setEnd(texts.currentNode, word.index + word[0].length);
      const boxes = [...range.getClientRects()];
      if (new Set(boxes.map(box => box.top)).size > 1)
        faults.push(`broken word: ${word[0]}`);
      const {left, right, top, height} = boxes[0];
      const end =
        textOverflow === 'ellipsis'
          ? Math.min(right, element.getBoundingClientRect().right)
          : right;
      // The letters themselves are about 0.7 of the font size high.
      if (end > left)
        lines.push({
          text,
          element,
          left,
          right: end,
          middle: top + height / 2,
          half: size * 0.35,
        });
    }
  }

  const radius = innerWidth / 2;
  for (const line of lines) {
    const scroller = ancestor(
      line.element,
      style => style.overflowY === 'auto',
    );
    line.scroller = scroller;
    const lowest = line.middle + (scroller?.scrollTop ?? 0);
    const highest =
      lowest - (scroller ? scroller.scrollHeight - scroller.clientHeight : 0);
    const dy =
      Math.abs(
        Math.min(Math.max(innerHeight / 2, highest), lowest) - innerHeight / 2,
      ) + line.half;
    const dx = Math.max(radius - line.left, line.right - radius);
    const fits = isRound
      ? Math.hypot(dx, dy) <= radius
      : dx <= radius && dy <= innerHeight / 2;
    if (!fits && !ancestor(line.element, style => style.overflowX === 'auto'))
      faults.push(`cut off: ${line.text}`);
  }

  lines.forEach((a, index) => {
    const overlaps = b =>
      a.scroller === b.scroller &&
      a.left < b.right - 2 &&
      b.left < a.right - 2 &&
      Math.abs(a.middle - b.middle) < a.half + b.half;
    const sameScore = b =>
      a.element.closest('[data-testid=call]')?.contains(b.element);
    const other = lines
      .slice(index + 1)
      .find(b => overlaps(b) && !sameScore(b));
    if (other) faults.push(`overlap: ${a.text} / ${other.text}`);
  });
  return faults;
}

/** Saves a picture of the screen under test-results/, and checks its layout and accessibility. */
export async function inspect(page, name, device) {
  await page.evaluate(() => document.fonts.ready);
  await expect
    .configure({soft: true})
    .poll(() => page.evaluate(layoutFaults, device), {
      message: name,
      timeout: 3000,
    })
    .toEqual([]);
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  expect
    .soft(
      violations.map(
        ({id, nodes}) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
      ),
      name,
    )
    .toEqual([]);
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});
}
