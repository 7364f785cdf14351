import {level, matchOf, mine, theirs} from '../support/rallies';

const badminton = matchOf('badminton');

describe('a rally game', () => {
  test('is won at the target with the margin', () => {
    expect(badminton.sets(level(19) + 'mm')).toBe('21-19');
    expect(badminton.sets(level(20) + 'm')).toBe('');
    expect(badminton.sets(level(20) + 'mm')).toBe('22-20');
    expect(matchOf('squash', {winBy: 1}).sets(level(10) + 'o')).toBe('10-11');
  });

  test('ends at the cap, and without one goes on', () => {
    expect(badminton.sets(level(29) + 'm')).toBe('30-29');
    expect(matchOf('badminton', {cap: null}).call(level(99) + 'm')).toBe(
      '100-99',
    );
  });
});

test('rallies after the match is decided do not count', () => {
  const match = matchOf('badminton', {bestOf: 1, target: 11});
  const rallies = level(9) + 'mmo' + mine(4);
  expect(match.after(rallies)).toMatchObject({winner: 'me', rallies: 20});
  expect(match.sets(rallies)).toBe('11-9');
});

test('table tennis can be best of seven', () => {
  expect(matchOf('tabletennis', {bestOf: 7}).after(theirs(99))).toMatchObject({
    winner: 'opp',
    rallies: 44,
  });
});

describe('a deciding target', () => {
  test('shortens only the last possible set', () => {
    expect(matchOf('beachvolley').sets(mine(21) + theirs(21) + mine(21))).toBe(
      '21-0 0-21 15-0',
    );
  });

  test('leaves a one-set match alone', () => {
    expect(matchOf('beachvolley', {bestOf: 1}).sets(mine(21))).toBe('21-0');
  });

  test('never lengthens the decider', () => {
    expect(
      matchOf('beachvolley', {target: 11}).sets(
        mine(11) + theirs(11) + mine(15),
      ),
    ).toBe('11-0 0-11 11-0');
  });
});

test('under side-out scoring only the server scores', () => {
  const pickleball = matchOf('pickleball', {scoring: 'sideOut'});
  expect(pickleball.call('mmo')).toBe('2-0');
  expect(pickleball.call('mmoo')).toBe('2-1');
});

test('the open set appears with its first rally', () => {
  expect(badminton.after(mine(21)).openSet).toBeNull();
  expect(badminton.after(mine(21) + theirs(5)).openSet).toMatchObject({
    me: 0,
    opp: 5,
  });
});
