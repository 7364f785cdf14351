import type {Side} from '../../../models/side';
import type {Scoreboard} from '../../../utils/scoreboard';

/** The Match screen is drawn for the smallest watch and grows with the screen, text included. */
export const DIAL_DP = 192;
export const HEADER_DP = 41;
export const FOOT_DP = 48;

export interface ZonesProps {
  board: Scoreboard;
  /** The screen's width over `DIAL_DP`. */
  scale: number;
  onScore(side: Side): void;
}
