import type {Side} from '../models/side';
import type {Position} from './position';
import {replay, replayEach} from './replay';
import type {MatchSetup} from './state';

export interface RuleChange {
  /** The position to save. Its `rallies` says how many points stay. */
  position: Position;
  /** Points that fall after an end which the new rules bring forward. */
  surplus: {after: 'match' | 'game'; count: number} | null;
  /** The position if points after a game's end go into the next game instead. */
  carriedOver: Position | null;
}

const keepsFinishedSets = (before: Position, after: Position) =>
  before.score.sets.every(({me, opp}, index) => {
    const set = after.score.sets[index];
    return set?.me === me && set.opp === opp;
  });

/** What replaying a match in progress under other rules would do to it. */
export function previewRuleChange(
  from: MatchSetup,
  to: MatchSetup,
  winners: readonly Side[],
): RuleChange {
  const before = replay(from, winners);
  const after = replay(to, winners);
  const beyond = (position: Position) => winners.length - position.rallies;

  if (beyond(after) > 0) {
    return {
      position: after,
      surplus: {after: 'match', count: beyond(after)},
      carriedOver: null,
    };
  }
  if (to.rules.kind === 'rally' && keepsFinishedSets(before, after)) {
    const gameEnd = replayEach(to, winners).find(
      ({score}) => score.sets.length > before.score.sets.length,
    );
    if (gameEnd && beyond(gameEnd) > 0) {
      return {
        position: gameEnd,
        surplus: {after: 'game', count: beyond(gameEnd)},
        carriedOver: after,
      };
    }
  }
  return {position: after, surplus: null, carriedOver: null};
}
