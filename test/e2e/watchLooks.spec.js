import {sampleMatches} from '../../dev/sampleMatches';
import {level, mine} from '../support/rallies';
import {expect, test} from './support/fixtures';
import {inspect} from './support/looks';
import {CROWDED_POSITIONS, FIVE_SETS} from './support/positions';

test.use({
  viewport: {width: 192, height: 192},
  deviceScaleFactor: 2,
  contextOptions: {reducedMotion: 'reduce'},
});

const at = '/watch.html';
const look = (page, name) =>
  inspect(page, name, {leastTarget: 48, isRound: true});

for (const watchLayout of ['sideBySide', 'stacked']) {
  test(`the ${watchLayout} Match screen fits the smallest watch`, async ({
    page,
    open,
    top,
  }) => {
    for (const [name, match] of Object.entries(CROWDED_POSITIONS)) {
      await open({
        at,
        watch: {played: [match], settings: {watchLayout}},
        conditions: {largeText: true, health: 'granted'},
      });
      await top.zone('me').waitFor();
      await look(page, name);
    }
  });
}

for (const largeText of [false, true]) {
  const conditions = {largeText, health: 'granted'};
  const size = largeText ? '130%' : '100%';

  test(`playing fits the smallest watch at ${size} text`, async ({
    page,
    open,
    top,
  }) => {
    await open({at, conditions: {largeText, health: 'denied'}});
    await top.button('Tennis').waitFor();
    await look(page, 'picker');
    for (const section of ['History', 'Statistics']) {
      await top.tap(section);
      await look(page, `empty${section}`);
      await top.swipeBack();
    }
    await top.tap('Badminton');
    await look(page, 'setup');
    await top.toggle('Workout').click();
    await top.tap('More rules', 'Preset', 'Target', 'Start');
    await look(page, 'setupError');
    await top.tap('Preset', 'Play');
    await expect(top.text('Workout not recorded')).toBeVisible();
    await look(page, 'noWorkout');
    await top.play(level(9) + 'mmo' + mine(4));
    await top.tap('Menu', 'Edit rules', 'Target', 'Target');
    await look(page, 'editRules');
    await top.tap('Save');
    await look(page, 'surplus');
    await top.tap('Cancel', 'Cancel', 'Home', 'Padel');
    await look(page, 'replace');
    await top.tap('Discard', 'More rules');
    await look(page, 'setupPadel');
    await top.tap('Start', 'Menu');
    await look(page, 'menuDoubles');
  });

  test(`five sets and a long name fit the smallest watch at ${size} text`, async ({
    page,
    open,
    top,
  }) => {
    await open({
      at,
      conditions,
      watch: {history: sampleMatches(), played: [FIVE_SETS]},
    });
    await top.tap('Menu');
    await look(page, 'menu');
    for (const question of ['Reset', 'End match']) {
      await top.tap(question);
      await look(page, question);
      await top.tap('Cancel');
    }
    await top.tap('Home');
    await look(page, 'resume');
    await top.tap('Resume');
    await top.play('o');
    await expect(top.button('Done')).toBeEnabled();
    await look(page, 'summary');
    await top.tap('Done', 'History');
    await look(page, 'history');
    await top.part('match-row').nth(1).click();
    await look(page, 'detail');
    await top.tap('Delete');
    await look(page, 'delete');
    await top.tap('Delete');
    await top.swipeBack();
    await top.tap('Statistics');
    await look(page, 'statistics');
    await top.swipeBack();
    await top.tap('Settings');
    await look(page, 'settings');
    await top.tap('Delete all data');
    await look(page, 'deleteAll');
  });
}
