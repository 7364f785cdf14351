import * as z from 'zod';
import type {Match} from './match';

const count = z.int().nonnegative();
const countBySide = z.object({me: count, opp: count});

/** Games in a tennis or padel set; points in a rally game. A match tiebreak counts as one game. */
const setResultSchema = z.object({
  me: count,
  opp: count,
  tiebreakMe: count.nullable(),
  tiebreakOpp: count.nullable(),
});
export type SetResult = z.infer<typeof setResultSchema>;

/** What lists and statistics need of a match. It is a cache: a replay makes it again. */
export const digestSchema = z.object({
  sets: z.array(setResultSchema),
  /** The set in play when an unfinished match stopped, if it had begun. */
  openSet: setResultSchema.nullable(),
  won: countBySide,
  served: countBySide,
  wonOnServe: countBySide,
  breakPoints: countBySide,
  breaks: countBySide,
  longestStreak: countBySide,
});
export type Digest = z.infer<typeof digestSchema>;

export interface HistoryEntry {
  match: Match;
  digest: Digest;
}
