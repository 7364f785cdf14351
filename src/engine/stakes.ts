import {otherSide, SIDES, type BySide, type Side} from '../models/side';
import {canScore} from './play';
import type {RuleBook} from './ruleBook';
import {addPoint, copyOf, PRIZES, type Prize} from './scoring/score';
import type {MatchState} from './state';

export type Stakes = BySide<Prize | null>;

/** In the sport's own word: what the score counts as a set, badminton calls a game. */
export const namePrize = (prize: Prize | null, book: RuleBook) =>
  prize === 'set' ? book.unit : prize;

/** What `side` would win by the next rally, found by giving it the point on a copy of the score. */
export function stakeOf(state: MatchState, side: Side, book: RuleBook) {
  if (state.score.winner || !canScore(state, side, book)) return null;
  return namePrize(addPoint(copyOf(state.score), side, state.rules), book);
}

export const isBreakPoint = (state: MatchState, book: RuleBook) =>
  state.score.race.kind === 'game' &&
  stakeOf(state, otherSide(state.serve.side), book) !== null;

export interface TopStake {
  prize: Prize;
  /** Both sides, when they hold the same prize. */
  sides: Side[];
}

/** The highest stake and who holds it. */
export function bannerOf(stakes: Stakes): TopStake | null {
  const prize = PRIZES.filter(
    held => stakes.me === held || stakes.opp === held,
  ).at(-1);
  return prize
    ? {prize, sides: SIDES.filter(side => stakes[side] === prize)}
    : null;
}
