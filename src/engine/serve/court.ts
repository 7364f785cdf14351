import type {ServeStyle} from '../../constants/sports';
import type {Court} from '../../models/serve';
import {bothSides} from '../../models/side';
import type {MatchState} from '../state';

/** Where the next serve comes from, as the server sees it. Null where the sport leaves it free. */
export type CourtRule = (state: MatchState) => Court | null;

const rightWhenEven = (count: number): Court =>
  count % 2 === 0 ? 'right' : 'left';

export const COURTS: Record<ServeStyle['court'], CourtRule> = {
  byPointsPlayed: ({score}) => rightWhenEven(bothSides(score.points)),

  byServerScore: ({score, serve}) => rightWhenEven(score.points[serve.side]),

  /** Side-out doubles: a server who scores crosses over, and the second server stands across from the first. */
  fromRightEachTurn: ({serve}) => rightWhenEven(serve.turnRallies),

  rightInDoubles: ({rules}) => (rules.doubles ? 'right' : null),

  none: () => null,
};
