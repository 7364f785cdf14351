import type {ServeStyle} from '../../constants/sports';
import {otherSide, type Side} from '../../models/side';

/** Who serves first in the next game. A tiebreak counts as one game of its first server. */
export type OpenerRule = (lastOpener: Side, gameWinner: Side) => Side;

export const OPENERS: Record<ServeStyle['opener'], OpenerRule> = {
  alternates: lastOpener => otherSide(lastOpener),
  gameWinner: (_lastOpener, gameWinner) => gameWinner,
};
