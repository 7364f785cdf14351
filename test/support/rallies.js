import {defaultRules} from '../../src/constants/presets';
import {replay, replayEach} from '../../src/engine';

/** Rallies are written a letter each: m for one that I won, o for the opponent's. */
export const winnersOf = letters =>
  [...letters].map(letter => (letter === 'm' ? 'me' : 'opp'));
export const mine = count => 'm'.repeat(count);
export const theirs = count => 'o'.repeat(count);
export const level = count => 'mo'.repeat(count);

export const myGames = count => mine(4 * count);
export const theirGames = count => theirs(4 * count);
export const gamesAll = count => (myGames(1) + theirGames(1)).repeat(count);

/** A sport under its default rules with some changed, in which I serve first unless `more` says not. */
export function matchOf(sport, rules = {}, more = {}) {
  const setup = {
    sport,
    rules: {...defaultRules(sport), ...rules},
    firstServer: 'me',
    ...more,
  };
  const positions = letters => replayEach(setup, winnersOf(letters));
  const eachServe = pick => letters =>
    positions(letters)
      .slice(0, -1)
      .map(({serve}) => pick(serve)[0])
      .join('');
  const after = letters => replay(setup, winnersOf(letters));
  return {
    setup,
    after,
    call: letters => Object.values(after(letters).calls).join('-'),
    sets: letters =>
      after(letters)
        .score.sets.map(({me, opp}) => `${me}-${opp}`)
        .join(' '),
    /** These three give a letter for each rally played. */
    servers: eachServe(serve => serve.side),
    courts: eachServe(serve => serve.court),
    partners: eachServe(serve => serve.partner),
    changeoversAfter: letters =>
      positions(letters).flatMap((position, rallies) =>
        position.changeover ? [rallies] : [],
      ),
  };
}
