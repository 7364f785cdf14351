import {previewRuleChange} from '../../src/engine';
import {
  level,
  matchOf,
  mine,
  myGames,
  theirs,
  winnersOf,
} from '../support/rallies';

const change = (sport, from, to, rallies) =>
  previewRuleChange(
    matchOf(sport, from).setup,
    matchOf(sport, {...from, ...to}).setup,
    winnersOf(rallies),
  );

const FIFTEEN_TEN = level(9) + 'mmo' + mine(4);

test('points after a match that is now decided are surplus', () => {
  expect(
    change('badminton', {bestOf: 1}, {target: 11}, FIFTEEN_TEN),
  ).toMatchObject({
    surplus: {after: 'match', count: 5},
    position: {winner: 'me', rallies: 20, score: {sets: [{me: 11, opp: 9}]}},
    carriedOver: null,
  });
});

test('points after a game that now ends early can be dropped or carried over', () => {
  expect(change('badminton', {}, {target: 11}, FIFTEEN_TEN)).toMatchObject({
    surplus: {after: 'game', count: 5},
    position: {winner: null, rallies: 20, calls: {me: '0', opp: '0'}},
    carriedOver: {rallies: 25, calls: {me: '4', opp: '1'}},
  });
});

test.each([
  [
    'the game now ends on the last point',
    'badminton',
    {},
    {target: 11},
    mine(11),
  ],
  [
    'the match now ends on the last point',
    'tennis',
    {},
    {bestOf: 1},
    myGames(6),
  ],
  [
    'a finished game changes too',
    'badminton',
    {bestOf: 5},
    {target: 15},
    mine(21) + theirs(3),
  ],
  ['a finished game reopens', 'squash', {}, {target: 15}, mine(11) + 'o'],
  ['a tennis game ends sooner', 'tennis', {}, {noAd: true}, level(5)],
])('every point stays when %s', (_case, sport, from, to, rallies) => {
  expect(change(sport, from, to, rallies)).toMatchObject({
    surplus: null,
    position: {rallies: rallies.length},
  });
});
