import type {MatchRecord} from '../models/match';
import type {Side} from '../models/side';
import {playThrough} from './play';
import {positionOf, type Position} from './position';
import type {MatchSetup} from './state';

/** The position after these rallies. The score is only ever derived this way. */
export function replay(setup: MatchSetup, winners: readonly Side[]): Position {
  const {state, book} = playThrough(setup, winners);
  return positionOf(state, book);
}

/** The position at 0–0 and after each rally that counted. */
export function replayEach(
  setup: MatchSetup,
  winners: readonly Side[],
): Position[] {
  const positions: Position[] = [];
  const end = playThrough(setup, winners, (state, book) =>
    positions.push(positionOf(state, book)),
  );
  return [...positions, positionOf(end.state, end.book)];
}

/** A stored match as the engine's two arguments: `replay(...asPlayed(record))`. */
export const asPlayed = ({
  match,
  rules,
  choices,
  points,
}: MatchRecord): [MatchSetup, Side[]] => [
  {sport: match.sport, rules, firstServer: match.firstServer, choices},
  points.map(point => point.winner),
];
