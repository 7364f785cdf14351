import {addToHistory, sampleMatches} from '../../dev/sampleMatches';
import {fakeTheClock, launch, settle} from '../support/device';
import {createMemoryStore} from '../support/memoryStore';

fakeTheClock();

const COUNT = 60;
let storage, records, part;
beforeEach(async () => {
  storage = createMemoryStore();
  records = sampleMatches({count: COUNT});
  part = records[0].match.id[0];
  await addToHistory(storage, records);
});
const inPart = () => records.filter(({match}) => match.id.startsWith(part));

/** Plays until a match's id falls into the part under test. */
async function finishMatchInPart(device) {
  let id = '';
  while (!id.startsWith(part)) id = await device.finishMatch('Newcomer');
  await settle();
  return id;
}

test('every match comes back exactly as it was saved', async () => {
  const {history} = await launch({storage});
  expect(
    await Promise.all(records.map(({match}) => history.read(match.id))),
  ).toEqual(records);
});

describe.each([
  ['damaged', 'cut short', text => text.slice(0, -20)],
  [
    'damaged',
    'of the wrong shape',
    text => text.replace('"sport":"', '"sport":"x'),
  ],
  [
    'newer',
    'from a later version',
    text => text.replace('"version":1', '"version":2'),
  ],
])('a %s document, %s,', (fault, _how, spoil) => {
  test('costs no other, is reported once and is never overwritten', async () => {
    const key = `matches/${part}`;
    const bytes = (storage.data[key] = spoil(storage.data[key]));
    const device = await launch({storage});
    expect(device.history.entries).toHaveLength(COUNT - inPart().length);

    const id = await finishMatchInPart(device);
    expect(device.notices).toEqual([{kind: 'unreadable', fault}]);
    expect(storage.data[key]).toBe(bytes);
    expect(await (await device.relaunch()).history.read(id)).toMatchObject({
      match: {opponentLabel: 'Newcomer'},
    });
  });

  test('for the match in play, does not stop a new match from being stored', async () => {
    const first = await launch({storage});
    await first.start('tennis');
    await settle();
    const bytes = (storage.data.live = spoil(storage.data.live));

    const second = await first.relaunch();
    await second.start('padel');
    await settle();
    expect(storage.data.live).toBe(bytes);
    expect((await second.relaunch()).match.sport).toBe('padel');
  });
});

test('a document that failed to read joins what was saved meanwhile once it reads again', async () => {
  storage.failRead = key => key === `matches/${part}`;
  const device = await launch({storage});
  await finishMatchInPart(device);
  expect(device.notices).toEqual([{kind: 'unreadable', fault: 'failed'}]);

  storage.failRead = () => false;
  const healed = await device.relaunch();
  expect(healed.history.entries).toHaveLength(
    device.history.entries.length + inPart().length,
  );

  healed.history.remove([records[0].match.id]);
  await settle();
  expect(storage.data[`matches/${part}`]).not.toContain(records[0].match.id);
  expect((await healed.relaunch()).history.entries).toEqual(
    healed.history.entries,
  );
});

test('a store that cannot even be listed is not taken for an empty one', async () => {
  const before = {...storage.data};
  storage.failRead = () => true;
  const device = await launch({storage});
  await device.finishMatch();
  await settle();
  expect(device.app.notices.getState().unreadable).toBe('failed');
  expect(storage.data).toEqual(before);

  storage.failRead = () => false;
  await device.app.retryWrites();
  expect((await device.relaunch()).history.entries).toHaveLength(COUNT + 1);
});

test('a match with unreadable points stays listed', async () => {
  storage.data[`points/${part}`] = '?';
  const {history} = await launch({storage});
  expect(history.entries).toHaveLength(COUNT);
  expect(await history.read(records[0].match.id)).toBeNull();
});

test('a lost or damaged cache is made again without a word', async () => {
  const {entries} = (await launch({storage})).history;
  for (const key of Object.keys(storage.data).filter(key =>
    key.startsWith('digests'),
  ))
    delete storage.data[key];
  storage.data[`digests/${part}`] = '?';
  const device = await launch({storage});
  expect([device.history.entries, device.notices]).toEqual([entries, []]);
});

test('deleting all data also removes what could not be read', async () => {
  storage.data[`matches/${part}`] = storage.data.settings = 'secret';
  const device = await launch({storage});
  await finishMatchInPart(device);
  device.app.deleteAllData();
  await settle();
  expect(JSON.stringify(storage.data)).not.toMatch(/secret|Newcomer|rallies/);
  expect((await device.relaunch()).notices).toEqual([]);
});
