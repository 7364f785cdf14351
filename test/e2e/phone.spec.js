import {sampleMatches} from '../../dev/sampleMatches';
import {level, mine, myGames, theirs} from '../support/rallies';
import {expect, test} from './support/fixtures';

test.use({viewport: {width: 390, height: 800}});

const at = '/phone.html';
const WIN = {sport: 'pickleball', rallies: 'oo' + mine(22)};

test('a whole match, with a rule change and a reload on the way', async ({
  page,
  open,
  top,
}) => {
  await open({at, phone: {settings: {workoutDefault: true}}});
  await top.tap('New match', 'Badminton');
  await expect(top.toggle('Workout')).toBeHidden();
  await page.getByRole('textbox').fill('  Priya ');
  await top.tap('Start');
  await top.play(level(9) + 'mmo' + mine(4));
  await top.tap('Menu', 'Edit rules');
  await top.option('Target', '11').click();
  await top.tap('Save', 'Remove');
  await top.play('oom');
  await top.tap('Undo', 'Back');
  await expect(top.button('Match in progress')).toContainText('11–90–2');

  await page.reload();
  await top.expectCalls('0', '2');
  await top.play(mine(11));
  await expect(top.heading('You won')).toBeVisible();
  await expect(page.getByText(/Workout/).filter({visible: true})).toHaveCount(
    0,
  );
  await top.tap('Done');
  await expect(top.part('match-row')).toHaveText([/^11–911–2Priya · .*Won$/]);
});

test('Start scrolls to a cap that is too low', async ({open, top}) => {
  await open({at: `${at}?/new/badminton`});
  await top.option('Preset', 'To 15').click();
  await top.option('Target', '21').click();
  await top.root.getByRole('textbox').click();
  await top.tap('Start');
  await expect(top.text('Cap must exceed target')).toBeInViewport();
});

test('screens have addresses, and Back retraces them', async ({
  page,
  open,
  top,
}) => {
  await open({at, phone: {played: [WIN]}});
  await top.part('match-row').click();
  await expect(page).toHaveURL(/\?\/history\/[\w-]{36}$/);
  await page.goBack();
  await top.tab('Statistics');
  await top.tab('Settings');
  await page.goBack();
  await expect(page).toHaveURL(/\?\/statistics$/);
  await page.reload();
  await expect(top.heading('Statistics')).toBeVisible();

  for (const nowhere of [
    '/history/unknown',
    '/new/chess',
    '/match',
    '/nonsense',
  ]) {
    await page.goto(`${at}?${nowhere}`);
    await expect(top.heading('History')).toBeVisible();
  }
});

test('History filters by sport, and says when a filter finds nothing', async ({
  open,
  top,
}) => {
  await open({
    at,
    phone: {played: [WIN, {sport: 'squash', rallies: theirs(33)}]},
  });
  await top.option('Sport', 'Squash').click();
  await expect(top.part('match-row')).toHaveText([/Lost/]);
  await top.option('Sport', 'Padel').click();
  await expect(top.text('No padel matches yet.')).toBeVisible();
});

test('a name is checked, kept as text and offered again', async ({
  page,
  open,
  top,
}) => {
  const name = '<b>李娜</b> {{x}} $t(app.name) 👨‍👩‍👧';
  await page.addInitScript(
    () => (navigator.share = async ({text}) => void (window.shared = text)),
  );
  await open({at, phone: {played: [WIN, WIN]}});
  await top.part('match-row').first().click();
  await top.tap('Edit opponent');
  for (const [typed, error] of [
    [' ', 'Enter a name'],
    [`${name}!`, 'Use 30 characters or fewer'],
  ]) {
    await page.getByRole('textbox').fill(typed);
    await top.tap('Save');
    await expect(page.getByRole('alert')).toHaveText(error);
  }
  await page.getByRole('textbox').fill(name);
  await top.tap('Save', 'Share');
  expect(await page.evaluate(() => window.shared)).toContain(
    `I won 11–2, 11–0 against ${name}\nPickleball`,
  );

  await top.tap('Back');
  await top.part('match-row').last().click();
  await top.tap('Edit opponent');
  await top.option('Earlier opponents', name).click();
  await top.tap('Save', 'Back');
  await top.tab('Statistics');
  await expect(top.part('rate').last()).toHaveText(`${name}2 won · 0 lost100%`);
});

