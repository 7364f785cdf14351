import {
  gamesAll,
  level,
  matchOf,
  mine,
  myGames,
  theirGames,
} from '../support/rallies';

const tennis = matchOf('tennis');
const oneSetAll = myGames(6) + theirGames(6);

describe('a game', () => {
  test.each([
    ['', '0-0'],
    ['m', '15-0'],
    ['mm', '30-0'],
    ['mmmo', '40-15'],
    [level(3), '40-40'],
    [level(3) + 'm', 'Ad-40'],
    [level(4), '40-40'],
    [level(4) + 'o', '40-Ad'],
  ])('after "%s" is called %s', (rallies, call) => {
    expect(tennis.call(rallies)).toBe(call);
  });

  test('needs a lead of two from deuce', () => {
    expect(tennis.after(level(20) + 'm').score.games).toEqual({me: 0, opp: 0});
    expect(tennis.after(level(20) + 'mm').score.games).toEqual({me: 1, opp: 0});
  });

  test('under no-ad is decided by the point at 40-40', () => {
    const position = matchOf('tennis', {noAd: true}).after(level(3) + 'o');
    expect(position).toMatchObject({
      score: {games: {me: 0, opp: 1}},
      serve: {side: 'opp'},
      changeover: true,
    });
  });

  test('under star point has two advantages, then one deciding point', () => {
    const padel = matchOf('padel', {starPoint: true});
    expect(padel.call(level(4) + 'o')).toBe('40-Ad');
    expect(padel.after(level(5)).stakes).toEqual({me: 'game', opp: 'game'});
    expect(padel.after(level(5) + 'o').score.games).toEqual({me: 0, opp: 1});
  });
});

describe('a set', () => {
  test('is won at six games with a lead of two', () => {
    expect(tennis.sets(gamesAll(4) + myGames(2))).toBe('6-4');
    expect(tennis.sets(gamesAll(5) + myGames(1))).toBe('');
    expect(tennis.sets(gamesAll(5) + myGames(2))).toBe('7-5');
  });

  test('goes to a tiebreak to seven at 6-6', () => {
    expect(tennis.after(gamesAll(6) + level(5) + 'mm').score.sets).toEqual([
      {me: 7, opp: 6, tiebreakMe: 7, tiebreakOpp: 5},
    ]);
  });

  test.each([{}, {noAd: true}, {starPoint: true}])(
    'has a tiebreak that needs a lead of two under %j',
    rules => {
      const padel = matchOf('padel', rules);
      expect(padel.call(gamesAll(6) + level(6) + 'm')).toBe('7-6');
      expect(padel.sets(gamesAll(6) + level(6) + 'mm')).toBe('7-6');
    },
  );

  test('without a tiebreak plays on until someone leads by two', () => {
    expect(
      matchOf('tennis', {tiebreak: false}).sets(gamesAll(68) + myGames(2)),
    ).toBe('70-68');
  });
});

describe('the deciding set', () => {
  test('is replaced by a match tiebreak to ten, whatever the final-set rule', () => {
    const position = matchOf('padel', {
      matchTiebreak: true,
      finalSet: 'advantage',
    }).after(oneSetAll + level(8) + 'mm');
    expect(position.score.sets[2]).toEqual({
      me: 1,
      opp: 0,
      tiebreakMe: 10,
      tiebreakOpp: 8,
    });
    expect(position.winner).toBe('me');
  });

  test('alone can be an advantage set', () => {
    const match = matchOf('tennis', {finalSet: 'advantage'});
    expect(
      match.sets(
        gamesAll(6) + mine(7) + theirGames(6) + gamesAll(8) + myGames(2),
      ),
    ).toBe('7-6 0-6 10-8');
  });

  test('alone can end in a tiebreak to ten', () => {
    const match = matchOf('tennis', {finalSet: 'tiebreak10'});
    expect(match.sets(gamesAll(6) + mine(7))).toBe('7-6');
    expect(match.after(oneSetAll + gamesAll(6) + mine(9)).winner).toBeNull();
    expect(match.after(oneSetAll + gamesAll(6) + mine(10)).winner).toBe('me');
  });
});

test.each([
  [1, 1],
  [3, 2],
  [5, 3],
])('best of %i is won with %i sets', (bestOf, sets) => {
  expect(matchOf('tennis', {bestOf}).after(mine(500))).toMatchObject({
    winner: 'me',
    rallies: sets * 24,
  });
});
