import {bannerOf} from '../../src/engine';
import {
  gamesAll,
  level,
  matchOf,
  mine,
  myGames,
  theirs,
} from '../support/rallies';

test.each([
  ['40-0', 'tennis', {}, 'mmm', 'game', null],
  ['a deciding point', 'tennis', {noAd: true}, level(3), 'game', 'game'],
  [
    'a deciding point at 5-0',
    'padel',
    {noAd: true},
    myGames(5) + level(3),
    'set',
    'game',
  ],
  ['6-0 in a tiebreak', 'tennis', {}, gamesAll(6) + mine(6), 'set', null],
  ['6-0 5-0 40-0', 'tennis', {}, mine(47), 'match', null],
  ['the end of the match', 'tennis', {}, mine(48), null, null],
  ['29-29 under a cap of 30', 'badminton', {}, level(29), 'game', 'game'],
  [
    '29-29 with a game in hand',
    'badminton',
    {},
    theirs(21) + level(29),
    'game',
    'match',
  ],
  ['20-0 on the beach', 'beachvolley', {}, mine(20), 'set', null],
  [
    '10-0 without the serve',
    'pickleball',
    {scoring: 'sideOut', doubles: true},
    mine(10) + 'o',
    null,
    null,
  ],
])('the stakes at %s', (_position, sport, rules, rallies, me, opp) => {
  expect(matchOf(sport, rules).after(rallies).stakes).toEqual({me, opp});
});

test('the banner names the highest stake, and both sides when they share it', () => {
  expect(bannerOf({me: 'game', opp: 'match'})).toEqual({
    prize: 'match',
    sides: ['opp'],
  });
  expect(bannerOf({me: 'game', opp: 'game'})).toEqual({
    prize: 'game',
    sides: ['me', 'opp'],
  });
  expect(bannerOf({me: null, opp: null})).toBeNull();
});

test('a break point is a game point for the receiver, outside tiebreaks and rally sports', () => {
  const tennis = matchOf('tennis');
  expect(tennis.after('ooo').breakPoint).toBe(true);
  expect(tennis.after('mmm').breakPoint).toBe(false);
  expect(tennis.after(gamesAll(6) + mine(6)).breakPoint).toBe(false);
  expect(matchOf('badminton').after(theirs(20) + 'm').breakPoint).toBe(false);
});
