// Random schedules of edits and faults over two real apps. SCHEDULES sets how many run.
import assert from 'node:assert';
import {pick, seededRandom} from '../../dev/seededRandom';
import {fakeTheClock, launch, settle} from '../support/device';
import {createMemoryLink} from '../support/memoryLink';

let mockRandom;
jest.mock('uuid', () => ({
  v4: () =>
    jest
      .requireActual('uuid')
      .v4({random: Uint8Array.from({length: 16}, () => mockRandom() * 256)}),
}));

// Frames of about two matches, so that most outboxes need several.
jest.mock('../../src/sync/messages', () => ({
  ...jest.requireActual('../../src/sync/messages'),
  FRAME_LIMIT: 2500,
}));

fakeTheClock();

const SCHEDULES = Number(process.env.SCHEDULES ?? 100);
const STEPS = 60;
const CLOCK_OFFSET = {watch: 0, phone: 24 * 60 * 60 * 1000};
const other = name => (name === 'watch' ? 'phone' : 'watch');

/** Every typed name is unique, so one that has been replaced must never be seen again. */
const namesOn = device =>
  [
    ...device.history.entries.map(
      ({match}) => `${match.opponentLabel} in ${match.id}`,
    ),
    device.settings.defaultOpponent,
  ].filter(name => name.startsWith('Name'));

async function runSchedule(random) {
  const link = createMemoryLink();
  const devices = {
    watch: await launch({link: link.watch}),
    phone: await launch({link: link.phone}),
  };
  const idsOn = name =>
    devices[name].history.entries.map(({match}) => match.id);
  /** What each install has stored, and what it has stored as deleted. A reinstall forgets its own. */
  const memory = {
    watch: {held: new Set(), deleted: new Set()},
    phone: {held: new Set(), deleted: new Set()},
  };
  const userDeleted = new Set();

  const edits = [
    device => device.finishMatch(),
    device => device.finishMatch(),
    function rename(device, ids) {
      if (ids.length === 0) return;
      const name = `Name ${random()}`;
      device.history.rename(pick(random, ids), name);
      assert(device.opponents.includes(name), 'A rename did not take');
    },
    function remove(device, ids) {
      if (ids.length === 0) return;
      device.history.remove([pick(random, ids)]);
      assert.equal(device.opponents.length, ids.length - 1);
    },
    function removeAll(device) {
      if (random() > 0.25) return;
      device.app.deleteAllData();
      assert.deepEqual([device.opponents, namesOn(device)], [[], []]);
    },
    function changeSetting(device) {
      const name = `Name ${random()}`;
      device.settings.change('defaultOpponent', name);
      assert.equal(device.settings.defaultOpponent, name);
    },
    function reopenAndWin(device) {
      device.live.undo();
      device.play('om');
    },
  ];

  async function edit(name) {
    const before = idsOn(name);
    jest.setSystemTime(Date.now() + CLOCK_OFFSET[name]);
    await pick(random, edits)(devices[name], before);
    jest.setSystemTime(Date.now() - CLOCK_OFFSET[name]);
    before
      .filter(id => !idsOn(name).includes(id))
      .forEach(id => userDeleted.add(id));
  }

  const takeMessage = () =>
    link.queue.splice(Math.floor(random() * link.queue.length), 1);
  const deliver = () => takeMessage().forEach(link.deliver);
  const duplicate = () =>
    link.queue.length > 0 && link.deliver(pick(random, link.queue));
  const wait = () => jest.advanceTimersByTime(Math.floor(random() * 10_000));
  const comeOrGo = () => link.setConnected(random() < 0.7);

  /** The app dies before its last change reaches storage. */
  async function kill(name) {
    devices[name].storage.failWrites = true;
    await pick(random, [edit, deliver])(name);
    await settle();
    devices[name].storage.failWrites = false;
    devices[name] = await devices[name].relaunch();
  }

  async function reinstall(name) {
    if (random() < 0.7) return;
    devices[name].app.close();
    devices[name] = await launch({link: link[name]});
    memory[name] = {held: new Set(), deleted: new Set()};
  }

  function checkAndRemember(name) {
    const ids = [...idsOn(name), ...namesOn(devices[name])];
    const {held, deleted} = memory[name];
    assert(
      !ids.some(id => deleted.has(id)),
      'A deleted match or a replaced name came back',
    );
    const gone = [...held].filter(id => !ids.includes(id));
    assert(
      gone.every(id => userDeleted.has(id) || id.startsWith('Name')),
      'A stored match was lost',
    );
    gone.forEach(id => deleted.add(id));
    ids.forEach(id => held.add(id));
  }

  const steps = [
    ...Array(5).fill(edit),
    ...Array(7).fill(deliver),
    takeMessage,
    duplicate,
    duplicate,
    wait,
    comeOrGo,
    kill,
    reinstall,
  ];
  for (let step = 0; step < STEPS; step++) {
    const name = pick(random, ['watch', 'phone']);
    await pick(random, steps)(name);
    await settle();
    [name, other(name)].forEach(checkAndRemember);
  }

  link.setConnected(true);
  for (
    let round = 0;
    round < 50 && (round === 0 || link.queue.length + jest.getTimerCount() > 0);
    round++
  ) {
    if (link.queue.length > 0) link.deliverAll();
    else jest.runOnlyPendingTimers();
    await settle();
  }

  const {watch, phone} = devices;
  ['watch', 'phone'].forEach(checkAndRemember);
  expect([link.queue, watch.sync.waiting, phone.sync.waiting]).toEqual([
    [],
    0,
    0,
  ]);
  expect(phone.history.entries).toEqual(watch.history.entries);
  expect(JSON.parse(JSON.stringify(phone.settings))).toEqual(
    JSON.parse(JSON.stringify(watch.settings)),
  );
}

test(
  `${SCHEDULES} schedules converge and drain, with nothing stored lost and nothing deleted back`,
  async () => {
    for (let seed = 1; seed <= SCHEDULES; seed++) {
      mockRandom = seededRandom(seed);
      await runSchedule(mockRandom).catch(cause => {
        throw new Error(`Schedule ${seed} failed`, {cause});
      });
    }
  },
  SCHEDULES * 1000,
);
