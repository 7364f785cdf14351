import type {SetResult} from '../../models/digest';
import type {Rules} from '../../models/rules';
import type {BySide} from '../../models/side';
import type {Race} from './race';

/** How races add up to a set. A rally sport's game is a set of one race. */
export interface Format {
  nextRace(rules: Rules, games: BySide<number>, isDecider: boolean): Race;
  /** Asked after `race` was won, with that win counted in `games`. */
  isSetOver(race: Race, games: BySide<number>): boolean;
  setResult(
    race: Race,
    games: BySide<number>,
    points: BySide<number>,
  ): SetResult;
}
