import {addToHistory, sampleMatches} from '../../dev/sampleMatches';
import {openTapside} from '../../src/store/openTapside';
import {fakeTheClock, launch, settle} from '../support/device';
import {createMemoryStore} from '../support/memoryStore';
import {level, mine} from '../support/rallies';

fakeTheClock();

async function visibleState(device) {
  const {entries, read} = device.history;
  return {
    inPlay: device.match?.state === 'inProgress' ? device.live.current : null,
    entries,
    records: await Promise.all(entries.map(({match}) => read(match.id))),
    settings: JSON.stringify(device.settings),
  };
}

test("a kill at any write of a match's life leaves the state before or the state after", async () => {
  const device = await launch();
  await settle();
  const taps = rallies => [...rallies].map(rally => () => device.play(rally));
  const life = [
    () => device.start('squash', {rules: {target: 15, bestOf: 1}}),
    ...taps('mo'),
    () => device.live.choose(device.live.current.position.choices[0]),
    () => device.live.undo(),
    () => device.live.redo(),
    () => device.live.reset(),
    ...taps(mine(9)),
    () => device.live.setHints(false),
    () =>
      device.live.changeRules({
        rules: {...device.live.current.record.rules, target: 11},
        firstServer: 'me',
        pointsKept: 9,
      }),
    ...taps('mm'),
    () => device.live.undo(),
    ...taps('om'),
    () => device.history.rename(device.match.id, 'Priya'),
    () => device.history.remove([device.match.id]),
  ];

  for (const action of life) {
    const written = device.storage.batches.length;
    await action();
    await settle();
    // A batch lands whole or not at all, so one batch an action leaves no third state.
    expect(device.storage.batches.length - written).toBe(1);
    const survivor = await launch({
      storage: createMemoryStore(device.storage.data),
    });
    expect(await visibleState(survivor)).toEqual(await visibleState(device));
  }
});

test('a slow write is never overtaken by a later one', async () => {
  const device = await launch();
  await device.start('tennis');
  await settle();
  const write = device.storage.setMany;
  const delays = [500];
  device.storage.setMany = entries =>
    new Promise(resolve => setTimeout(resolve, delays.pop() ?? 1)).then(() =>
      write(entries),
    );

  device.play('m');
  await settle();
  device.play('m');
  await jest.advanceTimersByTimeAsync(1000);
  expect((await device.relaunch()).live.current.position.calls.me).toBe('30');
});

describe('when writes fail', () => {
  let device;
  beforeEach(async () => {
    device = await launch();
    await device.start('squash', {rules: {bestOf: 1}});
    device.storage.failWrites = true;
    for (const rally of mine(9)) {
      device.play(rally);
      await settle();
    }
  });

  test('scoring goes on with one notice, and the next point saves everything', async () => {
    expect(device.notices).toEqual([{kind: 'saveFailed'}]);
    device.storage.failWrites = false;
    device.play('o');
    await settle();
    expect(device.notices.at(-1)).toEqual({kind: 'savedAgain'});
    expect((await device.relaunch()).live.current.position.calls).toEqual({
      me: '9',
      opp: '1',
    });
  });

  test.each([
    ['a timer', () => jest.advanceTimersByTime(5000)],
    ['a change of foreground', () => device.app.retryWrites()],
  ])('%s saves the winning point', async (_trigger, retry) => {
    device.play('mm');
    await settle();
    device.storage.failWrites = false;
    retry();
    await settle();
    const relaunched = await device.relaunch();
    expect([relaunched.live.current, relaunched.opponents]).toEqual([
      null,
      ['Sam'],
    ]);
  });
});

describe('beside a long history', () => {
  let storage;
  beforeEach(async () => {
    storage = createMemoryStore();
    await addToHistory(storage, sampleMatches({count: 200}));
  });

  test('a tap at point 150 writes the live match alone, in under 4 KB', async () => {
    const device = await launch({storage});
    await device.start('tennis');
    for (const rally of level(75)) {
      await settle();
      jest.advanceTimersByTime(50_000);
      device.play(rally);
    }
    await settle();
    expect(Object.keys(storage.batches.at(-1))).toEqual(['live']);
    expect(storage.data.live.length).toBeLessThan(4000);
  });

  test('launch reads no history, and the history list reads no points', async () => {
    const app = await openTapside({storage});
    expect(storage.reads).toEqual(['device']);
    await app.catchUp();
    expect(app.history.getState().entries).toHaveLength(200);
    expect(storage.reads.filter(key => key.startsWith('points'))).toEqual([]);
  });
});
