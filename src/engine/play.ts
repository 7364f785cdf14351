import type {Side} from '../models/side';
import {ruleBookFor, type RuleBook} from './ruleBook';
import {addPoint, openingScore} from './scoring/score';
import {applyDueChoices} from './serve/choices';
import {continueGame, openingServe, openNextGame} from './serve/serve';
import type {MatchSetup, MatchState} from './state';

export const canScore = (state: MatchState, side: Side, book: RuleBook) =>
  !book.onlyServerScores || side === state.serve.side;

function playRally(state: MatchState, winner: Side, book: RuleBook) {
  const scores = canScore(state, winner, book);
  state.rallies++;
  state.lastScorer = scores ? winner : null;
  state.lastPrize = scores ? addPoint(state.score, winner, state.rules) : null;
  if (state.lastPrize === null) continueGame(state, winner, book);
  else openNextGame(state, winner, book);
}

/** The engine's one loop: plays rallies from 0–0 until they run out or the match is decided. */
export function playThrough(
  setup: MatchSetup,
  winners: readonly Side[],
  beforeRally?: (state: MatchState, book: RuleBook, winner: Side) => void,
) {
  const {rules, firstServer, choices = []} = setup;
  const book = ruleBookFor(setup);
  const state: MatchState = {
    rules,
    score: openingScore(rules),
    serve: openingServe(firstServer),
    rallies: 0,
    lastScorer: null,
    lastPrize: null,
  };

  let applied = applyDueChoices(state, choices, 0, book);
  for (const winner of winners) {
    if (state.score.winner !== null) break;
    beforeRally?.(state, book, winner);
    playRally(state, winner, book);
    if (applied < choices.length)
      applied = applyDueChoices(state, choices, applied, book);
  }
  return {state, book};
}
