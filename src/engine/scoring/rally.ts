import type {Rules} from '../../models/rules';
import type {Format} from './format';

/** A match of one game has no shorter decider, and a decider is never longer than the other games. */
export const deciderTarget = ({bestOf, target, decidingTarget}: Rules) =>
  bestOf > 1 ? Math.min(decidingTarget ?? target, target) : target;

export const rally: Format = {
  nextRace: (rules, _games, isDecider) => ({
    kind: 'rally',
    target: isDecider ? deciderTarget(rules) : rules.target,
    winBy: rules.winBy,
    cap: rules.cap,
  }),

  isSetOver: () => true,

  setResult: (_race, _games, {me, opp}) => ({
    me,
    opp,
    tiebreakMe: null,
    tiebreakOpp: null,
  }),
};
