import {otherCourt, otherPartner, type ServeChoice} from '../../models/serve';
import {bothSides, otherSide, SIDES, type Side} from '../../models/side';
import type {RuleBook} from '../ruleBook';
import {isDecidingPoint} from '../scoring/race';
import type {MatchState} from '../state';
import {nextServe, openingServe, swapLead} from './serve';

type Offer = (state: MatchState, book: RuleBook) => ServeChoice[];

function otherCourtOffer(
  kind: 'box' | 'receiverCourt',
  state: MatchState,
  book: RuleBook,
): ServeChoice[] {
  const {court} = nextServe(state, book);
  return court ? [{kind, after: state.rallies, court: otherCourt(court)}] : [];
}

/** How many turns of serve this set has seen, if one is about to begin. */
const turnsBeforeThis = ({score, serve}: MatchState) =>
  serve.turnRallies === 0 ? bothSides(score.games) + serve.turns : null;

export const isSetOpening = (state: MatchState) => turnsBeforeThis(state) === 0;

/** After the first game, fixed receivers follow from the servers' order. */
const ordersAreLinked = ({score}: MatchState, book: RuleBook) =>
  book.fixesReceivers && score.sets.length > 0;

const OFFERS: Record<ServeChoice['kind'], Offer> = {
  /** Squash: a new server may start from either box. */
  box: (state, book) =>
    state.serve.turnRallies === 0 ? otherCourtOffer('box', state, book) : [],

  /** No-ad and star point: the receiver picks the court for the deciding point. */
  receiverCourt: (state, book) =>
    isDecidingPoint(state.score.race, state.score.points)
      ? otherCourtOffer('receiverCourt', state, book)
      : [],

  /** Before any game but the first, a toss or its loser's choice may give the serve to either side. */
  toss: state =>
    state.rallies > 0 && isSetOpening(state)
      ? [
          {
            kind: 'toss',
            after: state.rallies,
            server: otherSide(state.serve.side),
          },
        ]
      : [],

  /** Both pairs pick their order as a set opens; the receivers may leave it until their first serve. */
  partner: (state, book) => {
    const {rules, serve, rallies} = state;
    const mayChoose = (side: Side) =>
      ordersAreLinked(state, book)
        ? isSetOpening(state) && side === serve.side
        : isSetOpening(state) ||
          (turnsBeforeThis(state) === 1 && side === serve.side);
    return SIDES.filter(side => rules.doubles && mayChoose(side)).map(side => ({
      kind: 'partner',
      after: rallies,
      side,
      partner: otherPartner(serve.lead[side]),
    }));
  },
};

/** Every choice that is legal now and would change something. */
export const openChoices = (state: MatchState, book: RuleBook) =>
  state.score.winner
    ? []
    : book.choices.flatMap(kind => OFFERS[kind](state, book));

const isSame = (a: Record<string, unknown>, b: Record<string, unknown>) =>
  Object.keys(a).every(key => a[key] === b[key]);

/** A choice that a rule change has moved off its legal position does nothing. */
function applyChoice(state: MatchState, choice: ServeChoice, book: RuleBook) {
  if (!openChoices(state, book).some(open => isSame(open, choice))) return;
  const {serve} = state;
  switch (choice.kind) {
    case 'box':
    case 'receiverCourt':
      serve.courtSwapped = !serve.courtSwapped;
      break;
    case 'toss':
      state.serve = openingServe(choice.server, serve.lead);
      break;
    case 'partner':
      serve.lead = swapLead(serve.lead, choice.side);
      if (ordersAreLinked(state, book)) {
        serve.lead = swapLead(serve.lead, otherSide(choice.side));
      }
  }
}

/** Applies the choices from index `from` on that were made by now, and returns the next index. */
export function applyDueChoices(
  state: MatchState,
  choices: readonly ServeChoice[],
  from: number,
  book: RuleBook,
): number {
  const choice = choices[from];
  if (choice === undefined || choice.after > state.rallies) return from;
  applyChoice(state, choice, book);
  return applyDueChoices(state, choices, from + 1, book);
}
