import type {ServeStyle} from '../../constants/sports';
import {otherPartner, type Court, type Partner} from '../../models/serve';
import type {ServeState} from '../state';

/** Which of the serving pair has the ball. */
export type PartnerRule = (serve: ServeState, court: Court | null) => Partner;

const leadWhenEven = ({lead, side}: ServeState, count: number) =>
  count % 2 === 0 ? lead[side] : otherPartner(lead[side]);

export const PARTNERS: Record<ServeStyle['partner'], PartnerRule> = {
  /** A, X, B, Y: partners swap each time their pair gets the serve back. */
  inTurn: serve => leadWhenEven(serve, Math.floor(serve.turns / 2)),

  /** Whoever stands in the serving court. A pair swaps courts only when it wins on its own serve. */
  byCourt: (serve, court) =>
    leadWhenEven(serve, serve.holds[serve.side] + (court === 'left' ? 1 : 0)),
};
