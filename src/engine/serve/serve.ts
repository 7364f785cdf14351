import {
  otherCourt,
  otherPartner,
  type Court,
  type Partner,
} from '../../models/serve';
import {countOne, otherSide, type BySide, type Side} from '../../models/side';
import type {RuleBook} from '../ruleBook';
import type {MatchState, ServeState} from '../state';
import {serverNumber} from './rotation';

/** The next serve. */
export interface Serve {
  side: Side;
  court: Court | null;
  /** Null in singles. */
  partner: Partner | null;
  /** 1 or 2 in side-out doubles, else null. */
  number: number | null;
}

export const openingServe = (
  opener: Side,
  lead: BySide<Partner> = {me: 'a', opp: 'a'},
): ServeState => ({
  side: opener,
  opener,
  turns: 0,
  turnRallies: 0,
  turnLosses: 0,
  holds: {me: 0, opp: 0},
  lead,
  courtSwapped: false,
});

export const swapLead = (
  {me, opp}: BySide<Partner>,
  side: Side,
): BySide<Partner> =>
  side === 'me' ? {me: otherPartner(me), opp} : {me, opp: otherPartner(opp)};

/** Moves the serve on after a rally that left the game open. */
export function continueGame(state: MatchState, winner: Side, book: RuleBook) {
  const {serve} = state;
  serve.turnRallies++;
  if (winner === serve.side) countOne(serve.holds, winner);
  else serve.turnLosses++;

  if (book.passesServe(state)) {
    serve.side = otherSide(serve.side);
    serve.turns++;
    serve.turnRallies = 0;
    serve.turnLosses = 0;
    serve.courtSwapped = false;
  }
  if (book.fixesReceivers && book.changesEnds(state)) {
    serve.lead = swapLead(serve.lead, otherSide(serve.side));
  }
}

/** In tennis and padel a pair's order runs on from game to game; a rally game starts it afresh. */
export function openNextGame(
  state: MatchState,
  gameWinner: Side,
  book: RuleBook,
) {
  const {opener, lead} = state.serve;
  const nextLead =
    state.rules.kind === 'gameSet' ? swapLead(lead, opener) : lead;
  state.serve = openingServe(book.nextOpener(opener, gameWinner), nextLead);
}

export function nextServe(state: MatchState, book: RuleBook): Serve {
  const {serve, rules} = state;
  const usual = book.court(state);
  const court = usual && serve.courtSwapped ? otherCourt(usual) : usual;
  return {
    side: serve.side,
    court,
    partner: rules.doubles ? book.partner(serve, court) : null,
    number: book.numbersServers ? serverNumber(serve) : null,
  };
}
