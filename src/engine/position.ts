import type {SetResult} from '../models/digest';
import type {ServeChoice} from '../models/serve';
import {bySide, type BySide, type Side} from '../models/side';
import type {RuleBook} from './ruleBook';
import {callsOf} from './scoring/calls';
import {copyOf, currentSet, type Prize, type Score} from './scoring/score';
import {isSetOpening, openChoices} from './serve/choices';
import {nextServe, type Serve} from './serve/serve';
import {isBreakPoint, namePrize, stakeOf, type Stakes} from './stakes';
import type {MatchState} from './state';

/** Everything that can be said about a match between two rallies. */
export interface Position {
  winner: Side | null;
  /** Rallies that counted: none does after the match is decided. */
  rallies: number;
  score: Readonly<Score>;
  calls: BySide<string>;
  /** The set in play, once a rally of it has been played. */
  openSet: SetResult | null;
  serve: Serve;
  choices: ServeChoice[];
  stakes: Stakes;
  breakPoint: boolean;
  changeover: boolean;
  /** What the last rally won. */
  lastPrize: Prize | null;
}

export function positionOf(state: MatchState, book: RuleBook): Position {
  const {score, rules, rallies} = state;
  return {
    winner: score.winner,
    rallies,
    score: copyOf(score),
    calls: callsOf(score),
    openSet: isSetOpening(state) ? null : currentSet(score, rules),
    serve: nextServe(state, book),
    choices: openChoices(state, book),
    stakes: bySide(side => stakeOf(state, side, book)),
    breakPoint: isBreakPoint(state, book),
    changeover: score.winner === null && book.changesEnds(state),
    lastPrize: namePrize(state.lastPrize, book),
  };
}
