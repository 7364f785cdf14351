import {mine, theirs} from '../support/rallies';
import {expect, test} from './support/fixtures';

test('two matches, a force-close and a setting made apart end up on both devices, once', async ({
  open,
  watch,
  phone,
  top,
}) => {
  await open();
  await phone.tab('Settings');
  await expect(phone.part('sync')).toContainText(/Connected.*None.*\d\d:\d\d/);
  await top.toggle('Devices connected').click();

  for (const rallies of [mine(22), theirs(22)]) {
    await watch.tap('Pickleball', 'Start');
    await watch.play(rallies);
    await watch.tap('Done');
  }
  await top.tap('Force-close watch');
  await phone.option('Watch score layout', 'Stacked').click();
  await expect(phone.part('sync')).toContainText(
    'Not connectedChanges waiting1',
  );

  await top.toggle('Devices connected').click();
  await expect(phone.root.getByRole('alert')).toHaveText('2 matches synced');
  await expect(phone.part('sync')).toContainText('Changes waitingNone');
  await phone.tab('History');
  await expect(phone.part('match-row')).toHaveText([/Lost/, /Won/]);
  await watch.tap('History');
  await expect(watch.part('match-row')).toHaveText([/Lost/, /Won/]);
  await watch.swipeBack();
  await watch.tap('Settings');
  await expect(watch.button('Score layout')).toContainText('Stacked');
});

for (const deleter of ['watch', 'phone']) {
  test(`a match deleted on the ${deleter} closes its detail on the other device`, async ({
    open,
    watch,
    phone,
  }) => {
    await open({watch: {played: [{sport: 'pickleball', rallies: mine(22)}]}});
    await watch.tap('History');
    await watch.part('match-row').click();
    await phone.part('match-row').click();
    await {watch, phone}[deleter].tap('Delete', 'Delete');
    await expect(
      phone.text('No matches yet — start one on your watch.'),
    ).toBeVisible();
    await expect(
      watch.text('No matches yet. Pick a sport to play one.'),
    ).toBeVisible();
  });
}

test('the sample season goes onto the watch and on to the phone', async ({
  open,
  phone,
  top,
}) => {
  await open();
  await phone.heading('History').waitFor();
  await top.tap('Load sample season');
  await expect(phone.root.getByRole('alert')).toHaveText('48 matches synced');
});

test("a layout set on the phone does not move the watch's zones during play", async ({
  open,
  watch,
  phone,
}) => {
  const isStacked = async () =>
    (await watch.zone('me').boundingBox()).x ===
    (await watch.zone('opp').boundingBox()).x;
  await open({watch: {played: [{sport: 'tennis', rallies: 'm'}]}});
  await phone.tab('Settings');
  await phone.option('Watch score layout', 'Stacked').click();
  await expect(phone.part('sync')).toContainText(/None.*\d\d:\d\d/);
  expect(await isStacked()).toBe(false);
  await watch.tap('Menu', 'Home', 'Resume');
  expect(await isStacked()).toBe(true);
});
