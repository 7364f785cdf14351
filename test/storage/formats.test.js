// Each fixture is a device's whole store as one released format wrote it. Never edit one.
import version1 from '../fixtures/storage-v1.json';
import {fakeTheClock, launch} from '../support/device';
import {createMemoryLink} from '../support/memoryLink';
import {createMemoryStore} from '../support/memoryStore';

fakeTheClock();

test('format 1 opens whole', async () => {
  const device = await launch({
    storage: createMemoryStore(version1),
    link: createMemoryLink().watch,
  });

  expect(device.notices).toEqual([]);
  expect(device.sync.waiting).toBe(7);
  expect(device.settings).toMatchObject({
    watchLayout: 'stacked',
    lastRulesBySport: {squash: {target: 15}, tennis: {bestOf: 1}},
  });
  expect(device.live.current.position).toMatchObject({
    calls: {me: '2', opp: '1'},
    serve: {side: 'opp', court: 'right'},
  });
  expect(device.history.entries).toMatchObject([
    {
      match: {sport: 'badminton', state: 'abandoned', opponentLabel: 'Priya'},
      digest: {openSet: {me: 0, opp: 5}},
    },
    {
      match: {
        sport: 'tennis',
        winner: 'me',
        opponentLabel: '李娜 🎾',
        durationSec: 1200,
      },
      digest: {sets: [{me: 7, tiebreakOpp: 5}]},
    },
  ]);

  const {points, workout} = await device.history.read(
    device.history.entries[1].match.id,
  );
  expect(points.at(-1)).toMatchObject({
    seq: 59,
    winner: 'me',
    at: '2027-01-08T18:20:00.000Z',
  });
  expect(workout).toMatchObject({avgHr: 138, maxHr: 171, activeKcal: 412});
});
