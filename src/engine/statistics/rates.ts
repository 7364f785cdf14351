import type {Digest} from '../../models/digest';
import {otherSide, type Side} from '../../models/side';

export interface WinLoss {
  won: number;
  lost: number;
}

/** From 0 to 1. With nothing played there is no rate, which is not a rate of 0. */
export const rateOf = ({won, lost}: WinLoss) =>
  won + lost === 0 ? null : won / (won + lost);

export const onServe = ({served, wonOnServe}: Digest, side: Side): WinLoss => ({
  won: wonOnServe[side],
  lost: served[side] - wonOnServe[side],
});

export function onReturn(digest: Digest, side: Side): WinLoss {
  const {won, lost} = onServe(digest, otherSide(side));
  return {won: lost, lost: won};
}