test('the detail compares both sides and marks servers, breaks and big points', async ({
  page,
  open,
  top,
}) => {
  await open({
    at,
    phone: {
      played: [
        {sport: 'tennis', rules: {bestOf: 1}, rallies: 'ooommmmm' + myGames(5)},
      ],
    },
  });
  await top.part('match-row').click();
  await expect(top.part('comparison')).toHaveText([
    '25Points won3',
    '81%Won on serve0%',
    '100%Won on return19%',
    '3/3Break points won0/3',
    '25Longest streak3',
  ]);
  await scrollUntil(
    page,
    page.getByRole('img', {name: 'Match point. Serve: Sam. Point: Me'}),
  );
  await expect(
    page.getByRole('img', {name: 'Break point. Serve: Me. Point: Me. 15–40'}),
  ).toBeVisible();
  await expect(top.text('Break')).toHaveCount(3);
  await top.tap('Delete', 'Delete');
  await expect(
    top.text('No matches yet — start one on your watch.'),
  ).toBeVisible();
});

test('a match of 1,000 points draws only what is near, down to its last point', async ({
  page,
  open,
  top,
}) => {
  await open({
    at,
    phone: {
      played: [
        {sport: 'squash', rules: {bestOf: 1}, rallies: level(499) + 'mm'},
      ],
    },
  });
  await top.part('match-row').click();
  await top.heading('Momentum').waitFor();
  expect(await page.getByRole('img').count()).toBeLessThan(500);
  await scrollUntil(page, top.text('501').and(page.locator('[role=img] *')));
});

test('the chart pages through five years, and reads out each month', async ({
  page,
  open,
  top,
}) => {
  await open({
    at: `${at}?/statistics`,
    phone: {history: sampleMatches({count: 200, days: 1790})},
  });
  await expect(top.button('Later months')).toBeDisabled();
  await top.tap(...Array(9).fill('Earlier months'));
  await expect(top.button('Earlier months')).toBeDisabled();
  await expect(
    page.getByRole('img', {name: /\w+ \d{4}: \d+%, \d+ won · \d+ lost/}),
  ).toBeVisible();
});

test('Settings shape the next match, and Delete all data resets them', async ({
  page,
  open,
  top,
}) => {
  await open({at: `${at}?/settings`, phone: {played: [WIN]}});
  await page.getByRole('textbox').fill('Mateo');
  await top.toggle('Changeover hints on by default').click();
  await top.option('Appearance', 'Dark').click();
  await expect(top.heading('Settings')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
  await top.tab('History');
  await top.tap('New match', 'Tennis');
  await expect(page.getByRole('textbox')).toHaveValue('Mateo');
  await expect(top.toggle('Changeover hints')).not.toBeChecked();

  await top.tap('Back', 'Back');
  await top.tab('Settings');
  await top.tap('Delete all data', /^Delete$/);
  await expect(page.getByRole('textbox')).toHaveValue('Opponent');
  await top.tab('Statistics');
  await expect(
    top.text('Finish a match to see your statistics.'),
  ).toBeVisible();
});

test('a match can be scored, saved, opened and deleted by keyboard alone', async ({
  page,
  open,
  top,
}) => {
  async function press(target, key = 'Enter') {
    await expect(target).toBeEnabled();
    for (
      let stops = 0;
      !(await target.evaluate(element => element === document.activeElement));
      stops++
    ) {
      expect(stops).toBeLessThan(40);
      await page.keyboard.press('Tab');
      expect(
        await page.evaluate(() =>
          document.activeElement.closest('[aria-hidden=true]'),
        ),
      ).toBeNull();
    }
    await page.keyboard.press(key);
  }
  const pressButtons = async (...names) => {
    for (const name of names) await press(top.button(name));
  };

  await open({at});
  for (const name of ['Settings', 'History'])
    await press(page.getByRole('tab', {name}));
  await pressButtons('New match', 'Squash');
  await press(top.option('Best of', '1'), 'Space');
  await press(top.toggle('Cap'), 'Space');
  await expect(top.text('To 11 · Cap 15 · Best of 1')).toBeVisible();
  await pressButtons('Start', 'Me 0', 'Menu');
  await top.button('Close').hover();
  await page.keyboard.press('Escape');
  await pressButtons('Opponent 0');
  await top.expectCalls('1', '1');
  await pressButtons(
    'Menu',
    'End match',
    'Save',
    'Done',
    'Squash, 1–1',
    'Delete',
    'Delete',
  );
  await expect(
    top.text('No matches yet — start one on your watch.'),
  ).toBeVisible();
});

async function scrollUntil(page, target) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(target).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50], timeout: 60_000});
}
