import type {BySide} from '../../models/side';

/** Every game of every sport is a race: first to `target` with a lead of `winBy`, or first to `cap`. */
export interface Race {
  kind: 'game' | 'tiebreak' | 'matchTiebreak' | 'rally';
  target: number;
  winBy: number;
  cap: number | null;
}

export function isRaceOver(
  {target, winBy, cap}: Race,
  {me, opp}: BySide<number>,
) {
  const leader = Math.max(me, opp);
  return leader >= target && (Math.abs(me - opp) >= winBy || leader === cap);
}

export const isTiebreak = ({kind}: Race) =>
  kind === 'tiebreak' || kind === 'matchTiebreak';

/** Both sides stand one point short of the cap. */
export const isDecidingPoint = ({cap}: Race, {me, opp}: BySide<number>) =>
  me === opp && me + 1 === cap;
