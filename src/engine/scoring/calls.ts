import {bySide, otherSide, type BySide} from '../../models/side';
import type {Score} from './score';

const GAME_CALLS = ['0', '15', '30', '40'];

/** Each side's points as the umpire calls them. */
export const callsOf = ({race, points}: Score): BySide<string> =>
  bySide(side => {
    const own = points[side];
    if (race.kind !== 'game') return String(own);
    return GAME_CALLS[own] ?? (own > points[otherSide(side)] ? 'Ad' : '40');
  });
