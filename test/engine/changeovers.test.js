import {
  gamesAll,
  level,
  matchOf,
  mine,
  myGames,
  theirGames,
  theirs,
} from '../support/rallies';

describe('tennis players change ends', () => {
  const tennis = matchOf('tennis');

  test('after each odd game of a set, so not after 6-0', () => {
    expect(tennis.changeoversAfter(myGames(7))).toEqual([4, 12, 20, 28]);
  });

  test('after 6-1 and again after the next game', () => {
    expect(
      tennis.changeoversAfter(theirGames(1) + myGames(7)).slice(-2),
    ).toEqual([28, 32]);
  });

  test('every six points of a tiebreak and after it, but not on reaching 6-6', () => {
    expect(
      tennis.changeoversAfter(gamesAll(6) + level(6) + 'mm').slice(-4),
    ).toEqual([44, 54, 60, 62]);
  });

  test('never once the match is over', () => {
    expect(
      matchOf('tennis', {bestOf: 1}).after(theirGames(1) + myGames(6))
        .changeover,
    ).toBe(false);
  });
});

test.each([
  [
    'badminton',
    'after games, and once at 11 in the decider',
    {},
    mine(21) + theirs(21) + mine(11) + theirs(11),
    [21, 42, 53],
  ],
  [
    'pickleball',
    'once at 6, however long the score stays there',
    {bestOf: 1, scoring: 'sideOut'},
    mine(6) + 'omom',
    [6],
  ],
  [
    'tabletennis',
    'after games, and at 5 in the decider',
    {bestOf: 3},
    mine(11) + theirs(11) + mine(7),
    [11, 22, 27],
  ],
  [
    'squash',
    'after games only',
    {bestOf: 3},
    mine(11) + theirs(11) + mine(10),
    [11, 22],
  ],
  [
    'beachvolley',
    'every 7 points, and every 5 in the decider',
    {},
    mine(21) + theirs(21) + mine(15),
    [7, 14, 28, 35, 47, 52],
  ],
  [
    'beachvolley',
    'every 7 in a single long set',
    {bestOf: 1},
    mine(15),
    [7, 14],
  ],
  [
    'beachvolley',
    'every 5 in a single short set',
    {bestOf: 1, target: 15},
    mine(14),
    [5, 10],
  ],
])('%s pauses %s', (sport, _when, rules, rallies, expected) => {
  expect(matchOf(sport, rules).changeoversAfter(rallies)).toEqual(expected);
});
