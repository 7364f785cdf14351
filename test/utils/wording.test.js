import '../../i18n.config';
import {workoutFigures, writeRate} from '../../src/utils/figures';
import {rulesInFull} from '../../src/utils/ruleWords';
import {scoreboardOf} from '../../src/utils/scoreboard';
import {writePosition} from '../../src/utils/scoreWords';
import {writeDuration} from '../../src/utils/time';
import {
  gamesAll,
  level,
  matchOf,
  mine,
  myGames,
  theirGames,
} from '../support/rallies';

test.each([
  ['0–0', 'tennis', {}, ''],
  ['6–0 1–0 15–30', 'tennis', {}, myGames(7) + 'moo'],
  ['7–6(5)', 'tennis', {}, gamesAll(6) + level(5) + 'mm'],
  ['6–6(3–2)', 'tennis', {}, gamesAll(6) + 'momom'],
  [
    '6–0 0–6 [10–8]',
    'padel',
    {matchTiebreak: true},
    myGames(6) + theirGames(6) + level(8) + 'mm',
  ],
  ['21–0 0–1', 'badminton', {}, mine(21) + 'o'],
])('a score is written %s', (text, sport, rules, rallies) => {
  expect(writePosition(matchOf(sport, rules).after(rallies)).join(' ')).toBe(
    text,
  );
});

test.each([
  [
    'tennis',
    {noAd: true, matchTiebreak: true, finalSet: 'advantage'},
    'No-ad · Match tiebreak · Best of 3',
  ],
  [
    'padel',
    {noAd: true, tiebreak: false},
    'Golden point · No tiebreak · Best of 3 · Doubles',
  ],
  ['beachvolley', {}, 'To 21 · Decider to 15 · Best of 3 · Doubles'],
  [
    'beachvolley',
    {bestOf: 1, winBy: 1},
    'To 21 · Win by 1 · Best of 1 · Doubles',
  ],
])('%s with %j reads "%s"', (sport, rules, text) => {
  expect(
    rulesInFull(sport, matchOf(sport, rules).setup.rules).replace(/\s/g, ' '),
  ).toBe(text);
});

test('durations, and rates with and without matches', () => {
  expect([59, 60, 6120, 166_200].map(writeDuration)).toEqual([
    '59s',
    '1m',
    '1h 42m',
    '46h 10m',
  ]);
  expect(
    [
      {won: 0, lost: 0},
      {won: 0, lost: 1},
      {won: 2, lost: 1},
    ].map(writeRate),
  ).toEqual(['–', '0%', '67%']);
});

test('calories that include resting burn are never called active', () => {
  expect(
    workoutFigures({
      avgHr: null,
      maxHr: null,
      activeKcal: null,
      totalKcal: 511.6,
    }),
  ).toEqual([{label: 'Calories', value: '512 kcal'}]);
});

test('under star point the scoreboard counts the deuces', () => {
  const {setup, after} = matchOf('padel', {starPoint: true});
  const record = {match: {sport: 'padel'}, rules: setup.rules};
  expect(
    [2, 3, 4, 5].map(
      points => scoreboardOf(record, after(level(points))).phase,
    ),
  ).toEqual([null, 'Deuce 1', 'Deuce 2', 'Star point']);
});
