import {sampleMatches} from '../../dev/sampleMatches';
import {level, mine, myGames} from '../support/rallies';
import {expect, test} from './support/fixtures';

test('1. an empty app shows the empty History', async ({open, phone}) => {
  await open();
  await expect(
    phone.text('No matches yet — start one on your watch.'),
  ).toBeVisible();
});

test('2. three taps are 40-0 and game point', async ({open, watch}) => {
  await open();
  await watch.tap('Tennis', 'Start');
  await watch.play('mmm');
  await watch.expectCalls('40', '0');
  await expect(watch.zone('me')).toContainText('Game point');
});

test('3. under no-ad the point at 40-40 wins the game, and the serve passes', async ({
  open,
  watch,
}) => {
  await open();
  await watch.tap('Tennis', 'Scoring', 'Start');
  await watch.play(level(3));
  await expect(watch.text('Game point · Both')).toBeVisible();
  await watch.play('o');
  await expect(watch.part('tally')).toHaveText('0–1');
  await watch.expectServe('opp', 'Right');
});

test('4. the cap ends a badminton game at 30-29', async ({open, watch}) => {
  await open();
  await watch.tap('Badminton', 'Start');
  await watch.play(level(29) + 'm');
  await expect(watch.text('30–29')).toBeVisible();
  await expect(watch.part('tally')).toHaveText('1–0');
});

test('5. a cap below the target starts no match', async ({
  page,
  open,
  watch,
}) => {
  await open();
  await watch.tap('Badminton', ...Array(10).fill('Lower'), 'Start');
  await expect(watch.text('Cap must exceed target')).toBeInViewport();
  await page.reload();
  await watch.tap('Badminton');
  await expect(watch.text('To 21 · Cap 30 · Best of 3')).toBeVisible();
});

test('6. two undos after five points leave three', async ({open, watch}) => {
  await open();
  await watch.tap('Tennis', 'Start', 'Menu');
  await expect(watch.button('Undo')).toBeDisabled();
  await watch.tap('Score');
  await watch.play('momoo');
  await watch.tap('Menu', 'Undo', 'Menu', 'Undo');
  await watch.expectCalls('30', '15');
  await watch.expectServe('me', 'Left');
});

test('7. lowering the target ends the game at 11, after a warning', async ({
  open,
  watch,
}) => {
  await open();
  await watch.tap('Badminton', 'Start');
  await watch.play(level(9) + 'mmo' + mine(4));
  await watch.expectCalls('15', '10');
  await watch.tap('Menu', 'Edit rules', 'Target', 'Target', 'Save');
  await expect(
    watch.text('5 points after game end will be removed.'),
  ).toBeVisible();
  await watch.tap('Remove');
  await watch.expectCalls('0', '0');
  await watch.tap('Menu');
  await expect(watch.text('Game 1').locator('..')).toHaveText('Game 111–9');
});

test('8. swiping a match away deletes it and changes the statistics', async ({
  open,
  phone,
}) => {
  const history = [
    ['me', 600],
    ['opp', 1200],
  ].map(([winner, durationSec]) => {
    const record = sampleMatches().find(({match}) => match.winner === winner);
    return {...record, match: {...record.match, durationSec}};
  });
  await open({phone: {history}});
  await phone.tab('Statistics');
  await expect(phone.part('stat')).toContainText([
    'Win rate50%',
    'Time on court30m',
  ]);

  await phone.tab('History');
  await phone.swipe(phone.part('match-row').filter({hasText: 'Lost'}), -160);
  await phone.tap('Delete');
  await expect(phone.part('match-row')).toHaveText([/Won/]);
  await phone.tab('Statistics');
  await expect(phone.part('stat')).toContainText([
    'Win rate100%',
    'Time on court10m',
  ]);
});

test('9. with health permission denied, scoring works and the summary says so', async ({
  open,
  watch,
}) => {
  await open();
  await watch.tap('Pickleball');
  await watch.toggle('Workout').click();
  await watch.tap('Start', 'Deny');
  await watch.play(mine(22));
  await expect(watch.heading('You won')).toBeVisible();
  await expect(watch.text('Workout not recorded')).toBeVisible();
});

test('10. each device uses its own layout, both set from the phone', async ({
  open,
  watch,
  phone,
}) => {
  const layoutOf = async device => {
    const [me, opp] = [
      await device.zone('me').boundingBox(),
      await device.zone('opp').boundingBox(),
    ];
    return opp.x > me.x ? 'side by side' : 'stacked';
  };
  await open();
  await phone.tab('Settings');
  await phone.option('Watch score layout', 'Stacked').click();
  await phone.option('Phone score layout', 'Side by side').click();
  await phone.tab('History');
  await phone.tap('New match', 'Tennis', 'Start');
  await watch.tap('Tennis', 'Start');
  expect([await layoutOf(watch), await layoutOf(phone)]).toEqual([
    'stacked',
    'side by side',
  ]);
});

test('11. "Change ends" shows after game 1, and not after game 3 with hints off', async ({
  open,
  watch,
}) => {
  await open();
  await watch.tap('Tennis', 'Start');
  await watch.play(myGames(1));
  await expect(watch.text('Change ends')).toBeVisible();
  await watch.tap('Menu');
  await watch.toggle('Changeover hints').click();
  await watch.tap('Score');
  await watch.play(myGames(2));
  await expect(watch.part('tally')).toHaveText('3–0');
  await expect(watch.text('Change ends')).toBeHidden();
});

test('12. a force-closed app restores the score and a random server', async ({
  open,
  watch,
  top,
}) => {
  await open();
  await watch.tap('Tennis', 'First server', 'First server', 'Start');
  await watch.play(myGames(1) + 'oom');
  await watch.expectCalls('15', '30');
  const before = await watch.root.getByRole('status').textContent();
  await watch.tap('Menu');
  await top.tap('Force-close watch');
  await expect(watch.root.getByRole('status')).toHaveText(before);
  await expect(watch.part('tally')).toHaveText('1–0');
});
