import {plusOne, type BySide, type Side} from '../models/side';
import type {Position} from './position';
import {replayEach} from './replay';
import type {Race} from './scoring/race';
import type {MatchSetup} from './state';

export interface TimelineRally {
  winner: Side;
  /** Who served and what was at stake. */
  before: Position;
  /** After a game's last rally this is already 0–0 of the next. */
  after: Position;
}

export interface TimelineGame {
  /** Counted from 0. A rally sport has one game to a set. */
  set: number;
  kind: Race['kind'];
  opener: Side;
  rallies: TimelineRally[];
  /** Null for the game in which an unfinished match stopped. */
  winner: Side | null;
  /** The set's games with this one counted. */
  games: BySide<number>;
  isBreak: boolean;
}

const openGame = ({score, serve}: Position): TimelineGame => ({
  set: score.sets.length,
  kind: score.race.kind,
  opener: serve.side,
  rallies: [],
  winner: null,
  games: score.games,
  isBreak: false,
});

/** A match rally by rally, grouped into its games. */
export function timelineOf(
  setup: MatchSetup,
  winners: readonly Side[],
): TimelineGame[] {
  const positions = replayEach(setup, winners);
  const games: TimelineGame[] = [];

  for (const [index, winner] of winners.entries()) {
    const before = positions[index];
    const after = positions[index + 1];
    if (!before || !after) break;

    let game = games.at(-1);
    if (!game || game.winner) games.push((game = openGame(before)));
    game.rallies.push({winner, before, after});
    if (after.lastPrize) {
      game.winner = winner;
      game.games = plusOne(game.games, winner);
      game.isBreak = before.breakPoint && winner !== game.opener;
    }
  }
  return games;
}
