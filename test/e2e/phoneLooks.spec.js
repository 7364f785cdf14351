import {sampleMatches} from '../../dev/sampleMatches';
import {expect, test} from './support/fixtures';
import {inspect} from './support/looks';
import {CROWDED_POSITIONS, FIVE_SETS} from './support/positions';

const at = '/phone.html';
const look = (page, name) =>
  inspect(page, name, {leastTarget: 44, isRound: false});

async function expectEndClearOfTabs(page) {
  await page.mouse.move(10, 200);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    const tabs = await page.getByRole('tablist').boundingBox();
    const lastText = await page
      .locator(
        '[tabindex="0"]:has(h1):not([aria-hidden="true"] *) [dir="auto"]',
      )
      .last()
      .boundingBox();
    expect(lastText.y + lastText.height).toBeLessThan(tabs.y);
  }).toPass();
}

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 320, 568],
  ['light', 430, 932],
  ['dark', 430, 932],
]) {
  test.describe(`${colorScheme} ${width}`, () => {
    test.use({
      colorScheme,
      viewport: {width, height},
      contextOptions: {reducedMotion: 'reduce'},
    });

    test('reviewing', async ({page, open, top}) => {
      await open({at});
      for (const tab of ['Statistics', 'History']) {
        await top.tab(tab);
        await look(page, `empty${tab}`);
      }

      await open({
        at,
        phone: {
          history: sampleMatches(),
          played: [{...FIVE_SETS, rallies: FIVE_SETS.rallies + 'o'}],
        },
      });
      await top.part('match-row').first().click();
      await top.heading('Momentum').waitFor();
      await look(page, 'detail');
      await top.tap('Edit opponent');
      await look(page, 'rename');
      await top.tap('Cancel');
      await top
        .heading('Point by point')
        .evaluate(heading => heading.scrollIntoView());
      await look(page, 'timeline');
      await top.tap('Delete');
      await top.button('Cancel').hover();
      await look(page, 'delete');
      await top.tap('Cancel', 'Back');

      for (const tab of ['History', 'Statistics', 'Settings']) {
        await top.tab(tab);
        await look(page, tab);
        await expectEndClearOfTabs(page);
        await look(page, `${tab}End`);
      }
    });

    test('scoring', async ({page, open, top}) => {
      await open({at, phone: {played: [FIVE_SETS]}});
      await top.expectCalls('40', 'Ad');
      await look(page, 'match');
      for (const step of ['Menu', 'Edit rules']) {
        await top.tap(step);
        await top.button('Close').hover();
        await look(page, step);
      }
      await top.tap('Save', 'Back');
      await look(page, 'resume');
      await top.tap('Match in progress');
      await top.play('o');
      await expect(top.button('Done')).toBeEnabled();
      await look(page, 'summary');
      await top.tap('Done', 'New match');
      await look(page, 'picker');
      await top.tap('Padel');
      await look(page, 'setup');
      await top.tap('More rules');
      await look(page, 'setupEnd');
    });
  });
}

for (const phoneLayout of ['sideBySide', 'stacked']) {
  test(`the ${phoneLayout} Match screen fits the smallest phone`, async ({
    page,
    open,
    top,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    for (const [name, match] of Object.entries(CROWDED_POSITIONS)) {
      await open({
        at,
        phone: {played: [match], settings: {phoneLayout}},
        conditions: {largeText: true},
      });
      await top.part('call').first().waitFor();
      await look(page, name);
    }
  });
}
