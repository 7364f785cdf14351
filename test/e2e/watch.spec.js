import {sampleMatches} from '../../dev/sampleMatches';
import {gamesAll, level, mine, myGames, theirs} from '../support/rallies';
import {expect, test} from './support/fixtures';

for (const [sport, rallies, result] of [
  ['Tennis', gamesAll(6) + level(5) + 'mm' + myGames(6), 'You won7–6(5)6–0'],
  ['Padel', myGames(1) + theirs(48), 'You lost1–60–6'],
  ['Badminton', level(20) + mine(23), 'You won22–2021–0'],
  ['Pickleball', mine(11) + theirs(22), 'You lost11–00–110–11'],
  ['Squash', theirs(14) + mine(33), 'You won0–1111–311–011–0'],
  ['Table tennis', level(10) + mine(24), 'You won12–1011–011–0'],
  ['Beach volleyball', mine(21) + theirs(21) + mine(15), 'You won21–00–2115–0'],
]) {
  test(`a whole match of ${sport}`, async ({open, watch}) => {
    await open();
    await watch.tap(sport, 'Start');
    await watch.play(rallies);
    await expect(watch.root.getByRole('main')).toContainText(result);
    await watch.tap('Done', 'History');
    await expect(watch.part('match-row')).toHaveCount(1);
  });
}

test('when court time runs out, the match is saved as Unfinished and statistics stay put', async ({
  open,
  watch,
}) => {
  await open({watch: {played: [{sport: 'pickleball', rallies: theirs(22)}]}});
  await watch.tap('Badminton', 'Start');
  await watch.play(mine(21) + theirs(5));
  await watch.tap('Menu', 'End match', 'Save');
  await expect(watch.root.getByRole('main')).toContainText('Unfinished21–00–5');
  await watch.tap('Done', 'Statistics');
  await expect(watch.text('0 won · 1 lost')).toBeVisible();
  await expect(watch.text('0 / 22')).toBeVisible();
});

test('undoing the winning point and winning again saves one match with one workout', async ({
  open,
  watch,
}) => {
  await open({watch: {settings: {workoutDefault: true}}});
  await watch.tap('Pickleball', 'Start', 'Allow');
  await watch.play(mine(22));
  await watch.tap('Undo last point');
  await expect(watch.root.getByLabel('Heart rate 142')).toBeVisible();
  await watch.play('om');
  await expect(watch.text('138 bpm')).toBeVisible();
  await watch.tap('Done', 'History');
  await expect(watch.part('match-row')).toHaveText([/11–011–1/]);
});

test("the summary's buttons ignore the first half second", async ({
  page,
  open,
  watch,
}) => {
  await page.clock.install();
  await open({watch: {played: [{sport: 'pickleball', rallies: mine(21)}]}});
  await watch.zone('me').hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await watch.play('m');
  await expect(watch.button('Done')).toBeDisabled();
  await page.clock.runFor(500);
  await expect(watch.button('Done')).toBeEnabled();
});

test('redo restores an undone point, and reset asks first', async ({
  open,
  watch,
}) => {
  await open({watch: {played: [{sport: 'tennis', rallies: 'mmo'}]}});
  await watch.tap('Undo', 'Menu', 'Redo', 'Menu', 'Reset', 'Cancel', 'Score');
  await watch.expectCalls('30', '15');
  await watch.tap('Menu', 'Reset', 'Reset');
  await watch.expectCalls('0', '0');
});

test('points after an early game end can be carried over', async ({
  open,
  watch,
}) => {
  await open({
    watch: {
      played: [{sport: 'badminton', rallies: level(9) + 'mmo' + mine(4)}],
    },
  });
  await watch.tap('Menu', 'Edit rules', 'Target', 'Target');
  await expect(watch.part('preview')).toContainText('11–9');
  await watch.tap('Save', 'Carry over');
  await watch.expectCalls('4', '1');
});

test('a squash box is offered to a new server only', async ({open, watch}) => {
  await open();
  await watch.tap('Squash', 'Start', 'Menu', 'Service box', 'Score');
  await watch.expectServe('me', 'Left');
  await watch.play('m');
  await watch.expectServe('me', 'Right');
  await watch.tap('Menu');
  await expect(watch.button('Service box')).toBeHidden();
});

test('side-out doubles shows the three-number call and the partner, and speaks them', async ({
  open,
  watch,
}) => {
  await open();
  await watch.tap('Pickleball', 'Preset', 'Start');
  await expect(watch.part('tally')).toHaveText('0-0-2');
  await watch.play('mmoom');
  await expect(watch.part('tally')).toHaveText('1-2-2');
  await watch.expectServe('opp', 'RightPlayer B');
  await expect(watch.root.getByRole('status')).toHaveText(
    'Me 2, Opponent 1. Opponent: Serving, Player B, Right. 1-2-2',
  );
});

test('a match waits at Home, and starting another first asks what to do with it', async ({
  open,
  watch,
}) => {
  await open({watch: {played: [{sport: 'tennis', rallies: 'mm'}]}});
  await watch.tap('Menu', 'Home', 'Squash');
  await watch.swipeBack();
  await watch.tap('Resume');
  await watch.expectCalls('30', '0');
  await watch.tap(
    'Menu',
    'Home',
    'Squash',
    'Save',
    'Start',
    'Menu',
    'End match',
    'Discard',
    'History',
  );
  await expect(watch.part('match-row')).toHaveText([/Unfinished/]);
});

test('failed writes show a notice that blocks no tap, and the winning point is saved later', async ({
  open,
  watch,
  top,
}) => {
  await open({watch: {played: [{sport: 'pickleball', rallies: mine(19)}]}});
  await watch.expectCalls('8', '0');
  await top.toggle('Failing writes').click();
  await watch.play('m');
  await expect(watch.root.getByRole('alert')).toHaveText('Not saved');
  await watch.play('mm');
  await expect(
    watch.text('Can’t save. Keep Tapside open: it will retry.'),
  ).toBeVisible();
  await top.toggle('Failing writes').click();
  await expect(watch.root.getByRole('alert')).toHaveText('Saved');
  await top.tap('Force-close watch');
  await watch.tap('History');
  await expect(watch.part('match-row')).toHaveText([/Won/]);
});

test('a match can be deleted on the watch', async ({open, watch}) => {
  await open({watch: {history: sampleMatches({count: 2})}});
  await watch.tap('History');
  await watch.part('match-row').first().click();
  await watch.tap('Delete', 'Delete');
  await expect(watch.part('match-row')).toHaveCount(1);
});

test('the crown scrolls, and a swipe to the right goes back and then leaves the app', async ({
  page,
  open,
  watch,
  top,
}) => {
  await open();
  await watch.tap('Padel');
  await watch.swipeBack();
  await top.part('crown').hover();
  await page.mouse.wheel(0, 2000);
  await expect(watch.button('Settings')).toBeInViewport();
  await watch.swipeBack();
  await expect(top.button('Open Tapside')).toBeVisible();
});
