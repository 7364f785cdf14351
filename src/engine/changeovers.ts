import type {SportProfile} from '../constants/sports';
import {bothSides} from '../models/side';
import {isTiebreak} from './scoring/race';
import {isDecider} from './scoring/score';
import type {MatchState} from './state';

/** Do the players change ends after the last rally? Never asked once the match is over. */
export type ChangeoverRule = (state: MatchState) => boolean;

const isPositiveMultiple = (count: number, of: number) =>
  count > 0 && count % of === 0;

const gameEnd: ChangeoverRule = ({lastPrize}) => lastPrize !== null;

/** Once in the decider, when the first side reaches half the target. */
function reachesHalf(
  {rules, score, lastScorer}: MatchState,
  round: (half: number) => number,
) {
  const half = round(score.race.target / 2);
  const {points} = score;
  return (
    isDecider(rules, score.sets) &&
    lastScorer !== null &&
    points[lastScorer] === half &&
    Math.min(points.me, points.opp) < half
  );
}

export const CHANGEOVERS: Record<SportProfile['changeover'], ChangeoverRule> = {
  /** After each odd game of a set, and every six points of a tiebreak. */
  oddGames: ({score, lastPrize}) => {
    if (lastPrize === null)
      return (
        isTiebreak(score.race) && isPositiveMultiple(bothSides(score.points), 6)
      );
    const games = lastPrize === 'game' ? score.games : score.sets.at(-1);
    return games !== undefined && bothSides(games) % 2 === 1;
  },

  gameEnd,

  gameEndAndHalfRoundedUp: state =>
    gameEnd(state) || reachesHalf(state, Math.ceil),

  gameEndAndHalfRoundedDown: state =>
    gameEnd(state) || reachesHalf(state, Math.floor),

  /** Every five in the deciding set, and in a single set that is as short as one. */
  everySevenPoints: ({rules, score}) => {
    const isShort =
      rules.bestOf === 1 ? rules.target <= 15 : isDecider(rules, score.sets);
    return isPositiveMultiple(bothSides(score.points), isShort ? 5 : 7);
  },
};
