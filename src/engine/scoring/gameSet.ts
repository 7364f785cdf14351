import type {Rules} from '../../models/rules';
import type {Format} from './format';
import {isTiebreak, type Race} from './race';

const GAMES_PER_SET = 6;

const DEUCE_GAME: Race = {kind: 'game', target: 4, winBy: 2, cap: null};
const NO_AD_GAME: Race = {kind: 'game', target: 4, winBy: 2, cap: 4};
/** The third deuce comes at five points all. */
const STAR_POINT_GAME: Race = {kind: 'game', target: 4, winBy: 2, cap: 6};

const tiebreak = (kind: Race['kind'], target: number): Race => ({
  kind,
  target,
  winBy: 2,
  cap: null,
});

/** Null when the set plays on until someone leads by two games. */
function tiebreakTarget(rules: Rules, isDecider: boolean) {
  if (isDecider && rules.finalSet === 'advantage') return null;
  if (isDecider && rules.finalSet === 'tiebreak10') return 10;
  return rules.tiebreak ? rules.tiebreakTo : null;
}

export const gameSet: Format = {
  nextRace(rules, games, isDecider) {
    if (isDecider && rules.matchTiebreak)
      return tiebreak('matchTiebreak', rules.matchTiebreakTo);
    if (games.me === GAMES_PER_SET && games.opp === GAMES_PER_SET) {
      const target = tiebreakTarget(rules, isDecider);
      if (target !== null) return tiebreak('tiebreak', target);
    }
    if (rules.noAd) return NO_AD_GAME;
    return rules.starPoint ? STAR_POINT_GAME : DEUCE_GAME;
  },

  isSetOver: (race, {me, opp}) =>
    isTiebreak(race) ||
    (Math.max(me, opp) >= GAMES_PER_SET && Math.abs(me - opp) >= 2),

  setResult: (race, games, points) => ({
    me: games.me,
    opp: games.opp,
    tiebreakMe: isTiebreak(race) ? points.me : null,
    tiebreakOpp: isTiebreak(race) ? points.opp : null,
  }),
};
