import {addToHistory, sampleMatches} from '../../dev/sampleMatches';
import {fakeTheClock, launch, settle} from '../support/device';
import {createMemoryLink} from '../support/memoryLink';

fakeTheClock();

let link, watch, phone;
beforeEach(async () => {
  link = createMemoryLink();
  watch = await launch({link: link.watch});
  phone = await launch({link: link.phone});
  await exchange();
});

/** Delivers until both devices fall silent, and returns what travelled. */
async function exchange() {
  const travelled = [];
  for (await settle(); link.queue.length > 0; await settle()) {
    travelled.push(...link.queue);
    link.deliverAll();
  }
  return travelled;
}

/** Takes the last message off the link. */
async function intercept() {
  await settle();
  return link.queue.splice(0).at(-1);
}

const rewritten = (message, change) => ({
  ...message,
  text: JSON.stringify(change(JSON.parse(message.text))),
});

test.each([
  ['watch to phone', () => [watch, phone]],
  ['phone to watch', () => [phone, watch]],
])('every kind of change travels from %s', async (_way, devices) => {
  const [here, there] = devices();
  const [kept, wrong] = [
    await here.finishMatch('Sam'),
    await here.finishMatch('Lee'),
  ];
  here.settings.change('watchLayout', 'stacked');
  await exchange();
  expect(await there.history.read(kept)).toEqual(await here.history.read(kept));
  expect(there.settings).toMatchObject({
    watchLayout: 'stacked',
    lastRulesBySport: {squash: {bestOf: 1}},
  });

  here.history.rename(kept, 'Priya');
  here.history.remove([wrong]);
  await exchange();
  expect(there.opponents).toEqual(['Priya']);

  here.app.deleteAllData();
  await exchange();
  expect([
    there.opponents,
    there.settings.watchLayout,
    here.sync.waiting,
  ]).toEqual([[], 'sideBySide', 0]);
});

test('deliver A, B, A; delete A; deliver A again; restart: only B remains', async () => {
  const idOfA = await watch.finishMatch('A');
  const a = await intercept();
  link.deliver(a);
  await exchange();
  await watch.finishMatch('B');
  await exchange();
  link.deliver(a);
  expect(phone.opponents).toEqual(['A', 'B']);

  phone.history.remove([idOfA]);
  link.deliver(a);
  await settle();
  expect((await phone.relaunch()).opponents).toEqual(['B']);
});

describe('while apart', () => {
  let id;
  beforeEach(async () => {
    id = await watch.finishMatch();
    await exchange();
    link.setConnected(false);
  });
  const reunite = () => {
    link.setConnected(true);
    return exchange();
  };

  test('changes wait, through a kill too', async () => {
    await watch.finishMatch('Lee');
    await settle();
    watch = await watch.relaunch();
    expect(watch.sync).toMatchObject({connected: false, waiting: 1});
    await reunite();
    expect([phone.opponents, watch.sync.waiting]).toEqual([['Lee', 'Sam'], 0]);
  });

  test('the later of two renames wins', async () => {
    phone.history.rename(id, 'Earlier');
    jest.advanceTimersByTime(1);
    watch.history.rename(id, 'Later');
    await reunite();
    expect([watch.opponents, phone.opponents]).toEqual([['Later'], ['Later']]);
  });

  test('a later rename does not revive a deleted match', async () => {
    watch.history.remove([id]);
    jest.advanceTimersByTime(60_000);
    phone.history.rename(id, 'Priya');
    await reunite();
    expect([watch.opponents, phone.opponents]).toEqual([[], []]);
  });

  test('starting a match on the watch does not undo a layout set on the phone', async () => {
    phone.settings.change('watchLayout', 'stacked');
    jest.advanceTimersByTime(60_000);
    await watch.start('tennis', {rules: {noAd: true}});
    await reunite();
    expect([
      watch.settings.watchLayout,
      phone.settings.lastRulesBySport.tennis.noAd,
    ]).toEqual(['stacked', true]);
  });

  test('deleting all data spares unsent matches and the match in play', async () => {
    await watch.finishMatch('Unsent');
    await watch.start('tennis', {rules: {noAd: true}});
    watch.play('mo');
    const inPlay = watch.live.current;
    jest.advanceTimersByTime(1);
    phone.app.deleteAllData();
    await reunite();
    expect([watch.opponents, phone.opponents]).toEqual([
      ['Unsent'],
      ['Unsent'],
    ]);
    expect(watch.live.current).toBe(inPlay);
  });

  test('a match reopened on the watch survives the deletion of its first result', async () => {
    phone.history.remove([id]);
    watch.live.undo();
    watch.play('om');
    await reunite();
    expect(phone.history.entries).toMatchObject([
      {digest: {won: {me: 11, opp: 1}}},
    ]);
  });
});

