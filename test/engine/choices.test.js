import {level, matchOf, mine, myGames, theirs} from '../support/rallies';

const offered = (match, rallies) =>
  match
    .after(rallies)
    .choices.map(({kind, side}) => (side ? `${kind} ${side}` : kind));
const choosing = (sport, rules, ...choices) => matchOf(sport, rules, {choices});

describe('a squash box', () => {
  test('is offered to a new server only', () => {
    expect(
      ['', 'm', 'mo', 'moo'].map(rallies =>
        offered(matchOf('squash'), rallies),
      ),
    ).toEqual([['box'], [], ['box'], []]);
  });

  test('alternates from the choice until the serve is lost', () => {
    expect(
      choosing('squash', {}, {kind: 'box', after: 0, court: 'left'}).courts(
        'mmoom',
      ),
    ).toBe('lrl' + 'lr');
  });

  test('can be chosen back', () => {
    const squash = choosing(
      'squash',
      {},
      {kind: 'box', after: 0, court: 'left'},
      {kind: 'box', after: 0, court: 'right'},
    );
    expect(squash.courts('mm')).toBe('rl');
  });
});

describe("the receiver's court", () => {
  const choice = {kind: 'receiverCourt', after: 6, court: 'left'};

  test('is the right one unless chosen, and holds for the deciding point alone', () => {
    expect(matchOf('tennis', {noAd: true}).after(level(3))).toMatchObject({
      serve: {court: 'right'},
      choices: [choice],
    });
    expect(
      choosing('tennis', {noAd: true}, choice).courts(level(3) + 'mm'),
    ).toBe('rlrlrl' + 'lr');
  });

  test('is ignored once the rules have no deciding point there', () => {
    expect(choosing('tennis', {}, choice).after(level(3))).toMatchObject({
      serve: {court: 'right'},
      choices: [],
    });
  });
});

test('a new toss gives a later set to either server', () => {
  const oneSetAll = mine(21) + theirs(21);
  expect(offered(matchOf('beachvolley', {doubles: false}), '')).toEqual([]);
  expect(matchOf('beachvolley').after(oneSetAll).serve.side).toBe('me');
  expect(
    choosing('beachvolley', {}, {kind: 'toss', after: 42, server: 'opp'}).after(
      oneSetAll,
    ).serve.side,
  ).toBe('opp');
});

describe("a pair's order", () => {
  const padel = matchOf('padel');

  test('is open when a set opens, and to the receivers until they first serve', () => {
    expect(offered(padel, myGames(6))).toEqual(['partner me', 'partner opp']);
    expect(offered(padel, 'm')).toEqual([]);
    expect(offered(padel, myGames(1))).toEqual(['partner opp']);
    expect(offered(padel, myGames(2))).toEqual([]);
  });

  test('changes that pair alone', () => {
    expect(
      choosing(
        'padel',
        {},
        {kind: 'partner', after: 0, side: 'me', partner: 'b'},
      ).partners(myGames(4)),
    ).toBe('bbbbaaaaaaaabbbb');
  });
});

describe('table tennis doubles', () => {
  test('after the first game the first server fixes the first receiver', () => {
    const doubles = choosing(
      'tabletennis',
      {doubles: true},
      {kind: 'partner', after: 11, side: 'opp', partner: 'b'},
    );
    expect([offered(doubles, mine(11)), offered(doubles, mine(13))]).toEqual([
      ['partner opp'],
      [],
    ]);
    expect(doubles.partners(mine(19)).slice(11)).toBe('bbbbaaaa');
  });

  test('at 5 in the decider the receivers change their order', () => {
    expect(
      matchOf('tabletennis', {doubles: true, bestOf: 1}).partners(mine(10)),
    ).toBe('aaaabb' + 'aaaa');
  });
});
