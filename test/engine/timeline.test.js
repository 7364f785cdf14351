import {digestOf, durationOf, momentumOf, timelineOf} from '../../src/engine';
import {matchOf, mine, winnersOf} from '../support/rallies';

const {setup} = matchOf('tennis');
const HOLD_FROM_LOVE_FORTY = 'ooommmmm';
const rallies = winnersOf(HOLD_FROM_LOVE_FORTY + 'mmmom' + 'o');

test('the timeline groups rallies into games and marks breaks', () => {
  expect(
    timelineOf(setup, rallies).map(game => [
      game.opener,
      game.winner,
      game.isBreak,
      game.games.me,
      game.rallies.length,
    ]),
  ).toEqual([
    ['me', 'me', false, 1, 8],
    ['opp', 'me', true, 2, 5],
    ['me', null, false, 2, 1],
  ]);
});

test('the timeline stops where the match was decided', () => {
  expect(
    timelineOf(matchOf('badminton').setup, winnersOf(mine(50))).map(game => [
      game.set,
      game.rallies.length,
    ]),
  ).toEqual([
    [0, 21],
    [1, 21],
  ]);
});

test('momentum follows my lead in rallies across sets', () => {
  const games = timelineOf(
    matchOf('squash').setup,
    winnersOf('oo' + mine(11) + 'o'),
  );
  expect(momentumOf(games)).toEqual({
    leads: [0, -1, -2, -1, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 8],
    largest: {me: 9, opp: 2},
    sets: [
      {from: 0, rallies: 13},
      {from: 13, rallies: 1},
    ],
  });
});

test('the digest counts serves, break points and streaks across games', () => {
  expect(digestOf(setup, rallies)).toEqual({
    sets: [],
    openSet: {me: 2, opp: 0, tiebreakMe: null, tiebreakOpp: null},
    won: {me: 9, opp: 5},
    served: {me: 9, opp: 5},
    wonOnServe: {me: 5, opp: 1},
    breakPoints: {me: 2, opp: 3},
    breaks: {me: 1, opp: 0},
    longestStreak: {me: 8, opp: 3},
  });
});

test('a gap counts for ten minutes at most, and for nothing when the clock went back', () => {
  const points = [
    '2027-01-08T18:00:30Z',
    '2027-01-09T08:00:00Z',
    '2027-01-09T07:00:00Z',
    '2027-01-09T07:00:20Z',
  ].map(at => ({at}));
  expect(durationOf('2027-01-08T18:00:00Z', points)).toBe(30 + 600 + 0 + 20);
});