test('undoing the winning point takes the result off the phone', async () => {
  await watch.finishMatch();
  await exchange();
  watch.live.undo();
  await exchange();
  expect(phone.opponents).toEqual([]);
});

test('an acknowledgement clears only the version that it names', async () => {
  phone.settings.change('defaultOpponent', 'First');
  link.deliver(await intercept());
  const ack = await intercept();
  phone.settings.change('defaultOpponent', 'Second');
  link.deliver(ack);
  expect(phone.sync.waiting).toBe(1);
});

test('an acknowledgement still counts when it reaches a later launch', async () => {
  await watch.finishMatch();
  link.deliver(await intercept());
  const ack = await intercept();
  watch = await watch.relaunch();
  link.deliver(ack);
  expect(watch.sync.waiting).toBe(0);
});

test('nothing is acknowledged before it is stored', async () => {
  phone.storage.failWrites = true;
  await watch.finishMatch();
  await exchange();
  expect(watch.sync.waiting).toBe(2);
  phone.storage.failWrites = false;
  await phone.app.retryWrites();
  await exchange();
  expect(watch.sync.waiting).toBe(0);
});

test('an unanswered frame is sent again after ever longer waits', async () => {
  watch.settings.change('hintsDefault', false);
  await settle();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000 + 15_000);
  expect(link.queue).toHaveLength(4);
});

test('a reinstalled device gets a long history once, in small frames, with one notice', async () => {
  watch.app.close();
  phone.app.close();
  await addToHistory(watch.storage, sampleMatches({count: 300}));
  watch = await watch.relaunch();
  phone = await launch({link: link.phone});
  const frames = await exchange();

  expect(phone.history.entries).toEqual(watch.history.entries);
  expect(phone.notices).toEqual([{kind: 'matchesArrived', count: 300}]);
  expect(
    Math.max(...frames.map(({text}) => Buffer.byteLength(text))),
  ).toBeLessThanOrEqual(48_000);
  expect(
    frames.flatMap(({text}) => JSON.parse(text).units ?? []).length,
  ).toBeLessThan(350);
});

test('notices wait until a match in play is over', async () => {
  await phone.start('tennis');
  await watch.finishMatch();
  await exchange();
  expect([phone.opponents, phone.notices]).toEqual([['Sam'], []]);
  phone.live.discard();
  expect(phone.notices).toEqual([{kind: 'matchesArrived', count: 1}]);
});

test.each([
  ['not JSON', message => ({...message, text: message.text.slice(9)}), []],
  [
    'of the wrong shape',
    message => rewritten(message, frame => ({...frame, units: 7})),
    [],
  ],
  [
    'oversized',
    message =>
      rewritten(message, frame => ({...frame, padding: 'é'.repeat(24_000)})),
    [],
  ],
  [
    'of a newer protocol',
    message => rewritten(message, frame => ({...frame, protocol: 2})),
    [{kind: 'peerIsNewer'}],
  ],
])(
  'a message that is %s harms nothing and blocks nothing',
  async (_fault, spoil, notices) => {
    await watch.finishMatch();
    const message = await intercept();
    const stored = {...phone.storage.data};
    link.deliver(spoil(message));
    link.deliver(spoil(message));
    await settle();
    expect([phone.storage.data, phone.notices]).toEqual([stored, notices]);

    link.deliver(message);
    expect([phone.opponents, phone.sync.peerIsNewer]).toEqual([['Sam'], false]);
  },
);

