import {execFileSync} from 'node:child_process';
import {digestOf, replay} from '../../src/engine';
import {
  countedMatches,
  headToHead,
  monthlyResults,
  opponentNames,
  overviewOf,
  rateOf,
} from '../../src/engine/statistics';
import {level, matchOf, mine, theirs, winnersOf} from '../support/rallies';

function entry(startedAt, sport, opponentLabel, minutes, rallies) {
  const played = [matchOf(sport, {bestOf: 1}).setup, winnersOf(rallies)];
  const {winner} = replay(...played);
  return {
    match: {
      sport,
      startedAt,
      opponentLabel,
      winner,
      state: winner ? 'finished' : 'abandoned',
      durationSec: minutes * 60,
    },
    digest: digestOf(...played),
  };
}

const SEASON = [
  entry('2026-12-20T12:00:00Z', 'badminton', 'Priya', 90, mine(20)), // unfinished at 20-0
  entry('2026-12-15T12:00:00Z', 'squash', 'Sam', 20, level(9) + 'mm'), // won 11-9
  entry('2026-12-10T12:00:00Z', 'squash', 'sam ', 10, mine(3) + theirs(11)), // lost 3-11
  entry('2026-10-15T12:00:00Z', 'tabletennis', 'SAM', 5, 'o' + mine(11)), // won 11-1
  entry('2026-10-10T12:00:00Z', 'tennis', 'Lee', 25, theirs(24)), // lost 0-6
];
const finished = countedMatches(SEASON, null);

test('the overview adds up finished matches only', () => {
  expect(overviewOf(finished)).toEqual({
    matches: {won: 2, lost: 2},
    points: {won: 11 + 3 + 11, lost: 9 + 11 + 1 + 24},
    serve: {won: 2 + 3 + 5, lost: 9 + 1 + 1 + 12},
    return: {won: 9 + 0 + 6, lost: 0 + 10 + 0 + 12},
    longestStreak: 11,
    durationSec: 3600,
    recent: SEASON.slice(1),
  });
});

test('one sport has figures of its own', () => {
  expect(overviewOf(countedMatches(SEASON, 'squash'))).toMatchObject({
    matches: {won: 1, lost: 1},
    longestStreak: 3,
    durationSec: 1800,
  });
});

test('no matches is no rate, and no wins is a rate of 0', () => {
  expect(
    rateOf(overviewOf(countedMatches(SEASON, 'badminton')).matches),
  ).toBeNull();
  expect(rateOf(overviewOf(countedMatches(SEASON, 'tennis')).matches)).toBe(0);
});

test('spellings of one name are one opponent', () => {
  expect(headToHead(finished)).toEqual([
    {name: 'Sam', won: 2, lost: 1},
    {name: 'Lee', won: 0, lost: 1},
  ]);
  expect(opponentNames(SEASON)).toEqual(['Priya', 'Sam', 'Lee']);
});

test('a month without matches is a gap', () => {
  expect(
    monthlyResults(finished).map(result => [
      result.month.getMonth(),
      rateOf(result),
    ]),
  ).toEqual([
    [9, 0.5],
    [10, null],
    [11, 0.5],
  ]);
  expect(monthlyResults([])).toEqual([]);
});

test.each([
  ['America/Los_Angeles', [3, 0, 2]],
  ['Asia/Tokyo', [2, 1, 2]],
])(
  "in %s a match at the month's edge goes by the local date",
  (TZ, matchesPerMonth) => {
    const entries = [
      ...finished,
      entry('2026-10-31T22:00:00Z', 'squash', 'Sam', 5, mine(11)),
    ];
    // A process reads its time zone once, so each zone needs its own.
    const script = `
    const {monthlyResults} = require('./src/engine/statistics');
    JSON.stringify(monthlyResults(${JSON.stringify(entries)}).map(({won, lost}) => won + lost))`;
    const printed = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--print', script],
      {env: {...process.env, TZ}},
    );
    expect(JSON.parse(printed)).toEqual(matchesPerMonth);
  },
);
