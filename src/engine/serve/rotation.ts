import type {ServeStyle} from '../../constants/sports';
import {bothSides} from '../../models/side';
import {isTiebreak} from '../scoring/race';
import type {MatchState, ServeState} from '../state';

/** Asked after a rally that did not end the game: does the other side serve now? */
export type Rotation = (state: MatchState) => boolean;

/** Side-out doubles. The pair that opens a game has one server only, who is called 2. */
export const serverNumber = ({turns, turnLosses}: ServeState) =>
  (turns === 0 ? 2 : 1) + turnLosses;

export const ROTATIONS: Record<ServeStyle['rotation'], Rotation> = {
  /** Tennis and padel: one server a game. A tiebreak opens with one serve, then two each. */
  eachGame: ({score}) =>
    isTiebreak(score.race) && bothSides(score.points) % 2 === 1,

  /** Table tennis: two serves each, and one each once both are a point from the target. */
  everyTwoPoints: ({score: {points, race}, serve}) =>
    serve.turnRallies === 2 ||
    Math.min(points.me, points.opp) >= race.target - 1,

  toRallyWinner: ({serve}) => serve.turnLosses > 0,

  afterBothPartners: ({serve}) => serverNumber(serve) > 2,
};