test.each([
  ['a name that is a number', unit => (unit.value.match.opponentLabel = 7)],
  [
    'a name that is too long',
    unit => (unit.value.match.opponentLabel = 'x'.repeat(31)),
  ],
  ['a result without a winner', unit => (unit.value.match.winner = null)],
  [
    'a stamp beyond all dates',
    unit => (unit.stamp.updatedAt = Number.MAX_SAFE_INTEGER),
  ],
])(
  'a unit with %s is refused, stays in the outbox and holds up no other',
  async (_fault, spoil) => {
    await watch.finishMatch('Spoilt');
    await watch.finishMatch('Sound');
    const message = await intercept();
    link.deliver(
      rewritten(message, frame => {
        spoil(
          frame.units.find(
            unit => unit.value.match?.opponentLabel === 'Spoilt',
          ),
        );
        return frame;
      }),
    );
    await exchange();
    expect([phone.opponents, watch.sync.waiting]).toEqual([['Sound'], 1]);
  },
);

test('a match too large for any frame holds up no other', async () => {
  const [record] = sampleMatches({count: 1});
  watch.history.save({...record, points: Array(30_000).fill(record.points[0])});
  await watch.finishMatch('Sound');
  await exchange();
  expect([phone.opponents, watch.sync.waiting]).toEqual([['Sound'], 1]);
});

test('a device without a link has no status, and sends everything once it gets one', async () => {
  watch.app.close();
  const alone = await launch();
  await alone.finishMatch();
  await settle();
  expect(alone.sync).toBeNull();

  await launch({storage: alone.storage, link: link.watch});
  await exchange();
  expect(phone.opponents).toEqual(['Sam']);
});

test('the summary of a match deleted on the other device closes', async () => {
  const id = await watch.finishMatch();
  await exchange();
  phone.history.remove([id]);
  await exchange();
  expect(watch.live.current).toBeNull();
});

describe('with unreadable storage', () => {
  /** Relaunches while keys with this prefix fail to read. */
  async function relaunchWithout(device, prefix) {
    await settle();
    device.storage.failRead = key => key.startsWith(prefix);
    return device.relaunch();
  }

  test('a damaged document is restored from the other device, once', async () => {
    const id = await watch.finishMatch();
    await exchange();
    phone.storage.data[`matches/${id[0]}`] = '?';
    phone = await phone.relaunch();
    await exchange();
    expect(phone.opponents).toEqual(['Sam']);

    phone = await phone.relaunch();
    expect(
      (await exchange()).flatMap(({text}) => JSON.parse(text).units ?? []),
    ).toEqual([]);
  });

  test.each(['outbox', 'workouts', 'matches'])(
    'a match arrives whole after %s failed to read',
    async prefix => {
      link.setConnected(false);
      const record = sampleMatches().find(({workout}) => workout);
      watch.history.save(record);
      watch = await relaunchWithout(watch, prefix);
      link.setConnected(true);
      await exchange();
      watch = await relaunchWithout(watch, 'nothing');
      await exchange();
      expect(await phone.history.read(record.match.id)).toEqual(record);
    },
  );

  test('the later setting still wins once it reads again', async () => {
    link.setConnected(false);
    watch.settings.change('defaultOpponent', 'Earlier');
    jest.advanceTimersByTime(1);
    phone.settings.change('defaultOpponent', 'Later');
    phone = await relaunchWithout(phone, 'settings');
    link.setConnected(true);
    await exchange();
    phone = await relaunchWithout(phone, 'nothing');
    await exchange();
    expect([
      watch.settings.defaultOpponent,
      phone.settings.defaultOpponent,
    ]).toEqual(['Later', 'Later']);
  });

  test('deleting all data keeps tombstones that merely failed to read', async () => {
    const id = await watch.finishMatch();
    await exchange();
    link.setConnected(false);
    phone.history.remove([id]);
    phone = await relaunchWithout(phone, 'tombstones');
    phone.app.deleteAllData();
    phone = await relaunchWithout(phone, 'nothing');
    link.setConnected(true);
    await exchange();
    expect([watch.opponents, phone.opponents, phone.sync.waiting]).toEqual([
      [],
      [],
      0,
    ]);
  });
});
