import {
  gamesAll,
  level,
  matchOf,
  mine,
  myGames,
  theirGames,
  theirs,
} from '../support/rallies';

describe('tennis and padel', () => {
  const tennis = matchOf('tennis');

  test('the serve alternates by game, across sets', () => {
    expect(tennis.servers(myGames(3))).toBe('mmmmoooommmm');
    expect(tennis.after(myGames(6)).serve.side).toBe('me');
    expect(tennis.after(theirGames(1) + myGames(6)).serve.side).toBe('opp');
  });

  test('each game starts from the right and alternates', () => {
    expect(tennis.courts('mommm' + 'oo')).toBe('rlrlr' + 'rl');
  });

  test('a tiebreak opens with one serve from the right, then two each', () => {
    const rallies = gamesAll(6) + level(4);
    expect(tennis.servers(rallies).slice(48)).toBe('moommoom');
    expect(tennis.courts(rallies).slice(48)).toBe('rlrlrlrl');
  });

  test.each([mine(7), 'o' + mine(7), 'oo' + mine(7)])(
    'who received first in the tiebreak %s opens the next set',
    tiebreak => {
      expect(tennis.after(gamesAll(6) + tiebreak).serve.side).toBe('opp');
    },
  );

  test('doubles partners take turns, by game and by tiebreak turn', () => {
    const padel = matchOf('padel');
    expect(padel.partners(myGames(5))).toBe('aaaaaaaabbbbbbbbaaaa');
    expect(padel.partners(gamesAll(6) + level(5)).slice(48)).toBe('aaabbbbaaa');
    expect(tennis.after('').serve.partner).toBeNull();
  });
});

describe.each(['badminton', 'pickleball', 'squash'])('%s', sport => {
  test('the rally winner serves, from the right on an even score of their own', () => {
    expect(matchOf(sport).servers('mmoom')).toBe('mmmoo');
    expect(matchOf(sport).courts('mmoom')).toBe('rlrlr');
  });
});

test.each([
  ['badminton', 'me'],
  ['squash', 'me'],
  ['pickleball', 'opp'],
  ['tabletennis', 'opp'],
  ['beachvolley', 'opp'],
])(
  'in %s, after I open and win the first game, "%s" opens the second',
  (sport, opener) => {
    expect(matchOf(sport, {target: 11}).after(mine(11)).serve.side).toBe(
      opener,
    );
  },
);

describe('badminton doubles', () => {
  const doubles = matchOf('badminton', {doubles: true});

  test('a server who wins keeps serving from the other court', () => {
    expect([doubles.partners('mmm'), doubles.courts('mmm')]).toEqual([
      'aaa',
      'rlr',
    ]);
  });

  test('when the receivers win, whoever stands in the court for their score serves', () => {
    expect([doubles.servers('omom'), doubles.partners('omom')]).toEqual([
      'momo',
      'abba',
    ]);
    expect(doubles.after('omom').serve).toMatchObject({
      side: 'me',
      partner: 'a',
      court: 'right',
    });
  });
});

describe('table tennis', () => {
  const singles = matchOf('tabletennis');

  test('has two serves each, and one each from 10-10', () => {
    expect(singles.servers(level(12))).toBe('mmoo'.repeat(5) + 'momo');
  });

  test('played to 21 has one serve each from 20-20', () => {
    expect(matchOf('tabletennis', {target: 21}).servers(level(22))).toBe(
      'mmoo'.repeat(10) + 'momo',
    );
  });

  test('has a court only in doubles, where all four serve in turn', () => {
    const doubles = matchOf('tabletennis', {doubles: true});
    expect(singles.after('o').serve).toMatchObject({side: 'me', court: null});
    expect([doubles.partners(level(5)), doubles.courts(level(5))]).toEqual([
      'aaaabbbbaa',
      'rrrrrrrrrr',
    ]);
  });
});

test('beach partners swap each time their team regains the serve', () => {
  const beach = matchOf('beachvolley');
  expect([
    beach.servers('moommom' + 'm'),
    beach.partners('moommom' + 'm'),
  ]).toEqual(['mmoommom', 'aaaabbba']);
  expect(beach.after('m').serve.court).toBeNull();
});

describe('side-out doubles', () => {
  const sideOut = matchOf('pickleball', {scoring: 'sideOut', doubles: true});

  test.each([
    [
      'opens at 0-0-2',
      '',
      {side: 'me', number: 2, partner: 'a', court: 'right'},
    ],
    [
      'moves a server who scores',
      'm',
      {side: 'me', number: 2, partner: 'a', court: 'left'},
    ],
    [
      'gives the opening pair one server only',
      'mo',
      {side: 'opp', number: 1, partner: 'a', court: 'right'},
    ],
    [
      'lets the second server stay put',
      'moom',
      {side: 'opp', number: 2, partner: 'b', court: 'right'},
    ],
    [
      'starts each turn on the right, on an odd score too',
      'moomm',
      {side: 'me', number: 1, partner: 'b', court: 'right'},
    ],
    [
      'opens the next game at 0-0-2 again',
      mine(11),
      {side: 'opp', number: 2, partner: 'a', court: 'right'},
    ],
  ])('%s', (_rule, rallies, serve) => {
    expect(sideOut.after(rallies).serve).toEqual(serve);
  });

  test('has no server number in singles', () => {
    expect(
      matchOf('pickleball', {scoring: 'sideOut'}).after(theirs(2)).serve,
    ).toEqual({side: 'opp', number: null, partner: null, court: 'left'});
  });
});
