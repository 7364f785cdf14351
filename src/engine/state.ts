import type {Rules} from '../models/rules';
import type {Partner, ServeChoice} from '../models/serve';
import type {BySide, Side} from '../models/side';
import type {Sport} from '../models/sport';
import type {Prize, Score} from './scoring/score';

export interface MatchSetup {
  sport: Sport;
  rules: Rules;
  firstServer: Side;
  /** In the order in which they were made. */
  choices?: readonly ServeChoice[];
}

/** The serve within one game. A turn is one side's unbroken run of serves. */
export interface ServeState {
  side: Side;
  /** Who served the game's first rally. */
  opener: Side;
  /** Turns completed in this game. */
  turns: number;
  /** Rallies played in this turn. */
  turnRallies: number;
  /** Rallies that the serving side has lost in this turn. */
  turnLosses: number;
  /** Rallies that each side has won on its own serve in this game. */
  holds: BySide<number>;
  /** The partner who serves first for each pair in this game, or starts it on the right. */
  lead: BySide<Partner>;
  /** A player chose the other court for this turn. */
  courtSwapped: boolean;
}

/** The accumulator of one replay. It never leaves the engine. */
export interface MatchState {
  rules: Rules;
  score: Score;
  serve: ServeState;
  rallies: number;
  /** Who scored in the last rally; nobody does on a side-out. */
  lastScorer: Side | null;
  /** What the last rally won. */
  lastPrize: Prize | null;
}
