import {fakeTheClock, launch, settle} from '../support/device';
import {level, mine, theirs} from '../support/rallies';

fakeTheClock();

let device;
beforeEach(async () => {
  device = await launch();
});
const calls = () => Object.values(device.live.current.position.calls).join('-');

test('a killed app resumes with its points, choices and random first server', async () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.9);
  await device.start('squash', {firstServerChoice: 'random'});
  device.play('mmo');
  device.live.choose(device.live.current.position.choices[0]);
  await settle();

  const resumed = await device.relaunch();
  expect(resumed.match).toMatchObject({
    firstServer: 'opp',
    firstServerChoice: 'random',
  });
  expect(resumed.live.current).toEqual(device.live.current);
});

test('starting never replaces a match in play', async () => {
  await device.start('tennis');
  device.play('m');
  await device.start('padel', {rules: {noAd: true}});
  expect([device.match.sport, calls()]).toEqual(['tennis', '15-0']);
  expect(device.settings.lastRulesBySport.padel.noAd).toBe(false);
});

test('undo drops later choices, and redo brings back points and choices', async () => {
  await device.start('squash');
  device.play('mo');
  device.live.choose({kind: 'box', after: 2, court: 'right'});
  device.play('o');
  const before = device.live.current;

  device.live.undo();
  device.live.undo();
  expect([calls(), device.live.current.record.choices]).toEqual(['1-0', []]);
  device.live.redo();
  device.live.redo();
  expect(device.live.current).toEqual(before);
});

test('a new point ends the chance to redo', async () => {
  await device.start('squash');
  device.play('m');
  device.live.undo();
  device.play('o');
  device.live.redo();
  expect(calls()).toBe('0-1');
});

test('reset clears the points and the clock, and keeps the rules', async () => {
  await device.start('badminton', {rules: {target: 15}});
  jest.advanceTimersByTime(60_000);
  device.play('mom');
  device.live.reset();
  device.play('o');
  expect(device.live.current.record).toMatchObject({
    rules: {target: 15},
    match: {durationSec: 0},
    points: [{seq: 0, winner: 'opp'}],
  });
});

test('a rule change that decides the match saves it without the later points', async () => {
  await device.start('badminton', {rules: {bestOf: 1}});
  device.play(level(9) + 'mmo' + mine(4));
  device.live.changeRules({
    rules: {...device.live.current.record.rules, target: 11},
    firstServer: 'opp',
    pointsKept: 20,
  });
  expect(device.history.entries).toMatchObject([
    {
      match: {winner: 'me', firstServer: 'opp'},
      digest: {won: {me: 11, opp: 9}},
    },
  ]);
});

test('taps after the winning point change nothing', async () => {
  await device.finishMatch();
  device.play('oo');
  expect(device.live.current.record.points).toHaveLength(11);
});

test('saving before a result keeps both scores as an unfinished match', async () => {
  await device.start('badminton');
  device.play(mine(21) + theirs(5));
  device.live.saveUnfinished();
  expect(device.history.entries).toMatchObject([
    {
      match: {state: 'abandoned', winner: null},
      digest: {sets: [{me: 21, opp: 0}], openSet: {me: 0, opp: 5}},
    },
  ]);
});

test.each([
  ['discard', 'mo'],
  ['saveUnfinished', ''],
])('%s after "%s" leaves nothing behind', async (action, rallies) => {
  await device.start('tennis');
  device.play(rallies);
  device.live[action]();
  await settle();
  const relaunched = await device.relaunch();
  expect([relaunched.live.current, relaunched.history.entries]).toEqual([
    null,
    [],
  ]);
});

test('each kind of point has its own haptic cue', async () => {
  await device.start('tennis');
  device.play('ommm');
  device.live.undo();
  expect(device.cues).toEqual([
    'theirPoint',
    'myPoint',
    'myPoint',
    'gamePoint',
    'undo',
  ]);
  device.play(mine(21));
  expect(device.cues.at(-1)).toBe('setPoint');
  device.play(mine(25));
  expect(device.cues.slice(-2)).toEqual(['matchPoint', 'matchOver']);
});

test('broken haptics change nothing', async () => {
  device = await launch({
    haptics: {
      play() {
        throw new Error('No motor');
      },
    },
  });
  await device.start('tennis');
  device.play('mm');
  expect(calls()).toBe('30-0');
});

test('deleting all data clears matches, the match in play and settings from storage', async () => {
  device.history.rename(await device.finishMatch('Priya'), 'Mateo');
  device.settings.change('defaultOpponent', 'Ingrid');
  await device.start('tennis', {opponentLabel: 'Yusuf'});
  await settle();
  device.app.deleteAllData();
  await settle();

  expect(JSON.stringify(device.storage.data)).not.toMatch(
    /Priya|Mateo|Ingrid|Yusuf|rallies/,
  );
  const relaunched = await device.relaunch();
  expect([relaunched.live.current, relaunched.history.entries]).toEqual([
    null,
    [],
  ]);
  expect(relaunched.settings).toMatchObject({
    defaultOpponent: 'Opponent',
    lastRulesBySport: {squash: {bestOf: 5}},
  });
});
